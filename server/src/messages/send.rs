use itertools::Itertools;
use serde::Deserialize;
use serde_json::json;
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::message::{Message, load_messages};
use super::participants::{
    ConversationKind, Participant, Participation, find_or_create_direct_thread, load_participants,
    load_participation,
};
use crate::email::{MemberEmail, enqueue_member_emails};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::files::load_owned_file;
use crate::input::MessageText;
use crate::members::{EventMember, InviteState, load_member, load_members};
use crate::state::AppState;
use crate::time::get_current_time;
use crate::transaction::WriteTransaction;

/// Payload of `message:send`. Exactly one of `conversationId` and `recipientMemberId` is set.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewMessage {
    id: Uuid,
    pub event_id: Uuid,
    conversation_id: Option<Uuid>,
    /// Finds or creates the direct thread with this member.
    recipient_member_id: Option<Uuid>,
    text: MessageText,
    attachment_key: Option<Uuid>,
    /// Emails a broadcast to the members who have not accepted their invitation.
    #[serde(default)]
    email_invited_members: bool,
}

/// Stores and emits a message. A repeated id returns the stored message and changes nothing.
pub async fn send_message(
    state: &AppState,
    sender: &EventMember,
    new_message: NewMessage,
) -> ApiResult<Message> {
    let (mut transaction, _) = sender.begin_write(state).await?;
    if let Some(message) =
        find_sent_message(transaction.connection(), sender.id, new_message.id).await?
    {
        return Ok(message);
    }

    let participation =
        resolve_conversation(transaction.connection(), sender, &new_message).await?;
    let participants =
        load_participants(transaction.connection(), sender.id, Some(participation.conversation_id))
            .await?;
    let rooms = participants.iter().filter_map(Participant::get_room).collect_vec();
    match participation.kind {
        ConversationKind::Broadcast => sender.require_organizer()?,
        ConversationKind::Direct if rooms.len() < participants.len() => {
            return Err(ApiError::new(
                ErrorCode::InvalidState,
                "the other member of this thread was removed",
            ));
        }
        ConversationKind::Direct => {}
    }

    let message =
        insert_message(transaction.connection(), sender, &participation, &new_message).await?;
    if new_message.email_invited_members && participation.kind == ConversationKind::Broadcast {
        email_invited_members(&mut transaction, &message).await?;
    }
    transaction.emit_after_commit(rooms, &message);
    transaction.commit().await?;

    Ok(message)
}

async fn find_sent_message(
    connection: &mut MySqlConnection,
    sender_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<Message>> {
    let row = sqlx::query!(
        "SELECT conversation_id, sequence FROM messages WHERE sender_id = ? AND id = ?",
        sender_id,
        id
    )
    .fetch_optional(&mut *connection)
    .await?;
    match row {
        Some(row) => {
            Ok(load_messages(connection, row.conversation_id, row.sequence..=row.sequence)
                .await?
                .pop())
        }
        None => Ok(None),
    }
}

async fn resolve_conversation(
    connection: &mut MySqlConnection,
    sender: &EventMember,
    new_message: &NewMessage,
) -> ApiResult<Participation> {
    let conversation_id = match (new_message.conversation_id, new_message.recipient_member_id) {
        (Some(conversation_id), None) => conversation_id,
        (None, Some(recipient_id)) => {
            let recipient = load_member(&mut *connection, sender.event_id, recipient_id).await?;
            if recipient.invite_state != InviteState::Accepted || recipient_id == sender.id {
                return Err(ApiError::invalid_value(
                    "recipientMemberId",
                    "expected another member who has accepted",
                ));
            }
            find_or_create_direct_thread(connection, sender, recipient_id).await?
        }
        _ => {
            return Err(ApiError::invalid_value(
                "conversationId",
                "expected either conversationId or recipientMemberId",
            ));
        }
    };
    load_participation(connection, sender, conversation_id).await
}

async fn insert_message(
    connection: &mut MySqlConnection,
    sender: &EventMember,
    participation: &Participation,
    new_message: &NewMessage,
) -> ApiResult<Message> {
    let text = String::from(new_message.text.clone());
    let attachment = match new_message.attachment_key {
        Some(key) => {
            Some(load_owned_file(connection, key, sender.to_file_owner(), "attachmentKey").await?)
        }
        None if text.is_empty() => {
            return Err(ApiError::invalid_value("text", "required without attachmentKey"));
        }
        None => None,
    };
    let message = Message {
        id: new_message.id,
        event_id: sender.event_id,
        conversation_id: participation.conversation_id,
        sequence: participation.last_sequence + 1,
        sender_id: sender.id,
        text,
        attachment_key: new_message.attachment_key,
        attachment_name: attachment.as_ref().map(|file| file.file_name.clone()),
        attachment_mime: attachment.as_ref().map(|file| file.mime.clone()),
        attachment_size_bytes: attachment.map(|file| file.size_bytes),
        sent_at: get_current_time(),
    };

    sqlx::query!(
        "INSERT INTO messages
             (conversation_id, sequence, id, sender_id, text, attachment_key, sent_at)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        message.conversation_id,
        message.sequence,
        message.id,
        message.sender_id,
        message.text,
        message.attachment_key,
        message.sent_at,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE conversations SET last_sequence = ? WHERE id = ?",
        message.sequence,
        message.conversation_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE participants
         SET unread_count = unread_count + 1, unnotified_since = COALESCE(unnotified_since, ?)
         WHERE conversation_id = ? AND member_id <> ?",
        message.sent_at,
        message.conversation_id,
        message.sender_id,
    )
    .execute(connection)
    .await?;
    Ok(message)
}

async fn email_invited_members(
    transaction: &mut WriteTransaction,
    message: &Message,
) -> ApiResult<()> {
    let members = load_members(transaction.connection(), message.event_id).await?;
    let emails = members
        .iter()
        .filter(|member| member.is_invited())
        .map(|member| MemberEmail {
            recipient_id: member.id,
            sender_id: Some(message.sender_id),
            template: "broadcast",
            parameters: json!({
                "text": message.text,
                "hasAttachment": message.attachment_key.is_some(),
            }),
        })
        .collect_vec();
    enqueue_member_emails(transaction, &emails).await
}
