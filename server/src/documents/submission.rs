use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use serde::Serialize;
use sqlx::{MySqlConnection, MySqlExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::rules::{SubmissionStatus, compute_status};
use crate::error::{ApiError, ApiResult};
use crate::events::Event;
use crate::members::{Audience, invalidate_resources};
use crate::realtime::{Invalidation, Resource, Room};
use crate::time::get_current_time;
use crate::transaction::WriteTransaction;

const MANUAL_REMINDER_COOLDOWN: TimeDelta = TimeDelta::hours(12);

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Submission {
    pub id: Uuid,
    pub request_id: Uuid,
    pub vendor_id: Uuid,
    pub file_key: Option<Uuid>,
    pub file_name: Option<String>,
    pub mime: Option<String>,
    pub size_bytes: Option<i32>,
    pub expires_on: Option<NaiveDate>,
    pub status: SubmissionStatus,
    pub reject_reason: Option<String>,
    pub last_reminded_at: Option<DateTime<Utc>>,
    /// The end of the cooldown after the last manual reminder.
    pub remindable_at: Option<DateTime<Utc>>,
    pub updated_at: DateTime<Utc>,
}

impl Submission {
    /// A COI that lapses before the event but is still valid at `now` reads "Renewal due".
    pub fn get_status_label(&self, event: &Event, now: DateTime<Utc>) -> &'static str {
        let is_valid_today = self.expires_on > Some(event.time_zone.to_date(now));
        match self.status {
            SubmissionStatus::Expired if is_valid_today => "Renewal due",
            status => status.get_label(),
        }
    }
}

/// Loads the submissions of an event, or only those of `vendor_id`.
pub async fn load_submissions(
    executor: impl MySqlExecutor<'_>,
    event: &Event,
    vendor_id: Option<Uuid>,
) -> sqlx::Result<Vec<Submission>> {
    query_submissions(executor, event, vendor_id, None).await
}

/// Loads one submission. With `vendor_id` set, another vendor's submission is not found.
pub async fn load_submission(
    connection: &mut MySqlConnection,
    event: &Event,
    vendor_id: Option<Uuid>,
    submission_id: Uuid,
) -> ApiResult<Submission> {
    query_submissions(connection, event, vendor_id, Some(submission_id))
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("submission", submission_id))
}

async fn query_submissions(
    executor: impl MySqlExecutor<'_>,
    event: &Event,
    vendor_id: Option<Uuid>,
    submission_id: Option<Uuid>,
) -> sqlx::Result<Vec<Submission>> {
    let now = get_current_time();
    sqlx::query!(
        "SELECT id, request_id, vendor_id, submissions.file_key, files.file_name, files.mime,
                files.size_bytes, expires_on, status, reject_reason, auto_reminded_at,
                manually_reminded_at, updated_at
         FROM submissions
         LEFT JOIN files ON files.file_key = submissions.file_key
         WHERE event_id = ? AND (? IS NULL OR vendor_id = ?) AND (? IS NULL OR id = ?)
         ORDER BY id",
        event.id,
        vendor_id,
        vendor_id,
        submission_id,
        submission_id,
    )
    .map(|row| Submission {
        id: row.id,
        request_id: row.request_id,
        vendor_id: row.vendor_id,
        file_key: row.file_key,
        file_name: row.file_name,
        mime: row.mime,
        size_bytes: row.size_bytes,
        expires_on: row.expires_on,
        status: compute_status(row.status, row.expires_on, event, now),
        reject_reason: row.reject_reason,
        last_reminded_at: row.auto_reminded_at.max(row.manually_reminded_at),
        remindable_at: row.manually_reminded_at.map(|sent_at| sent_at + MANUAL_REMINDER_COOLDOWN),
        updated_at: row.updated_at,
    })
    .fetch_all(executor)
    .await
}

/// Tells `audience` to refetch documents, and every member to refetch the compliance badge.
pub async fn invalidate_documents(
    transaction: &mut WriteTransaction,
    event_id: Uuid,
    audience: Audience<'_>,
) -> sqlx::Result<()> {
    transaction.emit_after_commit(
        vec![Room::Event(event_id)],
        &Invalidation { event_id, resource: Resource::Event },
    );
    invalidate_resources(transaction, event_id, &[Resource::Documents], audience).await
}
