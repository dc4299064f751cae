//! Users, sign-in by email code, and sessions.

mod session;
mod sign_in;
mod user;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use session::*;
pub use user::*;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_in::request_sign_in_code))
        .routes(routes!(sign_in::verify_sign_in_code))
        .routes(routes!(sign_in::delete_session))
}
