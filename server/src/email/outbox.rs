//! Emails that are committed but not yet delivered.
//!
//! A row refers to people by member id and is rendered on delivery. So the outbox holds no
//! names or contact details that an account deletion would have to rewrite.

use chrono::{DateTime, TimeDelta, Utc};
use serde_json::Value;
use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::database::insert_rows;
use crate::error::ApiResult;
use crate::time::get_current_time;
use crate::transaction::WriteTransaction;

const MIN_RETRY_DELAY: TimeDelta = TimeDelta::seconds(1);
const MAX_RETRY_DELAY: TimeDelta = TimeDelta::minutes(15);

/// An email about an event to one of its members.
pub struct MemberEmail {
    pub recipient_id: Uuid,
    /// The member who caused the email. Replies go to an organizer if this is `None`.
    pub sender_id: Option<Uuid>,
    /// A file name in `templates/email`, without the extension.
    pub template: &'static str,
    pub parameters: Value,
}

pub struct OutboxEntry {
    pub id: i64,
    pub recipient_email: Option<String>,
    pub recipient_member_id: Option<Uuid>,
    pub sender_member_id: Option<Uuid>,
    pub template: String,
    pub parameters: Value,
    pub created_at: DateTime<Utc>,
}

pub async fn enqueue_member_emails(
    transaction: &mut WriteTransaction,
    emails: &[MemberEmail],
) -> ApiResult<()> {
    if emails.is_empty() {
        return Ok(());
    }
    let now = get_current_time();
    insert_rows(
        transaction.connection(),
        "INSERT INTO email_outbox (recipient_member_id, sender_member_id, template, parameters,
                                   is_bulk, created_at, next_attempt_at) {values}",
        emails,
        |values, email| {
            values
                .push_bind(email.recipient_id)
                .push_bind(email.sender_id)
                .push_bind(email.template)
                .push_bind(&email.parameters)
                .push_bind(true)
                .push_bind(now)
                .push_bind(now);
        },
    )
    .await?;
    transaction.signal_outbox_after_commit();
    Ok(())
}

/// Enqueues a sign-in code ahead of all member emails.
pub async fn enqueue_sign_in_email(
    transaction: &mut WriteTransaction,
    recipient_email: &str,
    code: &str,
) -> ApiResult<()> {
    let now = get_current_time();
    sqlx::query!(
        "INSERT INTO email_outbox
             (recipient_email, template, parameters, is_bulk, created_at, next_attempt_at)
         VALUES (?, 'sign_in_code', JSON_OBJECT('code', ?), FALSE, ?, ?)",
        recipient_email,
        code,
        now,
        now,
    )
    .execute(transaction.connection())
    .await?;
    transaction.signal_outbox_after_commit();
    Ok(())
}

/// Locks and returns the next due entry that no other transaction is delivering.
pub async fn claim_outbox_entry(
    connection: &mut MySqlConnection,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<OutboxEntry>> {
    // Without the index, MySQL sorts and thereby locks every due row.
    sqlx::query_as!(
        OutboxEntry,
        "SELECT id, recipient_email, recipient_member_id, sender_member_id, template, parameters,
                created_at
         FROM email_outbox FORCE INDEX (delivery_order)
         WHERE is_bulk IN (FALSE, TRUE) AND next_attempt_at <= ?
         ORDER BY is_bulk, next_attempt_at
         LIMIT 1
         FOR UPDATE SKIP LOCKED",
        now,
    )
    .fetch_optional(connection)
    .await
}

pub async fn delete_outbox_entry(
    connection: &mut MySqlConnection,
    entry: &OutboxEntry,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM email_outbox WHERE id = ?", entry.id).execute(connection).await?;
    Ok(())
}

/// Delays `entry` by a quarter of its age, which is an exponential backoff.
pub async fn schedule_retry(
    connection: &mut MySqlConnection,
    entry: &OutboxEntry,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let delay = ((now - entry.created_at) / 4).clamp(MIN_RETRY_DELAY, MAX_RETRY_DELAY);
    sqlx::query!("UPDATE email_outbox SET next_attempt_at = ? WHERE id = ?", now + delay, entry.id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn discard_sign_in_emails(
    connection: &mut MySqlConnection,
    email: &str,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM email_outbox WHERE is_bulk = FALSE AND recipient_email = ?", email)
        .execute(connection)
        .await?;
    Ok(())
}
