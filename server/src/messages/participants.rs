//! Who belongs to a conversation.

use serde::Serialize;
use sqlx::{MySqlConnection, MySqlExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Role;
use crate::error::{ApiError, ApiResult};
use crate::members::{EventMember, InviteState};
use crate::realtime::Room;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ConversationKind {
    Broadcast,
    Direct,
}

pub struct Participant {
    pub conversation_id: Uuid,
    pub member_id: Uuid,
    pub user_id: Option<Uuid>,
    pub role: Role,
    pub invite_state: InviteState,
    pub read_sequence: i64,
}

impl Participant {
    /// Returns `None` for a removed member, who receives nothing.
    pub fn get_room(&self) -> Option<Room> {
        self.user_id.filter(|_| self.invite_state == InviteState::Accepted).map(Room::User)
    }
}

/// A conversation as one of its participants has joined it.
pub struct Participation {
    pub conversation_id: Uuid,
    pub kind: ConversationKind,
    pub last_sequence: i64,
    pub read_sequence: i64,
    pub emailed_sequence: i64,
    pub unread_count: i64,
}

impl Participation {
    /// Returns whether a member with `role` may see the other participants' read positions.
    pub fn shows_read_positions(&self, role: Role) -> bool {
        self.kind == ConversationKind::Direct || role.is_organizer()
    }
}

/// Loads all conversations of `member`, or only `conversation_id`.
pub async fn load_participations(
    executor: impl MySqlExecutor<'_>,
    member: &EventMember,
    conversation_id: Option<Uuid>,
) -> sqlx::Result<Vec<Participation>> {
    sqlx::query_as!(
        Participation,
        "SELECT conversation_id, kind, last_sequence, read_sequence, emailed_sequence, unread_count
         FROM participants
         JOIN conversations ON conversations.id = participants.conversation_id
         WHERE member_id = ? AND event_id = ? AND (? IS NULL OR conversation_id = ?)",
        member.id,
        member.event_id,
        conversation_id,
        conversation_id,
    )
    .fetch_all(executor)
    .await
}

/// Loads a conversation. It is not found unless `member` participates in it.
pub async fn load_participation(
    executor: impl MySqlExecutor<'_>,
    member: &EventMember,
    conversation_id: Uuid,
) -> ApiResult<Participation> {
    load_participations(executor, member, Some(conversation_id))
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("conversation", conversation_id))
}

/// Loads the participants of all conversations of `member_id`, or only of `conversation_id`.
pub async fn load_participants(
    executor: impl MySqlExecutor<'_>,
    member_id: Uuid,
    conversation_id: Option<Uuid>,
) -> sqlx::Result<Vec<Participant>> {
    sqlx::query_as!(
        Participant,
        "SELECT participants.conversation_id, participants.member_id, members.user_id,
                members.role, members.invite_state, participants.read_sequence
         FROM participants AS own
         JOIN participants ON participants.conversation_id = own.conversation_id
         JOIN members ON members.id = participants.member_id
         WHERE own.member_id = ? AND (? IS NULL OR own.conversation_id = ?)",
        member_id,
        conversation_id,
        conversation_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn create_broadcast_channel(
    connection: &mut MySqlConnection,
    event_id: Uuid,
) -> sqlx::Result<Uuid> {
    insert_conversation(connection, event_id, ConversationKind::Broadcast).await
}

/// Adds `member_id` to the broadcast channel, with all earlier broadcasts unread.
pub async fn join_broadcast_channel(
    connection: &mut MySqlConnection,
    event_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO participants (conversation_id, member_id, unread_count, emailed_sequence)
         SELECT id, ?, last_sequence, last_sequence
         FROM conversations
         WHERE event_id = ? AND kind = 'broadcast'",
        member_id,
        event_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Removes `member_id` from the broadcast channel. Direct threads stay for the other member.
pub async fn leave_conversations(
    connection: &mut MySqlConnection,
    member_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE participants
         FROM participants
         JOIN conversations ON conversations.id = participants.conversation_id
         WHERE member_id = ? AND kind = 'broadcast'",
        member_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("UPDATE participants SET unnotified_since = NULL WHERE member_id = ?", member_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// The caller holds the event's lock, so two members get exactly one thread.
pub async fn find_or_create_direct_thread(
    connection: &mut MySqlConnection,
    sender: &EventMember,
    recipient_id: Uuid,
) -> sqlx::Result<Uuid> {
    let existing_id = sqlx::query_scalar!(
        "SELECT conversations.id
         FROM participants AS sender
         JOIN participants AS recipient ON recipient.conversation_id = sender.conversation_id
         JOIN conversations ON conversations.id = sender.conversation_id
         WHERE sender.member_id = ? AND recipient.member_id = ? AND kind = 'direct'",
        sender.id,
        recipient_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(id) = existing_id {
        return Ok(id);
    }

    let id = insert_conversation(connection, sender.event_id, ConversationKind::Direct).await?;
    sqlx::query!(
        "INSERT INTO participants (conversation_id, member_id) VALUES (?, ?), (?, ?)",
        id,
        sender.id,
        id,
        recipient_id
    )
    .execute(connection)
    .await?;
    Ok(id)
}

async fn insert_conversation(
    connection: &mut MySqlConnection,
    event_id: Uuid,
    kind: ConversationKind,
) -> sqlx::Result<Uuid> {
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO conversations (id, event_id, kind) VALUES (?, ?, ?)",
        id,
        event_id,
        kind
    )
    .execute(connection)
    .await?;
    Ok(id)
}
