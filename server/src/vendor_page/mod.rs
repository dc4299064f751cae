//! The page behind a vendor's personal link, which needs no account and no JavaScript.

mod forms;
mod link;
mod page;

use axum::Router;
use axum::extract::DefaultBodyLimit;
use axum::routing::{get, post};

use crate::files::MAX_MULTIPART_BODY_BYTES;
use crate::state::AppState;

pub fn create_router() -> Router<AppState> {
    let upload =
        post(forms::submit_document).layer(DefaultBodyLimit::max(MAX_MULTIPART_BODY_BYTES));
    Router::new()
        .route("/v/{token}", get(page::get_page))
        .route("/v/{token}/answers", post(forms::submit_answers))
        .route("/v/{token}/confirmations", post(forms::submit_confirmations))
        .route("/v/{token}/submissions/{submissionId}", upload)
        .route("/v/{token}/submissions/{submissionId}/form", get(page::download_blank_form))
}
