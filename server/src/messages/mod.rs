//! The broadcast channel and direct threads.

mod conversations;
mod message;
mod participants;
mod read_positions;
mod send;
mod unread_email;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use message::Message;
pub use participants::{
    ConversationKind, create_broadcast_channel, join_broadcast_channel, leave_conversations,
};
pub use read_positions::ReadPosition;
pub use send::{NewMessage, send_message};
pub use unread_email::{enqueue_unread_email, load_unread_email_recipients};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(conversations::list_conversations))
        .routes(routes!(conversations::list_messages))
        .routes(routes!(read_positions::set_read_position))
}
