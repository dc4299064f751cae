use axum::extract::State;
use chrono::NaiveDate;
use serde::Deserialize;
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::emails::RequestSummary;
use super::request::{DocumentType, load_request};
use super::submission::{Submission, invalidate_documents, load_submission, load_submissions};
use crate::email::{MemberEmail, enqueue_member_emails};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::{Event, load_event};
use crate::extract::{Json, Path};
use crate::files::load_owned_file;
use crate::input::{CalendarDate, Note, to_optional_text};
use crate::members::{Audience, EventMember, EventOrganizer};
use crate::state::AppState;
use crate::time::get_current_time;
use crate::transaction::WriteTransaction;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Upload {
    pub file_key: Uuid,
    /// Required for a COI and ignored otherwise.
    pub expires_on: Option<CalendarDate>,
}

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ReviewStatus {
    Approved,
    Rejected,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Review {
    /// The file that the reviewer saw.
    file_key: Uuid,
    status: ReviewStatus,
    /// Required for a rejection and ignored otherwise.
    reject_reason: Option<Note>,
}

/// Lists the submissions. A vendor gets only their own.
#[utoipa::path(get, path = "/events/{eventId}/submissions", responses((status = OK, body = [Submission])))]
pub async fn list_submissions(
    State(state): State<AppState>,
    member: EventMember,
) -> ApiResult<Json<Vec<Submission>>> {
    let event = load_event(&state.pool, member.event_id).await?;
    Ok(Json(load_submissions(&state.pool, &event, member.get_vendor_filter()).await?))
}

/// Submits an uploaded file. Repeating the current `fileKey` changes nothing.
#[utoipa::path(put, path = "/events/{eventId}/submissions/{submissionId}/upload",
    request_body = Upload, responses((status = OK, body = Submission)))]
pub async fn upload_submission(
    State(state): State<AppState>,
    vendor: EventMember,
    Path((_, submission_id)): Path<(Uuid, Uuid)>,
    Json(upload): Json<Upload>,
) -> ApiResult<Json<Submission>> {
    Ok(Json(apply_upload(&state, &vendor, submission_id, upload).await?))
}

pub async fn apply_upload(
    state: &AppState,
    vendor: &EventMember,
    submission_id: Uuid,
    upload: Upload,
) -> ApiResult<Submission> {
    let (mut transaction, event) = vendor.begin_write(state).await?;
    let submission = load_submission(
        transaction.connection(),
        &event,
        vendor.get_vendor_filter(),
        submission_id,
    )
    .await?;
    if submission.vendor_id != vendor.id {
        let message = format!("submission {submission_id} belongs to another member");
        return Err(ApiError::new(ErrorCode::Forbidden, message));
    }
    if submission.file_key == Some(upload.file_key) {
        return Ok(submission);
    }

    let request = load_request(transaction.connection(), event.id, submission.request_id).await?;
    let is_coi = request.document_type == DocumentType::Coi;
    if is_coi && upload.expires_on.is_none() {
        return Err(ApiError::invalid_value("expiresOn", "required for a request of type coi"));
    }
    load_owned_file(transaction.connection(), upload.file_key, vendor.to_file_owner(), "fileKey")
        .await?;

    sqlx::query!(
        "UPDATE submissions
         SET file_key = ?, expires_on = ?, status = 'submitted', reject_reason = NULL,
             is_renewal_emailed = FALSE, updated_at = ?
         WHERE event_id = ? AND id = ?",
        upload.file_key,
        upload.expires_on.filter(|_| is_coi).map(NaiveDate::from),
        get_current_time(),
        event.id,
        submission_id,
    )
    .execute(transaction.connection())
    .await?;
    commit_submission(transaction, &event, submission_id).await
}

/// Approves or rejects the submitted file. A rejection emails the vendor.
#[utoipa::path(put, path = "/events/{eventId}/submissions/{submissionId}/review",
    request_body = Review, responses((status = OK, body = Submission)))]
pub async fn review_submission(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Path((event_id, submission_id)): Path<(Uuid, Uuid)>,
    Json(review): Json<Review>,
) -> ApiResult<Json<Submission>> {
    let is_rejection = review.status == ReviewStatus::Rejected;
    let reject_reason = to_optional_text(review.reject_reason).filter(|_| is_rejection);
    if is_rejection && reject_reason.is_none() {
        return Err(ApiError::invalid_value("rejectReason", "required if status is rejected"));
    }

    let (mut transaction, event) = organizer.begin_write(&state).await?;
    let submission = load_submission(transaction.connection(), &event, None, submission_id).await?;
    if submission.file_key != Some(review.file_key) {
        let message = format!("{} is not the current file of this submission", review.file_key);
        return Err(ApiError::for_field("fileKey", ErrorCode::StaleWrite, message));
    }

    sqlx::query!(
        "UPDATE submissions
         SET status = ?, reject_reason = ?, updated_at = ?
         WHERE event_id = ? AND id = ?",
        review.status,
        reject_reason,
        get_current_time(),
        event_id,
        submission_id,
    )
    .execute(transaction.connection())
    .await?;

    if is_rejection && reject_reason != submission.reject_reason {
        let request =
            load_request(transaction.connection(), event_id, submission.request_id).await?;
        let email = MemberEmail {
            recipient_id: submission.vendor_id,
            sender_id: Some(organizer.id),
            template: "document_rejected",
            parameters: json!({ "reason": reject_reason, "requests": [RequestSummary::from(&request)] }),
        };
        enqueue_member_emails(&mut transaction, &[email]).await?;
    }
    Ok(Json(commit_submission(transaction, &event, submission_id).await?))
}

/// Commits a change to one submission and returns its new state.
async fn commit_submission(
    mut transaction: WriteTransaction,
    event: &Event,
    submission_id: Uuid,
) -> ApiResult<Submission> {
    let submission = load_submission(transaction.connection(), event, None, submission_id).await?;
    invalidate_documents(
        &mut transaction,
        event.id,
        Audience::OrganizersAnd(&[submission.vendor_id]),
    )
    .await?;
    transaction.commit().await?;
    Ok(submission)
}
