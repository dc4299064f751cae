use std::cmp::Reverse;
use std::collections::{BTreeMap, HashMap};

use axum::extract::State;
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::message::{Message, load_last_messages, load_messages};
use super::participants::{
    ConversationKind, Participant, Participation, load_participants, load_participation,
    load_participations,
};
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::members::EventMember;
use crate::state::AppState;

const PAGE_SIZE: i64 = 50;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Conversation {
    id: Uuid,
    event_id: Uuid,
    kind: ConversationKind,
    member_ids: Vec<Uuid>,
    last_message: Option<Message>,
    unread_count: i64,
    /// Maps a member id to the last sequence read. In the broadcast, a vendor gets only their own.
    read_sequences: BTreeMap<Uuid, i64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessageWithReaders {
    #[serde(flatten)]
    message: Message,
    read_by: Vec<Uuid>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct MessagePage {
    /// Returns only messages with a smaller `sequence`.
    before: Option<u32>,
}

/// Lists the member's conversations: the broadcast channel, then direct threads by recency.
#[utoipa::path(get, path = "/events/{eventId}/conversations", responses((status = OK, body = [Conversation])))]
pub async fn list_conversations(
    State(state): State<AppState>,
    member: EventMember,
) -> ApiResult<Json<Vec<Conversation>>> {
    let mut connection = state.pool.acquire().await?;
    let participations = load_participations(&mut *connection, &member, None).await?;
    let participants = load_participants(&mut *connection, member.id, None).await?;
    let last_messages = load_last_messages(&mut *connection, member.id).await?;

    let mut participants_by_id =
        participants.into_iter().into_group_map_by(|participant| participant.conversation_id);
    let mut last_messages_by_id: HashMap<_, _> =
        last_messages.into_iter().map(|message| (message.conversation_id, message)).collect();
    let conversations = participations
        .into_iter()
        .map(|participation| {
            let id = participation.conversation_id;
            let participants = participants_by_id.remove(&id).unwrap_or_default();
            Conversation {
                id,
                event_id: member.event_id,
                kind: participation.kind,
                member_ids: participants
                    .iter()
                    .map(|participant| participant.member_id)
                    .sorted()
                    .collect(),
                last_message: last_messages_by_id.remove(&id),
                unread_count: participation.unread_count,
                read_sequences: collect_read_sequences(&member, &participation, &participants),
            }
        })
        .sorted_by_key(|conversation| {
            (
                conversation.kind,
                Reverse(conversation.last_message.as_ref().map(|message| message.sent_at)),
            )
        });
    Ok(Json(conversations.collect()))
}

/// Lists the latest 50 messages of a conversation, oldest first.
#[utoipa::path(get, path = "/events/{eventId}/conversations/{conversationId}/messages",
    params(MessagePage), responses((status = OK, body = [MessageWithReaders])))]
pub async fn list_messages(
    State(state): State<AppState>,
    member: EventMember,
    Path((_, conversation_id)): Path<(Uuid, Uuid)>,
    Query(page): Query<MessagePage>,
) -> ApiResult<Json<Vec<MessageWithReaders>>> {
    let mut connection = state.pool.acquire().await?;
    let participation = load_participation(&mut *connection, &member, conversation_id).await?;
    let participants =
        load_participants(&mut *connection, member.id, Some(conversation_id)).await?;
    let last_sequence = participation
        .last_sequence
        .min(page.before.map_or(i64::MAX, |before| i64::from(before) - 1));
    let messages = load_messages(
        &mut *connection,
        conversation_id,
        last_sequence - PAGE_SIZE + 1..=last_sequence,
    )
    .await?;

    let read_sequences = collect_read_sequences(&member, &participation, &participants);
    let add_readers = |message: Message| {
        let read_by = read_sequences
            .iter()
            .filter(|&(id, sequence)| *id != message.sender_id && *sequence >= message.sequence)
            .map(|(id, _)| *id)
            .collect();
        MessageWithReaders { message, read_by }
    };
    Ok(Json(messages.into_iter().map(add_readers).collect()))
}

/// Returns the read positions that `reader` may see.
fn collect_read_sequences(
    reader: &EventMember,
    participation: &Participation,
    participants: &[Participant],
) -> BTreeMap<Uuid, i64> {
    participants
        .iter()
        .filter(|participant| {
            participant.member_id == reader.id || participation.shows_read_positions(reader.role)
        })
        .map(|participant| (participant.member_id, participant.read_sequence))
        .collect()
}
