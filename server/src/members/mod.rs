//! Memberships: who belongs to an event, with which rights, and how they are invited.

mod arrival;
mod audience;
mod authorization;
mod invitations;
mod member;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use audience::*;
pub use authorization::*;
pub use invitations::*;
pub use member::*;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(member::list_members))
        .routes(routes!(arrival::set_arrival))
        .routes(routes!(invitations::list_invitations))
}
