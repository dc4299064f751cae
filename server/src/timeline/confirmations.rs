use axum::extract::State;
use chrono::{DateTime, Utc};
use itertools::Itertools;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::moment::{Moment, load_moments_by_id};
use super::revision::{MomentUpsert, RevisedMoment, WriteMode, save_moments};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path};
use crate::input::Instant;
use crate::members::EventMember;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Confirmation {
    /// The start that the vendor saw.
    starts_at: Instant,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentConfirmation {
    pub id: Uuid,
    /// The start that the vendor saw.
    pub starts_at: Instant,
}

#[derive(Deserialize, ToSchema)]
pub struct MomentConfirmations {
    moments: Vec<MomentConfirmation>,
}

/// Confirms a moment to which the vendor is tagged.
#[utoipa::path(put, path = "/events/{eventId}/moments/{momentId}/confirmation",
    request_body = Confirmation, responses((status = OK, body = RevisedMoment)))]
pub async fn confirm_moment(
    State(state): State<AppState>,
    vendor: EventMember,
    Path((_, id)): Path<(Uuid, Uuid)>,
    Json(Confirmation { starts_at }): Json<Confirmation>,
) -> ApiResult<Json<RevisedMoment>> {
    let upsert =
        apply_confirmations(&state, &vendor, &[MomentConfirmation { id, starts_at }]).await?;
    Ok(Json(upsert.into()))
}

/// Confirms several moments atomically.
#[utoipa::path(put, path = "/events/{eventId}/confirmations", request_body = MomentConfirmations,
    responses((status = OK, body = MomentUpsert)))]
pub async fn confirm_moments(
    State(state): State<AppState>,
    vendor: EventMember,
    Json(body): Json<MomentConfirmations>,
) -> ApiResult<Json<MomentUpsert>> {
    Ok(Json(apply_confirmations(&state, &vendor, &body.moments).await?))
}

pub async fn apply_confirmations(
    state: &AppState,
    vendor: &EventMember,
    confirmations: &[MomentConfirmation],
) -> ApiResult<MomentUpsert> {
    let ids = confirmations.iter().map(|confirmation| confirmation.id).collect_vec();

    let (mut transaction, event) = vendor.begin_write(state).await?;
    let mut moments = load_moments_by_id(transaction.connection(), event.id, &ids).await?;
    for (moment, confirmation) in moments.iter_mut().zip(confirmations) {
        add_confirmation(moment, vendor.id, confirmation.starts_at.into())?;
    }
    let upsert = save_moments(&mut transaction, &event, WriteMode::Replace, moments).await?;
    transaction.commit().await?;

    Ok(upsert)
}

fn add_confirmation(
    moment: &mut Moment,
    vendor_id: Uuid,
    seen_start: DateTime<Utc>,
) -> ApiResult<()> {
    let content = &mut moment.content;
    if !content.is_tagged(vendor_id) {
        let message = format!("member {vendor_id} is not tagged to moment {}", moment.id);
        return Err(ApiError::new(ErrorCode::Forbidden, message));
    }
    if content.starts_at != seen_start {
        let message = format!("moment {} now starts at {:?}", moment.id, content.starts_at);
        return Err(ApiError::for_field("startsAt", ErrorCode::StaleWrite, message));
    }

    if !content.is_confirmed(vendor_id) {
        content.confirmed_vendor_ids.push(vendor_id);
    }
    if content.confirmed_vendor_ids.len() == content.tagged_vendor_ids.len() {
        moment.previous_starts_at = None;
    }
    Ok(())
}
