use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::participants::{Participant, load_participants, load_participation};
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::members::EventMember;
use crate::realtime::SocketEvent;
use crate::state::AppState;

/// Also the payload of `message:read`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReadPosition {
    event_id: Uuid,
    conversation_id: Uuid,
    member_id: Uuid,
    sequence: i64,
}

impl SocketEvent for ReadPosition {
    const NAME: &str = "message:read";
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ReadLimit {
    /// The last message that the member saw. Defaults to the latest message.
    sequence: Option<u32>,
}

/// Marks messages as read. The position never moves backward.
#[utoipa::path(put, path = "/events/{eventId}/conversations/{conversationId}/read",
    params(ReadLimit), responses((status = OK, body = ReadPosition)))]
pub async fn set_read_position(
    State(state): State<AppState>,
    member: EventMember,
    Path((event_id, conversation_id)): Path<(Uuid, Uuid)>,
    Query(limit): Query<ReadLimit>,
) -> ApiResult<Json<ReadPosition>> {
    let (mut transaction, _) = member.begin_write(&state).await?;
    let participation =
        load_participation(transaction.connection(), &member, conversation_id).await?;
    let sequence = limit
        .sequence
        .map_or(i64::MAX, i64::from)
        .clamp(participation.read_sequence, participation.last_sequence);

    let unread = sqlx::query!(
        "SELECT COUNT(*) AS message_count, MIN(IF(sequence > ?, sent_at, NULL)) AS unnotified_since
         FROM messages
         WHERE conversation_id = ? AND sequence > ? AND sender_id <> ?",
        participation.emailed_sequence,
        conversation_id,
        sequence,
        member.id,
    )
    .fetch_one(transaction.connection())
    .await?;
    sqlx::query!(
        "UPDATE participants
         SET read_sequence = ?, unread_count = ?, unnotified_since = ?
         WHERE conversation_id = ? AND member_id = ?",
        sequence,
        unread.message_count,
        unread.unnotified_since,
        conversation_id,
        member.id,
    )
    .execute(transaction.connection())
    .await?;

    let rooms = load_participants(transaction.connection(), member.id, Some(conversation_id))
        .await?
        .iter()
        .filter(|participant| {
            participant.member_id == member.id
                || participation.shows_read_positions(participant.role)
        })
        .filter_map(Participant::get_room)
        .collect();
    let position = ReadPosition { event_id, conversation_id, member_id: member.id, sequence };
    transaction.emit_after_commit(rooms, &position);
    transaction.commit().await?;

    Ok(Json(position))
}
