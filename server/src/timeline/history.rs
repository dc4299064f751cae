use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::MySqlConnection;
use sqlx::types::Json as JsonColumn;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::moment::MomentContent;
use crate::database::insert_rows;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::members::EventMember;
use crate::state::AppState;
use crate::time::get_current_time;

const PAGE_SIZE: i64 = 100;

pub struct ContentChange<'a> {
    pub moment_id: Uuid,
    pub before: Option<&'a MomentContent>,
    pub after: Option<&'a MomentContent>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentChange {
    id: i64,
    revision: i64,
    moment_id: Uuid,
    /// Null for an added moment.
    #[schema(value_type = Option<MomentContent>)]
    before: Option<JsonColumn<MomentContent>>,
    /// Null for a deleted moment.
    #[schema(value_type = Option<MomentContent>)]
    after: Option<JsonColumn<MomentContent>>,
    changed_at: DateTime<Utc>,
    changed_by: Uuid,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct HistoryPage {
    /// Returns only changes with a smaller `id`.
    before: Option<i64>,
}

/// Lists up to 100 timeline changes, newest first. A vendor gets those of their own moments.
#[utoipa::path(get, path = "/events/{eventId}/moment-changes", params(HistoryPage),
    responses((status = OK, body = [MomentChange])))]
pub async fn list_moment_changes(
    State(state): State<AppState>,
    member: EventMember,
    Query(page): Query<HistoryPage>,
) -> ApiResult<Json<Vec<MomentChange>>> {
    let vendor_id_json = member.get_vendor_filter().map(JsonColumn);
    let changes = sqlx::query_as!(
        MomentChange,
        "SELECT id, revision, moment_id, content_before AS `before`, content_after AS `after`,
                changed_at, changed_by
         FROM moment_changes
         WHERE event_id = ? AND id < ?
           AND (? IS NULL
                OR JSON_CONTAINS(content_before, ?, '$.taggedVendorIds')
                OR JSON_CONTAINS(content_after, ?, '$.taggedVendorIds'))
         ORDER BY revision DESC, id DESC
         LIMIT ?",
        member.event_id,
        page.before.unwrap_or(i64::MAX),
        vendor_id_json,
        vendor_id_json,
        vendor_id_json,
        PAGE_SIZE,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(changes))
}

pub async fn record_changes(
    connection: &mut MySqlConnection,
    event_id: Uuid,
    revision: i64,
    author_id: Uuid,
    changes: &[ContentChange<'_>],
) -> sqlx::Result<()> {
    let now = get_current_time();
    insert_rows(
        connection,
        "INSERT INTO moment_changes (event_id, revision, moment_id, content_before, content_after,
                                     changed_at, changed_by) {values}",
        changes,
        |values, change| {
            values
                .push_bind(event_id)
                .push_bind(revision)
                .push_bind(change.moment_id)
                .push_bind(change.before.map(JsonColumn))
                .push_bind(change.after.map(JsonColumn))
                .push_bind(now)
                .push_bind(author_id);
        },
    )
    .await
}
