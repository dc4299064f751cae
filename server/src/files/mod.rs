//! Uploaded files: storage on disk, ownership and download responses.

mod download;
mod photo_location;
mod storage;
mod upload;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::{router::OpenApiRouter, routes};

pub use download::*;
pub use storage::*;
pub use upload::{MAX_MULTIPART_BODY_BYTES, store_upload};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload::upload_file))
        .layer(DefaultBodyLimit::max(MAX_MULTIPART_BODY_BYTES))
}
