//! Socket.IO authentication and the handlers of client events.

use std::sync::{Arc, Weak};

use axum::http::StatusCode;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use serde_json::Value;
use socketioxide::extract::{AckSender, Extension, SocketRef, TryData};
use socketioxide::handler::ConnectHandler;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Credentials;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::members::EventMember;
use crate::messages::{Message, NewMessage, send_message};
use crate::realtime::{Room, join_room, leave_room};
use crate::state::{AppState, SharedState};

const MAX_PACKET_BYTES: usize = 64 * 1024;

#[derive(Deserialize)]
struct Handshake {
    token: String,
}

/// Payload of `event:join`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventJoin {
    event_id: Uuid,
}

/// The acknowledgement of a client event.
#[derive(Serialize, ToSchema)]
#[serde(untagged, rename_all_fields = "camelCase")]
pub enum Acknowledgement {
    Joined {
        event_id: Uuid,
    },
    Sent {
        message: Message,
    },
    /// `status` is the HTTP status that a route would respond with.
    Refused {
        status: u16,
        error: ApiError,
    },
}

#[derive(Clone)]
struct SocketContext {
    state: AppState,
    credentials: Credentials,
}

pub fn register_socket_handlers(state: &AppState) {
    // The state owns this closure, so a strong reference would be a cycle.
    let middleware_state = Arc::downgrade(state);
    let authenticate = move |socket: SocketRef, handshake: TryData<Handshake>| {
        authenticate_socket(middleware_state.clone(), socket, handshake)
    };
    state.realtime.io.ns("/", (async || {}).with(authenticate));
}

/// The client receives the error as the message of `connect_error`.
async fn authenticate_socket(
    state: Weak<SharedState>,
    socket: SocketRef,
    TryData(handshake): TryData<Handshake>,
) -> Result<(), &'static str> {
    let state = state.upgrade().ok_or("unavailable")?;
    let credentials = Credentials::from_token(&handshake.map_err(|_| "unauthenticated")?.token);
    let session =
        credentials.clone().authenticate(&state).await.map_err(|error| match error.code {
            ErrorCode::Unauthenticated => "unauthenticated",
            _ => "unavailable",
        })?;

    // Registered before the connection is confirmed, so that the client's first event has a handler.
    socket.extensions.insert(SocketContext { state, credentials });
    socket.on("event:join", handle_event_join);
    socket.on("message:send", handle_message_send);
    join_room(&socket, &Room::User(session.user_id));
    join_room(&socket, &Room::Session { token_hash: session.token_hash });
    Ok(())
}

async fn handle_event_join(
    socket: SocketRef,
    Extension(context): Extension<SocketContext>,
    payload: TryData<Value>,
    sender: AckSender,
) {
    send_acknowledgement(sender, join_event(&socket, &context, payload).await);
}

async fn handle_message_send(
    Extension(context): Extension<SocketContext>,
    payload: TryData<Value>,
    sender: AckSender,
) {
    let task = context.state.tasks.track_future(store_message(&context, payload));
    send_acknowledgement(sender, task.await);
}

async fn join_event(
    socket: &SocketRef,
    context: &SocketContext,
    payload: TryData<Value>,
) -> ApiResult<Acknowledgement> {
    let EventJoin { event_id } = parse_payload(payload)?;
    let room = Room::Event(event_id);
    context.authorize_member(event_id).await?;
    join_room(socket, &room);
    // A removal that committed between the check and the join did not find this socket in the room.
    context.authorize_member(event_id).await.inspect_err(|_| leave_room(socket, &room))?;
    Ok(Acknowledgement::Joined { event_id })
}

async fn store_message(
    context: &SocketContext,
    payload: TryData<Value>,
) -> ApiResult<Acknowledgement> {
    let new_message: NewMessage = parse_payload(payload)?;
    let sender = context.authorize_member(new_message.event_id).await?;
    let message = send_message(&context.state, &sender, new_message).await?;
    Ok(Acknowledgement::Sent { message })
}

impl SocketContext {
    async fn authorize_member(&self, event_id: Uuid) -> ApiResult<EventMember> {
        EventMember::authorize(&self.state, self.credentials.clone(), event_id).await
    }
}

fn parse_payload<Payload: DeserializeOwned>(TryData(data): TryData<Value>) -> ApiResult<Payload> {
    let value = data.map_err(|error| ApiError::new(ErrorCode::MalformedRequest, error))?;
    if value.to_string().len() > MAX_PACKET_BYTES {
        let message = format!("packet exceeds 64 KB ({MAX_PACKET_BYTES} bytes)");
        return Err(ApiError::new(ErrorCode::PayloadTooLarge, message));
    }
    Ok(serde_path_to_error::deserialize(value)?)
}

fn send_acknowledgement(sender: AckSender, result: ApiResult<Acknowledgement>) {
    let acknowledgement = result.unwrap_or_else(|error| Acknowledgement::Refused {
        status: StatusCode::from(error.code).as_u16(),
        error,
    });
    // If the socket has closed, the client times out and repeats the event.
    _ = sender.send(&acknowledgement);
}
