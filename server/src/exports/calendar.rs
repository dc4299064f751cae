use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;
use icalendar::{Calendar, Component, EventLike};
use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use crate::config::Config;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::{Event, EventStatus, load_event};
use crate::extract::{Json, Path};
use crate::members::EventMember;
use crate::state::AppState;
use crate::text::collapse_whitespace;
use crate::timeline::{Moment, load_moments};

const REFRESH_INTERVAL: chrono::TimeDelta = chrono::TimeDelta::minutes(15);

#[derive(Serialize, ToSchema)]
pub struct CalendarSubscription {
    /// Grants read access to the feed and nothing else, until the membership ends.
    url: String,
}

pub fn build_calendar_url(config: &Config, calendar_token: &str) -> String {
    config.build_public_url(&format!("/calendars/{calendar_token}/moments.ics"))
}

/// Returns the URL of the member's calendar feed.
#[utoipa::path(get, path = "/events/{eventId}/calendar-subscription",
    responses((status = OK, body = CalendarSubscription)))]
pub async fn get_calendar_subscription(
    State(state): State<AppState>,
    member: EventMember,
) -> ApiResult<Json<CalendarSubscription>> {
    let token = sqlx::query_scalar!("SELECT calendar_token FROM members WHERE id = ?", member.id)
        .fetch_one(&state.pool)
        .await?;
    Ok(Json(CalendarSubscription { url: build_calendar_url(&state.config, &token) }))
}

/// Returns an iCalendar feed: a vendor's own moments, or all moments for an organizer.
#[utoipa::path(get, path = "/calendars/{token}/moments.ics", security(()),
    responses((status = OK, content_type = "text/calendar")))]
pub async fn get_calendar_feed(
    State(state): State<AppState>,
    Path(token): Path<String>,
) -> ApiResult<impl IntoResponse> {
    let member = sqlx::query!(
        "SELECT id, event_id, role
         FROM members
         WHERE calendar_token = ? AND invite_state <> 'removed'",
        token,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::new(ErrorCode::NotFound, "calendar token is invalid"))?;
    let event = load_event(&state.pool, member.event_id).await?;
    let moments = load_moments(&state.pool, event.id).await?;

    let mut calendar = Calendar::new();
    calendar.name(&collapse_whitespace(&event.name)).ttl(&REFRESH_INTERVAL);
    for moment in &moments {
        if member.role.is_organizer() || moment.content.is_tagged(member.id) {
            calendar.push(build_entry(&event, moment));
        }
    }
    Ok(([(header::CONTENT_TYPE, "text/calendar; charset=utf-8")], calendar.to_string()))
}

fn build_entry(event: &Event, moment: &Moment) -> icalendar::Event {
    let status = match event.status {
        EventStatus::Draft => icalendar::EventStatus::Tentative,
        EventStatus::Active | EventStatus::Completed => icalendar::EventStatus::Confirmed,
        EventStatus::Cancelled => icalendar::EventStatus::Cancelled,
    };
    let location =
        [&event.venue_name, &event.venue_address].iter().filter(|part| !part.is_empty()).join(", ");

    icalendar::Event::new()
        .uid(&moment.id.to_string())
        .timestamp(moment.updated_at)
        // Calendar apps apply a change only if the sequence has increased.
        .sequence(event.timeline_revision as u32)
        .summary(&moment.content.title)
        .description(&moment.content.note.iter().chain([&event.name]).join("\n"))
        .location(&location)
        .starts(moment.content.starts_at)
        .ends(moment.content.get_end())
        .status(status)
        .done()
}
