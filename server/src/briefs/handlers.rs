use std::collections::HashMap;

use axum::extract::State;
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::QueryBuilder;
use utoipa::ToSchema;
use uuid::Uuid;

use super::body::{BriefBody, BriefSources};
use super::brief::{Brief, find_brief, load_latest_briefs, load_sent_briefs};
use super::sections::build_sections;
use crate::database::{execute_for_ids, insert_rows};
use crate::email::{MemberEmail, enqueue_member_emails};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::load_event;
use crate::extract::{Created, Json, Path};
use crate::members::{
    Audience, EventMember, EventOrganizer, invalidate_resources, validate_vendor_ids,
};
use crate::realtime::Resource;
use crate::state::AppState;
use crate::time::get_current_time;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BriefWithStatus {
    #[serde(flatten)]
    brief: Brief,
    /// Whether the vendor has neither moments nor answers.
    is_incomplete: bool,
    /// Whether generating the brief now would give a different body.
    is_out_of_date: bool,
    /// For a vendor, the body of the version that was sent before this one.
    previous_body: Option<BriefBody>,
}

impl From<Brief> for BriefWithStatus {
    fn from(brief: Brief) -> Self {
        Self {
            is_incomplete: brief.body.is_incomplete(),
            is_out_of_date: false,
            previous_body: None,
            brief,
        }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BriefGeneration {
    /// Defaults to all vendors.
    vendor_ids: Option<Vec<Uuid>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BriefSend {
    #[serde(default)]
    confirm_incomplete: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BriefBatchSend {
    brief_ids: Vec<Uuid>,
    #[serde(default)]
    confirm_incomplete: bool,
}

/// Lists the latest brief of each vendor. A vendor gets only their own latest sent version.
#[utoipa::path(get, path = "/events/{eventId}/briefs", responses((status = OK, body = [BriefWithStatus])))]
pub async fn list_briefs(
    State(state): State<AppState>,
    member: EventMember,
) -> ApiResult<Json<Vec<BriefWithStatus>>> {
    let mut connection = state.pool.acquire().await?;
    let (briefs, mut previous_body) = if member.role.is_organizer() {
        (load_latest_briefs(&mut *connection, member.event_id).await?, None)
    } else {
        let mut sent_briefs =
            load_sent_briefs(&mut *connection, member.event_id, member.id).await?.into_iter();
        (Vec::from_iter(sent_briefs.next()), sent_briefs.next().map(|brief| brief.body.0))
    };
    if briefs.is_empty() {
        return Ok(Json(Vec::new()));
    }

    let event = load_event(&mut *connection, member.event_id).await?;
    let sources = BriefSources::load(&mut connection, &event, member.get_vendor_filter()).await?;
    let mut briefs_by_vendor: HashMap<_, _> =
        briefs.into_iter().map(|brief| (brief.vendor_id, brief)).collect();
    let response = sources.vendors.iter().filter_map(|vendor| {
        let brief = briefs_by_vendor.remove(&vendor.id)?;
        let is_out_of_date = *brief.body != sources.build_body(vendor);
        Some(BriefWithStatus {
            is_out_of_date,
            previous_body: previous_body.take(),
            ..brief.into()
        })
    });
    Ok(Json(response.collect()))
}

/// Generates a new, unsent version of the brief of each given vendor.
#[utoipa::path(post, path = "/events/{eventId}/briefs", request_body = BriefGeneration,
    responses((status = CREATED, body = [BriefWithStatus])))]
pub async fn generate_briefs(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Json(body): Json<BriefGeneration>,
) -> ApiResult<Created<Vec<BriefWithStatus>>> {
    let (mut transaction, event) = organizer.begin_write(&state).await?;
    let only_vendor_id = body.vendor_ids.iter().flatten().copied().exactly_one().ok();
    let sources = BriefSources::load(transaction.connection(), &event, only_vendor_id).await?;
    let vendor_ids = sources.vendors.iter().map(|vendor| vendor.id).collect_vec();
    let chosen_ids = body.vendor_ids.as_ref().unwrap_or(&vendor_ids);
    validate_vendor_ids("vendorIds", chosen_ids, &vendor_ids)?;

    let latest_versions: HashMap<_, _> = sqlx::query!(
        "SELECT vendor_id, MAX(version) AS `version!`
         FROM briefs
         WHERE event_id = ?
         GROUP BY event_id, vendor_id",
        event.id,
    )
    .map(|row| (row.vendor_id, row.version))
    .fetch_all(transaction.connection())
    .await?
    .into_iter()
    .collect();

    let now = get_current_time();
    let briefs = (sources.vendors.iter())
        .filter(|vendor| chosen_ids.contains(&vendor.id))
        .map(|vendor| Brief {
            id: Uuid::now_v7(),
            event_id: event.id,
            vendor_id: vendor.id,
            version: latest_versions.get(&vendor.id).map_or(1, |version| version + 1),
            body: sources.build_body(vendor).into(),
            created_at: now,
            sent_at: None,
        })
        .collect_vec();
    insert_rows(
        transaction.connection(),
        "INSERT INTO briefs (id, event_id, vendor_id, version, body, created_at) {values}",
        &briefs,
        |values, brief| {
            values
                .push_bind(brief.id)
                .push_bind(brief.event_id)
                .push_bind(brief.vendor_id)
                .push_bind(brief.version)
                .push_bind(&brief.body)
                .push_bind(brief.created_at);
        },
    )
    .await?;
    invalidate_resources(
        &mut transaction,
        event.id,
        &[Resource::Briefs],
        Audience::OrganizersAnd(&[]),
    )
    .await?;
    transaction.commit().await?;

    Ok(Created(briefs.into_iter().map_into().collect()))
}

/// Sends a brief to its vendor, in the app and by email.
#[utoipa::path(post, path = "/events/{eventId}/briefs/{briefId}/send", request_body = BriefSend,
    responses((status = OK, body = Brief)))]
pub async fn send_brief(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Path((_, brief_id)): Path<(Uuid, Uuid)>,
    Json(BriefSend { confirm_incomplete }): Json<BriefSend>,
) -> ApiResult<Json<Brief>> {
    let batch = BriefBatchSend { brief_ids: vec![brief_id], confirm_incomplete };
    Ok(Json(send_batch(&state, &organizer, batch).await?.remove(0)))
}

/// Sends several briefs atomically.
#[utoipa::path(post, path = "/events/{eventId}/briefs/send", request_body = BriefBatchSend,
    responses((status = OK, body = [Brief])))]
pub async fn send_briefs(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Json(batch): Json<BriefBatchSend>,
) -> ApiResult<Json<Vec<Brief>>> {
    Ok(Json(send_batch(&state, &organizer, batch).await?))
}

/// Sends the unsent briefs of `batch` and returns all of its briefs.
async fn send_batch(
    state: &AppState,
    organizer: &EventMember,
    batch: BriefBatchSend,
) -> ApiResult<Vec<Brief>> {
    let (mut transaction, event) = organizer.begin_write(state).await?;
    let mut briefs = load_latest_briefs(transaction.connection(), event.id).await?;
    briefs.retain(|brief| batch.brief_ids.contains(&brief.id));
    if let Some(&id) = batch.brief_ids.iter().find(|id| briefs.iter().all(|brief| brief.id != **id))
    {
        return Err(match find_brief(transaction.connection(), event.id, id).await? {
            Some(_) => {
                ApiError::new(ErrorCode::StaleWrite, format!("brief {id} has a newer version"))
            }
            None => ApiError::not_found("brief", id),
        });
    }

    let now = get_current_time();
    let mut emails = Vec::new();
    for brief in briefs.iter_mut().filter(|brief| brief.sent_at.is_none()) {
        if brief.body.is_incomplete() && !batch.confirm_incomplete {
            let message = format!("must be true, because brief {} is incomplete", brief.id);
            return Err(ApiError::for_field(
                "confirmIncomplete",
                ErrorCode::BriefIncomplete,
                message,
            ));
        }
        brief.sent_at = Some(now);
        emails.push(create_email(brief, organizer.id));
    }
    enqueue_member_emails(&mut transaction, &emails).await?;

    let (brief_ids, vendor_ids): (Vec<_>, Vec<_>) =
        briefs.iter().map(|brief| (brief.id, brief.vendor_id)).unzip();
    let mut update = QueryBuilder::new("UPDATE briefs SET sent_at = ");
    update.push_bind(now).push(" WHERE sent_at IS NULL AND id IN");
    execute_for_ids(transaction.connection(), update, &brief_ids).await?;
    invalidate_resources(
        &mut transaction,
        event.id,
        &[Resource::Briefs],
        Audience::OrganizersAnd(&vendor_ids),
    )
    .await?;
    transaction.commit().await?;

    Ok(briefs)
}

fn create_email(brief: &Brief, sender_id: Uuid) -> MemberEmail {
    MemberEmail {
        recipient_id: brief.vendor_id,
        sender_id: Some(sender_id),
        template: "brief",
        parameters: json!({
            "version": brief.version,
            "sections": build_sections(&brief.body),
            "contactIds": brief.body.contact_ids,
        }),
    }
}
