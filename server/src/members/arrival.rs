use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::audience::{Audience, invalidate_resources};
use super::authorization::EventMember;
use super::member::{Member, load_member};
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::input::Instant;
use crate::realtime::Resource;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Arrival {
    /// The device's time of the tap, since the write may be queued. Null clears the arrival.
    arrived_at: Option<Instant>,
}

/// Records that a member is on site.
#[utoipa::path(put, path = "/events/{eventId}/members/{memberId}/arrival", request_body = Arrival,
    responses((status = OK, body = Member)))]
pub async fn set_arrival(
    State(state): State<AppState>,
    actor: EventMember,
    Path((event_id, member_id)): Path<(Uuid, Uuid)>,
    Json(body): Json<Arrival>,
) -> ApiResult<Json<Member>> {
    actor.require_self_or_organizer(member_id)?;

    let (mut transaction, _) = actor.begin_write(&state).await?;
    let mut member = load_member(transaction.connection(), event_id, member_id).await?;
    member.arrived_at = body.arrived_at.map(Into::into);
    sqlx::query!(
        "UPDATE members SET arrived_at = ? WHERE event_id = ? AND id = ?",
        member.arrived_at.map(|instant| instant.naive_utc()),
        event_id,
        member_id
    )
    .execute(transaction.connection())
    .await?;
    invalidate_resources(
        &mut transaction,
        event_id,
        &[Resource::Members],
        Audience::OrganizersAnd(&[member_id]),
    )
    .await?;
    transaction.commit().await?;

    Ok(Json(member))
}
