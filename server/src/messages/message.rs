use std::ops::RangeInclusive;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::MySqlExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::realtime::SocketEvent;

/// Also the payload of `message:new`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    /// Unique per sender.
    pub id: Uuid,
    pub event_id: Uuid,
    pub conversation_id: Uuid,
    /// The position in the conversation: 1, 2, 3, without gaps.
    pub sequence: i64,
    pub sender_id: Uuid,
    pub text: String,
    pub attachment_key: Option<Uuid>,
    pub attachment_name: Option<String>,
    pub attachment_mime: Option<String>,
    pub attachment_size_bytes: Option<i32>,
    pub sent_at: DateTime<Utc>,
}

impl SocketEvent for Message {
    const NAME: &str = "message:new";
}

/// Loads the messages in the range `sequences`, oldest first.
pub async fn load_messages(
    executor: impl MySqlExecutor<'_>,
    conversation_id: Uuid,
    sequences: RangeInclusive<i64>,
) -> sqlx::Result<Vec<Message>> {
    sqlx::query_as!(
        Message,
        "SELECT messages.id, event_id, conversation_id, sequence, sender_id, text, attachment_key,
                files.file_name AS attachment_name, files.mime AS attachment_mime,
                files.size_bytes AS attachment_size_bytes, sent_at
         FROM conversations
         JOIN messages ON messages.conversation_id = conversations.id
         LEFT JOIN files ON files.file_key = messages.attachment_key
         WHERE conversations.id = ? AND sequence BETWEEN ? AND ?
         ORDER BY sequence",
        conversation_id,
        sequences.start(),
        sequences.end(),
    )
    .fetch_all(executor)
    .await
}

/// Loads the last message of each conversation of `member_id`.
pub async fn load_last_messages(
    executor: impl MySqlExecutor<'_>,
    member_id: Uuid,
) -> sqlx::Result<Vec<Message>> {
    sqlx::query_as!(
        Message,
        "SELECT messages.id, event_id, messages.conversation_id, sequence, sender_id, text,
                attachment_key, files.file_name AS attachment_name, files.mime AS attachment_mime,
                files.size_bytes AS attachment_size_bytes, sent_at
         FROM participants
         JOIN conversations ON conversations.id = participants.conversation_id
         JOIN messages ON messages.conversation_id = conversations.id
                      AND messages.sequence = conversations.last_sequence
         LEFT JOIN files ON files.file_key = messages.attachment_key
         WHERE participants.member_id = ?",
        member_id,
    )
    .fetch_all(executor)
    .await
}
