//! The jobs that enqueue time-based email, with one transaction per event or user.

use chrono::{DateTime, TimeDelta, Utc};
use futures_util::{StreamExt, stream};
use uuid::Uuid;

use crate::documents::enqueue_due_reminders;
use crate::error::ApiResult;
use crate::events::lock_event;
use crate::messages::{enqueue_unread_email, load_unread_email_recipients};
use crate::state::AppState;
use crate::timeline::enqueue_due_digests;
use crate::transaction::WriteTransaction;

/// Covers the first reminder, 7 calendar days before the end of the due date, in any zone.
const REMINDER_LOOKAHEAD: TimeDelta = TimeDelta::days(9);

/// Enqueues the automatic reminders and COI renewal emails that are due at `now`.
pub async fn send_document_reminders(state: &AppState, now: DateTime<Utc>) -> ApiResult<()> {
    // Selects a superset; `enqueue_due_reminders` applies the exact rules in the event's zone.
    let event_ids = sqlx::query_scalar!(
        "SELECT id
         FROM events
         WHERE ends_at >= ?
           AND EXISTS (SELECT 1
                       FROM members
                       WHERE event_id = events.id AND role <> 'vendor'
                         AND invite_state = 'accepted')
           AND (EXISTS (SELECT 1
                        FROM document_requests
                        WHERE event_id = events.id AND due_at BETWEEN ? AND ?)
                OR EXISTS (SELECT 1
                           FROM submissions
                           WHERE event_id = events.id AND expires_on <= ?
                             AND NOT is_renewal_emailed))",
        now,
        now,
        now + REMINDER_LOOKAHEAD,
        (now + TimeDelta::days(1)).date_naive(),
    )
    .fetch_all(&state.pool)
    .await?;

    process_each_id(event_ids, |event_id| async move {
        let mut transaction = WriteTransaction::begin(state, None).await?;
        let event = lock_event(&mut transaction, event_id).await?;
        enqueue_due_reminders(&mut transaction, &event, now).await?;
        transaction.commit().await
    })
    .await
}

/// Enqueues the timeline digests that are due at `now`.
pub async fn send_timeline_digests(state: &AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let event_ids = sqlx::query_scalar!("SELECT id FROM events WHERE digest_due_at <= ?", now)
        .fetch_all(&state.pool)
        .await?;

    process_each_id(event_ids, |event_id| async move {
        let mut transaction = WriteTransaction::begin(state, None).await?;
        let event = lock_event(&mut transaction, event_id).await?;
        enqueue_due_digests(&mut transaction, &event, now).await?;
        transaction.commit().await
    })
    .await
}

/// Enqueues the unread-message emails that are due at `now`.
pub async fn send_unread_message_emails(state: &AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let user_ids = load_unread_email_recipients(&state.pool, None, now).await?;

    process_each_id(user_ids, |user_id| async move {
        let mut transaction = WriteTransaction::begin(state, None).await?;
        enqueue_unread_email(&mut transaction, user_id, now).await?;
        transaction.commit().await
    })
    .await
}

/// Processes all `ids` even if some fail, and then returns the first error.
async fn process_each_id<Task: Future<Output = ApiResult<()>>>(
    ids: Vec<Uuid>,
    process_id: impl FnMut(Uuid) -> Task,
) -> ApiResult<()> {
    let results: Vec<_> = stream::iter(ids).then(process_id).collect().await;
    results.into_iter().collect()
}
