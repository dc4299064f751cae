use axum::extract::State;
use itertools::Itertools;
use serde::Deserialize;
use serde_json::{Value, json};
use utoipa::ToSchema;

use super::list_events::{EventSummary, load_event_summary};
use crate::documents::reschedule_requests;
use crate::email::{MemberEmail, enqueue_member_emails};
use crate::error::ApiResult;
use crate::events::{Event, EventStatus, save_event};
use crate::extract::Json;
use crate::input::{Address, Instant, Label, Title};
use crate::members::{
    Audience, EventMember, EventOrganizer, invalidate_invitations, invalidate_resources,
    load_members,
};
use crate::realtime::Resource;
use crate::state::AppState;
use crate::time::{ScheduleOffset, TimeZone};
use crate::timeline::{
    load_moments, reschedule_moments, skip_pending_digests, validate_moment_start,
};
use crate::transaction::WriteTransaction;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventPatch {
    name: Option<Title>,
    starts_at: Option<Instant>,
    ends_at: Option<Instant>,
    /// An omitted `startsAt` or `endsAt` keeps its wall-clock time in the new zone.
    time_zone: Option<TimeZone>,
    venue_name: Option<Label>,
    venue_address: Option<Address>,
    status: Option<EventStatus>,
}

/// Changes the given fields of an event. A new date or zone moves its moments and due dates.
#[utoipa::path(patch, path = "/events/{eventId}", request_body = EventPatch,
    responses((status = OK, body = EventSummary)))]
pub async fn update_event(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Json(patch): Json<EventPatch>,
) -> ApiResult<Json<EventSummary>> {
    let (mut transaction, previous) = organizer.begin_write(&state).await?;
    let event = apply_patch(previous.clone(), patch);
    save_event(transaction.connection(), &event).await?;

    if let Some(offset) = compute_schedule_offset(&previous, &event) {
        reschedule_moments(&mut transaction, &event, organizer.id, &offset).await?;
        reschedule_requests(transaction.connection(), event.id, &offset).await?;
        skip_pending_digests(transaction.connection(), event.id).await?;
        let parameters = json!({
            "previousStart": format_start(&previous),
            "currentStart": format_start(&event),
        });
        email_all_members(&mut transaction, &organizer, "event_rescheduled", parameters).await?;
    } else if (event.starts_at, event.ends_at) != (previous.starts_at, previous.ends_at) {
        for moment in load_moments(transaction.connection(), event.id).await? {
            validate_moment_start(&event, &moment.content.title, moment.content.starts_at)?;
        }
    }
    if event.status == EventStatus::Cancelled && previous.status != EventStatus::Cancelled {
        email_all_members(&mut transaction, &organizer, "event_cancelled", json!({})).await?;
    }

    invalidate_resources(
        &mut transaction,
        event.id,
        &[Resource::Event, Resource::Documents],
        Audience::AllMembers,
    )
    .await?;
    invalidate_invitations(&mut transaction, event.id).await?;
    let summary = load_event_summary(transaction.connection(), organizer.id).await?;
    transaction.commit().await?;

    Ok(Json(summary))
}

fn apply_patch(event: Event, patch: EventPatch) -> Event {
    let time_zone = patch.time_zone.unwrap_or(event.time_zone.clone());
    let keep_wall_clock = |instant| {
        if time_zone == event.time_zone {
            return instant;
        }
        time_zone.to_instant(event.time_zone.to_wall_clock(instant))
    };
    Event {
        name: patch.name.map_or(event.name, Into::into),
        starts_at: patch.starts_at.map_or(keep_wall_clock(event.starts_at), Into::into),
        ends_at: patch.ends_at.map_or(keep_wall_clock(event.ends_at), Into::into),
        time_zone,
        venue_name: patch.venue_name.map_or(event.venue_name, Into::into),
        venue_address: patch.venue_address.map_or(event.venue_address, Into::into),
        status: patch.status.unwrap_or(event.status),
        ..event
    }
}

/// Returns an offset if the zone is new, or if both dates moved by the same number of days.
fn compute_schedule_offset(previous: &Event, event: &Event) -> Option<ScheduleOffset> {
    let count_days = |before, after| {
        (event.time_zone.to_date(after) - previous.time_zone.to_date(before)).num_days()
    };
    let start_day_count = count_days(previous.starts_at, event.starts_at);
    let end_day_count = count_days(previous.ends_at, event.ends_at);

    let is_new_date = start_day_count != 0 && start_day_count == end_day_count;
    (is_new_date || event.time_zone != previous.time_zone).then(|| ScheduleOffset {
        source_zone: previous.time_zone.clone(),
        target_zone: event.time_zone.clone(),
        day_count: if is_new_date { start_day_count } else { 0 },
    })
}

fn format_start(event: &Event) -> String {
    format!("{} ({})", event.time_zone.format_date_time(event.starts_at), event.time_zone.as_str())
}

async fn email_all_members(
    transaction: &mut WriteTransaction,
    sender: &EventMember,
    template: &'static str,
    parameters: Value,
) -> ApiResult<()> {
    let members = load_members(transaction.connection(), sender.event_id).await?;
    let emails = members
        .iter()
        .filter(|member| !member.is_removed())
        .map(|member| MemberEmail {
            recipient_id: member.id,
            sender_id: Some(sender.id),
            template,
            parameters: parameters.clone(),
        })
        .collect_vec();
    enqueue_member_emails(transaction, &emails).await
}
