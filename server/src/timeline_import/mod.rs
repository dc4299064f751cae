//! Converts a spreadsheet or pasted text to a preview of moments.

mod columns;
mod date_cell;
mod duration_cell;
mod free_text;
mod handler;
mod preview;
mod row_reader;
mod schedule;
mod source;
mod time_cell;
mod vendors;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::{router::OpenApiRouter, routes};

pub use time_cell::format_start_cell;
pub use vendors::VendorIndex;

use crate::files::MAX_MULTIPART_BODY_BYTES;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handler::preview_timeline_import))
        .layer(DefaultBodyLimit::max(MAX_MULTIPART_BODY_BYTES))
}
