//! Socket.IO rooms and emits. No other module emits or changes rooms.

use std::time::Duration;

use itertools::Itertools;
use serde::Serialize;
use serde_json::value::RawValue;
use socketioxide::extract::SocketRef;
use socketioxide::layer::SocketIoLayer;
use socketioxide::{SendError, SocketError, SocketIo};
use utoipa::ToSchema;
use uuid::Uuid;

/// The transport closes the connection above this size. It is higher than the 64 KB packet
/// limit, so that a handler can acknowledge an oversized packet with an error.
const MAX_TRANSPORT_MESSAGE_BYTES: usize = 256 * 1024;
/// Allocated for every socket. It grows for a larger message.
const READ_BUFFER_BYTES: usize = 512;
/// With the ping timeout, bounds how long a client takes to detect a connection without a route.
const PING_INTERVAL: Duration = Duration::from_secs(15);
const PING_TIMEOUT: Duration = Duration::from_secs(15);
const DISCONNECT_RETRY_INTERVAL: Duration = Duration::from_millis(250);

#[derive(Clone, Debug)]
pub enum Room {
    /// Receives only data that every member of the event may read.
    Event(Uuid),
    User(Uuid),
    Session {
        token_hash: Vec<u8>,
    },
}

impl Room {
    fn to_name(&self) -> String {
        match self {
            Self::Event(event_id) => format!("event:{event_id}"),
            Self::User(user_id) => format!("user:{user_id}"),
            Self::Session { token_hash } => format!("session:{}", hex::encode(token_hash)),
        }
    }
}

/// The payload of a socket event that the server emits.
pub trait SocketEvent: Serialize {
    const NAME: &str;
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Resource {
    Event,
    Invitations,
    Members,
    Documents,
    Requirements,
    Briefs,
    Conversations,
}

/// Payload of `event:invalidate`: the recipient refetches `resource`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invalidation {
    pub event_id: Uuid,
    pub resource: Resource,
}

impl SocketEvent for Invalidation {
    const NAME: &str = "event:invalidate";
}

/// An operation that a transaction defers until it has committed.
pub enum SocketCommand {
    Emit { rooms: Vec<Room>, name: &'static str, payload: Box<RawValue> },
    LeaveEvent { user_id: Uuid, event_id: Uuid },
    Disconnect(Room),
}

pub struct Realtime {
    pub io: SocketIo,
    pub layer: SocketIoLayer,
}

impl Default for Realtime {
    fn default() -> Self {
        let (layer, io) = SocketIo::builder()
            .ping_interval(PING_INTERVAL)
            .ping_timeout(PING_TIMEOUT)
            .max_payload(MAX_TRANSPORT_MESSAGE_BYTES as u64)
            .ws_max_message_size(MAX_TRANSPORT_MESSAGE_BYTES)
            .ws_max_frame_size(MAX_TRANSPORT_MESSAGE_BYTES)
            .ws_read_buffer_size(READ_BUFFER_BYTES)
            .build_layer();
        Self { io, layer }
    }
}

impl Realtime {
    pub fn execute(&self, command: SocketCommand) {
        match command {
            SocketCommand::Emit { rooms, name, payload } => {
                // A room broadcast would not identify the socket whose buffer is full.
                for socket in self.list_sockets(&rooms) {
                    let result = socket.emit(name, &payload);
                    if let Err(SendError::Socket(SocketError::InternalChannelFull)) = result {
                        disconnect_socket(socket);
                    }
                }
            }
            SocketCommand::LeaveEvent { user_id, event_id } => {
                for socket in self.list_sockets(&[Room::User(user_id)]) {
                    leave_room(&socket, &Room::Event(event_id));
                }
            }
            SocketCommand::Disconnect(room) => {
                self.list_sockets(&[room]).into_iter().for_each(disconnect_socket);
            }
        }
    }

    fn list_sockets(&self, rooms: &[Room]) -> Vec<SocketRef> {
        match self.io.of("/") {
            // socketioxide treats an empty room list as "every socket".
            Some(namespace) if !rooms.is_empty() => {
                namespace.to(rooms.iter().map(Room::to_name).unique().collect_vec()).sockets()
            }
            _ => Vec::new(),
        }
    }
}

pub fn join_room(socket: &SocketRef, room: &Room) {
    socket.join(room.to_name());
}

pub fn leave_room(socket: &SocketRef, room: &Room) {
    socket.leave(room.to_name());
}

/// Disconnects `socket`. Its client then reconnects, if authorized, and synchronizes.
fn disconnect_socket(socket: SocketRef) {
    socket.leave_all();
    tokio::spawn(async move {
        // `disconnect` fails while the buffer is full. The heartbeat timeout bounds the loop.
        while socket.connected() && socket.clone().disconnect().is_err() {
            tokio::time::sleep(DISCONNECT_RETRY_INTERVAL).await;
        }
    });
}
