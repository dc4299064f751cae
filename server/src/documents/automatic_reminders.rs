//! The reminders and COI renewal emails that the hourly job sends for one event.

use chrono::{DateTime, Utc};
use itertools::Itertools;
use sqlx::QueryBuilder;

use super::reminders::{ReminderTarget, enqueue_target_emails, send_reminders};
use super::rules::{SubmissionStatus, is_reminder_due, is_reminder_time, is_renewal_email_due};
use crate::database::execute_for_ids;
use crate::error::ApiResult;
use crate::events::Event;
use crate::transaction::WriteTransaction;

/// The caller holds the lock of `event`, so that concurrent jobs cannot send twice.
pub async fn enqueue_due_reminders(
    transaction: &mut WriteTransaction,
    event: &Event,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if !is_reminder_time(event, now) {
        return Ok(());
    }

    let rows = sqlx::query!(
        "SELECT submissions.id, request_id, vendor_id, status, expires_on, auto_reminded_at,
                is_renewal_emailed, updated_at, due_at
         FROM submissions
         JOIN document_requests ON document_requests.id = submissions.request_id
         WHERE submissions.event_id = ? AND reminders_on",
        event.id,
    )
    .fetch_all(transaction.connection())
    .await?;

    let mut reminder_targets = Vec::new();
    let mut renewal_targets = Vec::new();
    for row in rows {
        let target = ReminderTarget {
            submission_id: row.id,
            request_id: row.request_id,
            vendor_id: row.vendor_id,
        };
        match (row.status, row.expires_on) {
            (SubmissionStatus::Missing | SubmissionStatus::Rejected, _)
                if is_reminder_due(event, row.due_at, row.auto_reminded_at, now) =>
            {
                reminder_targets.push(target);
            }
            (SubmissionStatus::Approved, Some(expires_on))
                if !row.is_renewal_emailed
                    && is_renewal_email_due(event, expires_on, row.updated_at, now) =>
            {
                renewal_targets.push(target);
            }
            _ => {}
        }
    }

    if !reminder_targets.is_empty() {
        send_reminders(transaction, event.id, None, &reminder_targets, now).await?;
    }
    if !renewal_targets.is_empty() {
        send_renewal_emails(transaction, event, &renewal_targets).await?;
    }
    Ok(())
}

async fn send_renewal_emails(
    transaction: &mut WriteTransaction,
    event: &Event,
    targets: &[ReminderTarget],
) -> ApiResult<()> {
    let update = QueryBuilder::new("UPDATE submissions SET is_renewal_emailed = TRUE WHERE id IN");
    let submission_ids = targets.iter().map(|target| target.submission_id).collect_vec();
    execute_for_ids(transaction.connection(), update, &submission_ids).await?;
    enqueue_target_emails(transaction, event.id, "coi_renewal", None, targets).await
}
