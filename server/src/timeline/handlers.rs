use axum::body::Bytes;
use axum::extract::State;
use axum::http::{HeaderMap, StatusCode};
use axum::response::{IntoResponse, Response};
use axum_extra::TypedHeader;
use axum_extra::headers::{ContentType, ETag, HeaderMapExt, IfNoneMatch};
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::digest::enqueue_shift_emails;
use super::editing::{MomentEdit, add_moments, edit_moments, remove_moment};
use super::moment::{
    MAX_MOMENT_COUNT, Moment, MomentPatch, NewMoment, load_moments, load_moments_by_id,
};
use super::revision::{MomentDeletion, MomentUpsert, RevisedMoment};
use super::rules::apply_patch;
use crate::database::begin_snapshot;
use crate::error::{ApiError, ApiResult, ensure_within_limit};
use crate::events::load_event;
use crate::extract::{Created, Json, Path};
use crate::input::Instant;
use crate::members::{EventMember, EventOrganizer, load_vendor_ids, validate_vendor_ids};
use crate::state::AppState;
use crate::time::get_current_time;

#[derive(Serialize, ToSchema)]
pub struct Timeline {
    revision: i64,
    moments: Vec<Moment>,
}

#[derive(Deserialize, ToSchema)]
pub struct NewMoments {
    moments: Vec<NewMoment>,
}

#[derive(Deserialize, ToSchema)]
pub struct MomentMoves {
    moments: Vec<MomentMove>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentMove {
    id: Uuid,
    starts_at: Option<Instant>,
    sort_key: Option<f64>,
}

/// Returns all moments in display order. The ETag is the quoted revision.
#[utoipa::path(get, path = "/events/{eventId}/moments",
    responses((status = OK, body = Timeline), (status = NOT_MODIFIED)))]
pub async fn get_timeline(
    State(state): State<AppState>,
    member: EventMember,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let current_revision = load_event(&state.pool, member.event_id).await?.timeline_revision;
    if let Some(condition) = headers.typed_get::<IfNoneMatch>()
        && !condition.precondition_passes(&create_etag(current_revision))
    {
        return Ok(
            (StatusCode::NOT_MODIFIED, TypedHeader(create_etag(current_revision))).into_response()
        );
    }

    let (revision, json) = match state.timeline_cache.get(&member.event_id) {
        Some((revision, json)) if revision == current_revision => (revision, json),
        _ => refresh_timeline_cache(&state, member.event_id).await?,
    };
    Ok((TypedHeader(create_etag(revision)), TypedHeader(ContentType::json()), json).into_response())
}

fn create_etag(revision: i64) -> ETag {
    format!("\"{revision}\"").parse().expect("a quoted integer is a valid entity tag")
}

async fn refresh_timeline_cache(state: &AppState, event_id: Uuid) -> ApiResult<(i64, Bytes)> {
    let mut snapshot = begin_snapshot(&state.pool).await?;
    let revision = load_event(&mut *snapshot, event_id).await?.timeline_revision;
    let moments = load_moments(&mut *snapshot, event_id).await?;
    snapshot.commit().await?;

    let json = serde_json::to_vec(&Timeline { revision, moments }).map_err(ApiError::internal)?;
    let entry = (revision, Bytes::from(json));
    state.timeline_cache.insert(event_id, entry.clone());
    Ok(entry)
}

/// Adds a moment.
#[utoipa::path(post, path = "/events/{eventId}/moments", request_body = NewMoment,
    responses((status = CREATED, body = RevisedMoment)))]
pub async fn create_moment(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Json(body): Json<NewMoment>,
) -> ApiResult<Created<RevisedMoment>> {
    let (mut transaction, event) = organizer.begin_write(&state).await?;
    let upsert = add_moments(&mut transaction, &event, organizer.id, vec![body]).await?;
    transaction.commit().await?;

    Ok(Created(upsert.into()))
}

/// Adds several moments atomically.
#[utoipa::path(post, path = "/events/{eventId}/moments/batch", request_body = NewMoments,
    responses((status = CREATED, body = MomentUpsert)))]
pub async fn create_moments(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Json(body): Json<NewMoments>,
) -> ApiResult<Created<MomentUpsert>> {
    let (mut transaction, event) = organizer.begin_write(&state).await?;
    let upsert = add_moments(&mut transaction, &event, organizer.id, body.moments).await?;
    transaction.commit().await?;

    Ok(Created(upsert))
}

/// Changes the given fields of a moment.
#[utoipa::path(patch, path = "/events/{eventId}/moments/{momentId}", request_body = MomentPatch,
    responses((status = OK, body = RevisedMoment)))]
pub async fn update_moment(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Path((event_id, moment_id)): Path<(Uuid, Uuid)>,
    Json(patch): Json<MomentPatch>,
) -> ApiResult<Json<RevisedMoment>> {
    let (mut transaction, event) = organizer.begin_write(&state).await?;
    let moment =
        load_moments_by_id(transaction.connection(), event_id, &[moment_id]).await?.remove(0);
    if let Some(tagged_vendor_ids) = &patch.tagged_vendor_ids {
        let vendor_ids = load_vendor_ids(transaction.connection(), event_id).await?;
        validate_vendor_ids("taggedVendorIds", tagged_vendor_ids, &vendor_ids)?;
    }

    let upsert =
        edit_moments(&mut transaction, &event, organizer.id, &[create_edit(moment, patch)]).await?;
    transaction.commit().await?;

    Ok(Json(upsert.into()))
}

/// Moves several moments atomically: a reorder, a shift, or the undo of either.
#[utoipa::path(patch, path = "/events/{eventId}/moments", request_body = MomentMoves,
    responses((status = OK, body = MomentUpsert)))]
pub async fn move_moments(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Json(body): Json<MomentMoves>,
) -> ApiResult<Json<MomentUpsert>> {
    ensure_within_limit("moments", body.moments.len(), MAX_MOMENT_COUNT)?;
    let ids = body.moments.iter().map(|moment_move| moment_move.id).collect_vec();

    let (mut transaction, event) = organizer.begin_write(&state).await?;
    let moments = load_moments_by_id(transaction.connection(), event.id, &ids).await?;
    let edits = std::iter::zip(moments, body.moments)
        .map(|(moment, MomentMove { starts_at, sort_key, .. })| {
            create_edit(moment, MomentPatch { starts_at, sort_key, ..MomentPatch::default() })
        })
        .collect_vec();
    let upsert = edit_moments(&mut transaction, &event, organizer.id, &edits).await?;
    enqueue_shift_emails(&mut transaction, &event, organizer.id, &edits, get_current_time())
        .await?;
    transaction.commit().await?;

    Ok(Json(upsert))
}

fn create_edit(moment: Moment, patch: MomentPatch) -> MomentEdit {
    MomentEdit { new_content: apply_patch(moment.content.clone(), patch), moment }
}

/// Deletes a moment.
#[utoipa::path(delete, path = "/events/{eventId}/moments/{momentId}",
    responses((status = OK, body = MomentDeletion)))]
pub async fn delete_moment(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Path((event_id, moment_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<MomentDeletion>> {
    let (mut transaction, event) = organizer.begin_write(&state).await?;
    let moment =
        load_moments_by_id(transaction.connection(), event_id, &[moment_id]).await?.remove(0);
    let deletion = remove_moment(&mut transaction, &event, organizer.id, &moment).await?;
    transaction.commit().await?;

    Ok(Json(deletion))
}
