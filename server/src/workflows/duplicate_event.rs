use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::create_event::insert_event_with_creator;
use super::list_events::{EventSummary, load_event_summary};

use crate::documents::copy_requests;
use crate::error::ApiResult;
use crate::events::{Event, EventStatus};
use crate::extract::{Created, Json};
use crate::input::{Instant, Title};
use crate::members::EventOrganizer;
use crate::requirements::copy_requirements;
use crate::state::AppState;
use crate::time::{ScheduleOffset, TimeZone};
use crate::timeline::copy_moments;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventDuplication {
    id: Uuid,
    name: Title,
    starts_at: Instant,
    time_zone: TimeZone,
}

/// Copies the moments, document requests, questions and venue answers to a new event.
#[utoipa::path(post, path = "/events/{eventId}/duplicate", request_body = EventDuplication,
    responses((status = CREATED, body = EventSummary)))]
pub async fn duplicate_event(
    State(state): State<AppState>,

    EventOrganizer(organizer): EventOrganizer,
    Json(body): Json<EventDuplication>,
) -> ApiResult<Created<EventSummary>> {
    let (mut transaction, source) = organizer.begin_write(&state).await?;

    let source_start = source.time_zone.to_wall_clock(source.starts_at);
    let wall_clock_duration = source.time_zone.to_wall_clock(source.ends_at) - source_start;
    let start = body.time_zone.to_wall_clock(body.starts_at.into());
    let offset = ScheduleOffset {
        source_zone: source.time_zone,
        target_zone: body.time_zone.clone(),
        day_count: (start.date() - source_start.date()).num_days(),
    };
    let event = Event {
        id: body.id,
        name: body.name.into(),
        starts_at: body.starts_at.into(),
        ends_at: body.time_zone.to_instant(start + wall_clock_duration),
        time_zone: body.time_zone,
        venue_name: source.venue_name,
        venue_address: source.venue_address,
        status: EventStatus::Active,
        created_by: organizer.user_id,
        timeline_revision: 0,
    };

    let creator =
        insert_event_with_creator(&mut transaction, &event, organizer.require_user_id()?).await?;
    copy_moments(&mut transaction, source.id, &event, creator.id, &offset).await?;
    copy_requests(transaction.connection(), source.id, event.id, &offset).await?;
    copy_requirements(transaction.connection(), source.id, event.id).await?;
    let summary = load_event_summary(transaction.connection(), creator.id).await?;
    transaction.commit().await?;

    Ok(Created(summary))
}
