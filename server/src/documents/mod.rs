//! Document requests, the vendors' submissions, and reminders.

mod assignment;
mod automatic_reminders;
mod emails;
mod reminders;
mod request;
mod request_handlers;
mod reusable_files;
mod rules;
mod submission;
mod submission_handlers;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use assignment::*;
pub use automatic_reminders::enqueue_due_reminders;
pub use emails::RequestSummary;
pub use reminders::ReminderKind;
pub use request::*;
pub use rules::{SubmissionStatus, compute_status};
pub use submission::*;
pub use submission_handlers::{Upload, apply_upload};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            request_handlers::list_document_requests,
            request_handlers::create_document_request
        ))
        .routes(routes!(
            request_handlers::update_document_request,
            request_handlers::delete_document_request
        ))
        .routes(routes!(submission_handlers::list_submissions))
        .routes(routes!(submission_handlers::upload_submission))
        .routes(routes!(submission_handlers::review_submission))
        .routes(routes!(reminders::list_reminders, reminders::remind_vendor))
        .routes(routes!(reminders::remind_vendors))
        .routes(routes!(reusable_files::list_reusable_files))
}
