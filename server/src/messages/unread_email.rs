//! The email about unread messages, which reaches a user whose app is closed.

use chrono::{DateTime, TimeDelta, Utc};
use itertools::Itertools;
use serde::Serialize;
use serde_json::json;
use sqlx::{MySqlConnection, MySqlExecutor};
use uuid::Uuid;

use crate::accounts::lock_user;
use crate::email::{MemberEmail, enqueue_member_emails};
use crate::error::ApiResult;
use crate::transaction::WriteTransaction;

const UNREAD_DELAY: TimeDelta = TimeDelta::minutes(15);
const MIN_EMAIL_INTERVAL: TimeDelta = TimeDelta::hours(1);
const MAX_QUOTED_MESSAGE_COUNT: u8 = 10;

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct QuotedMessage {
    sender_id: Uuid,
    text: String,
}

/// Loads the ids of the users whose email is due at `now`: all of them, or only `user_id`.
pub async fn load_unread_email_recipients(
    executor: impl MySqlExecutor<'_>,
    user_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT DISTINCT users.id
         FROM participants
         JOIN members ON members.id = participants.member_id
         JOIN users ON users.id = members.user_id
         WHERE participants.unnotified_since <= ?
           AND (users.messages_emailed_at IS NULL OR users.messages_emailed_at <= ?)
           AND (? IS NULL OR users.id = ?)",
        now - UNREAD_DELAY,
        now - MIN_EMAIL_INTERVAL,
        user_id,
        user_id,
    )
    .fetch_all(executor)
    .await
}

/// Enqueues one email that quotes the event with the oldest unread message and names the others.
pub async fn enqueue_unread_email(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let user = lock_user(transaction, user_id).await?;
    // Another process may have sent the email before this one obtained the lock.
    if load_unread_email_recipients(transaction.connection(), Some(user_id), now).await?.is_empty()
    {
        return Ok(());
    }

    let memberships = sqlx::query!(
        "SELECT members.id, events.name AS event_name
         FROM members
         JOIN events ON events.id = members.event_id
         JOIN participants ON participants.member_id = members.id
         WHERE members.user_id = ? AND participants.unnotified_since IS NOT NULL
           AND EXISTS (SELECT 1
                       FROM members AS organizer
                       WHERE organizer.event_id = events.id AND organizer.role <> 'vendor'
                         AND organizer.invite_state = 'accepted')
         GROUP BY members.id, events.name
         ORDER BY MIN(participants.unnotified_since)",
        user_id,
    )
    .fetch_all(transaction.connection())
    .await?;

    if let [membership, other_memberships @ ..] = memberships.as_slice()
        && user.message_emails_on
    {
        let messages = load_quoted_messages(transaction.connection(), membership.id).await?;
        let other_event_names =
            other_memberships.iter().map(|other| &other.event_name).collect_vec();
        let email = MemberEmail {
            recipient_id: membership.id,
            sender_id: None,
            template: "unread_messages",
            parameters: json!({ "messages": messages, "otherEventNames": other_event_names }),
        };
        enqueue_member_emails(transaction, &[email]).await?;
    }

    sqlx::query!(
        "UPDATE users
         JOIN members ON members.user_id = users.id
         JOIN participants ON participants.member_id = members.id
         JOIN conversations ON conversations.id = participants.conversation_id
         SET users.messages_emailed_at = ?, participants.unnotified_since = NULL,
             participants.emailed_sequence = conversations.last_sequence
         WHERE users.id = ? AND participants.unnotified_since IS NOT NULL",
        now,
        user_id,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Loads the latest messages that `member_id` has neither read nor been emailed, oldest first.
async fn load_quoted_messages(
    connection: &mut MySqlConnection,
    member_id: Uuid,
) -> sqlx::Result<Vec<QuotedMessage>> {
    let conversations = sqlx::query!(
        "SELECT conversation_id, read_sequence, emailed_sequence
         FROM participants
         WHERE member_id = ? AND unnotified_since IS NOT NULL",
        member_id,
    )
    .fetch_all(&mut *connection)
    .await?;

    // A join would read every message of a conversation; this reads only the end of its index.
    let mut rows = Vec::new();
    for conversation in conversations {
        let latest_rows = sqlx::query!(
            "SELECT sender_id, text, sent_at
             FROM messages
             WHERE conversation_id = ? AND sequence > ? AND sender_id <> ?
             ORDER BY sequence DESC
             LIMIT ?",
            conversation.conversation_id,
            conversation.read_sequence.max(conversation.emailed_sequence),
            member_id,
            MAX_QUOTED_MESSAGE_COUNT,
        );
        rows.extend(latest_rows.fetch_all(&mut *connection).await?);
    }
    Ok((rows.into_iter())
        .sorted_by_key(|row| row.sent_at)
        .tail(MAX_QUOTED_MESSAGE_COUNT.into())
        .map(|row| QuotedMessage { sender_id: row.sender_id, text: row.text })
        .collect())
}
