//! The run-of-show: moments, confirmations, history and change emails.

mod confirmations;
mod digest;
mod editing;
mod handlers;
mod history;
mod moment;
mod net_changes;
mod revision;
mod rules;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use confirmations::{MomentConfirmation, apply_confirmations};
pub use digest::{enqueue_due_digests, skip_pending_digests};
pub use editing::*;
pub use moment::*;
pub use revision::{MomentDeletion, MomentUpsert};
pub use rules::validate_moment_start;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::get_timeline, handlers::create_moment, handlers::move_moments))
        .routes(routes!(handlers::create_moments))
        .routes(routes!(handlers::update_moment, handlers::delete_moment))
        .routes(routes!(confirmations::confirm_moment))
        .routes(routes!(confirmations::confirm_moments))
        .routes(routes!(history::list_moment_changes))
}
