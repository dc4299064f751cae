use axum::extract::State;
use chrono::NaiveDate;
use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::request::DocumentType;
use crate::error::ApiResult;
use crate::events::load_event;
use crate::extract::Json;
use crate::members::EventMember;
use crate::state::AppState;
use crate::time::get_current_time;

const MAX_ROW_COUNT: i64 = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReusableFile {
    file_key: Uuid,
    file_name: String,
    expires_on: Option<NaiveDate>,
    #[serde(rename = "type")]
    document_type: DocumentType,
    /// The title of the request to which the file was submitted.
    title: String,
    event_name: String,
}

/// Lists the unexpired, unrejected files that the user submitted to other events, newest first.
#[utoipa::path(get, path = "/events/{eventId}/reusable-files", responses((status = OK, body = [ReusableFile])))]
pub async fn list_reusable_files(
    State(state): State<AppState>,
    member: EventMember,
) -> ApiResult<Json<Vec<ReusableFile>>> {
    let event = load_event(&state.pool, member.event_id).await?;
    // Without the hints MySQL scans the table, because it misjudges an index of mostly NULLs.
    let files = sqlx::query_as!(
        ReusableFile,
        "SELECT STRAIGHT_JOIN files.file_key, files.file_name, submissions.expires_on,
                document_requests.document_type, document_requests.title, events.name AS event_name
         FROM files
         JOIN submissions FORCE INDEX (file_key) ON submissions.file_key = files.file_key
         JOIN document_requests ON document_requests.id = submissions.request_id
         JOIN events ON events.id = submissions.event_id
         WHERE files.owner_user_id = ? AND events.id <> ? AND submissions.status <> 'rejected'
           AND (submissions.expires_on IS NULL OR submissions.expires_on > ?)
         ORDER BY submissions.updated_at DESC
         LIMIT ?",
        member.user_id,
        event.id,
        event.time_zone.to_date(get_current_time()),
        MAX_ROW_COUNT,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(files.into_iter().unique_by(|file| file.file_key).collect()))
}
