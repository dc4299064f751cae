use axum::extract::State;
use itertools::Itertools;
use serde::Serialize;
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::{Role, Session};
use crate::documents::{SubmissionStatus, compute_status};
use crate::error::{ApiError, ApiResult};
use crate::events::Event;
use crate::extract::Json;
use crate::members::EventMember;
use crate::state::AppState;
use crate::time::get_current_time;

/// An event as one of its members sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventSummary {
    #[serde(flatten)]
    event: Event,
    role: Role,
    member_id: Uuid,
    compliance: Compliance,
    unread_count: i64,
}

/// Counts the required submissions of all vendors.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Compliance {
    approved_count: i64,
    required_count: i64,
}

/// Lists the user's events by start.
#[utoipa::path(get, path = "/events", responses((status = OK, body = [EventSummary])))]
pub async fn list_events(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<Vec<EventSummary>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(query_summaries(&mut connection, Some(session.user_id), None).await?))
}

/// Returns one event.
#[utoipa::path(get, path = "/events/{eventId}", responses((status = OK, body = EventSummary)))]
pub async fn get_event(
    State(state): State<AppState>,
    member: EventMember,
) -> ApiResult<Json<EventSummary>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_event_summary(&mut connection, member.id).await?))
}

pub async fn load_event_summary(
    connection: &mut MySqlConnection,
    member_id: Uuid,
) -> ApiResult<EventSummary> {
    query_summaries(connection, None, Some(member_id))
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("member", member_id))
}

/// Loads the events of all memberships of `user_id`, or the event of `member_id`.
async fn query_summaries(
    connection: &mut MySqlConnection,
    user_id: Option<Uuid>,
    member_id: Option<Uuid>,
) -> sqlx::Result<Vec<EventSummary>> {
    let mut summaries = sqlx::query!(
        "SELECT events.id, name, starts_at, ends_at, time_zone, venue_name, venue_address, status,
                created_by, timeline_revision, members.id AS `member_id!`, role AS `role!`,
                (SELECT CAST(SUM(unread_count) AS SIGNED)
                 FROM participants
                 WHERE participants.member_id = members.id) AS unread_count
         FROM members
         JOIN events ON events.id = members.event_id
         WHERE (members.user_id = ? OR members.id = ?) AND members.invite_state = 'accepted'",
        user_id,
        member_id,
    )
    .map(|row| EventSummary {
        event: Event {
            id: row.id,
            name: row.name,
            starts_at: row.starts_at,
            ends_at: row.ends_at,
            time_zone: row.time_zone,
            venue_name: row.venue_name,
            venue_address: row.venue_address,
            status: row.status,
            created_by: row.created_by,
            timeline_revision: row.timeline_revision,
        },
        role: row.role,
        member_id: row.member_id,
        compliance: Compliance::default(),
        unread_count: row.unread_count.unwrap_or_default(),
    })
    .fetch_all(&mut *connection)
    .await?;
    summaries.sort_by_key(|summary| (summary.event.starts_at, summary.event.id));

    let groups_by_event = sqlx::query!(
        "SELECT document_requests.event_id, submissions.status, submissions.expires_on,
                COUNT(*) AS submission_count
         FROM members
         JOIN document_requests ON document_requests.event_id = members.event_id
         JOIN submissions ON submissions.request_id = document_requests.id
         WHERE (members.user_id = ? OR members.id = ?) AND members.invite_state = 'accepted'
           AND document_requests.required
         GROUP BY document_requests.event_id, submissions.status, submissions.expires_on",
        user_id,
        member_id,
    )
    .fetch_all(connection)
    .await?
    .into_iter()
    .into_group_map_by(|group| group.event_id);

    let now = get_current_time();
    for EventSummary { event, compliance, .. } in &mut summaries {
        for group in groups_by_event.get(&event.id).into_iter().flatten() {
            compliance.required_count += group.submission_count;
            if compute_status(group.status, group.expires_on, event, now)
                == SubmissionStatus::Approved
            {
                compliance.approved_count += group.submission_count;
            }
        }
    }
    Ok(summaries)
}
