//! Briefs: one versioned page per vendor with only what that vendor needs.

mod body;
mod brief;
mod handlers;
mod sections;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use body::BriefBody;
pub use brief::*;
pub use sections::*;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_briefs, handlers::generate_briefs))
        .routes(routes!(handlers::send_brief))
        .routes(routes!(handlers::send_briefs))
}
