use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::types::Json;
use sqlx::{MySqlConnection, MySqlExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::body::BriefBody;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Brief {
    pub id: Uuid,
    pub event_id: Uuid,
    pub vendor_id: Uuid,
    pub version: i32,
    #[schema(value_type = BriefBody)]
    pub body: Json<BriefBody>,
    pub created_at: DateTime<Utc>,
    pub sent_at: Option<DateTime<Utc>>,
}

/// Loads the latest version, sent or not, of each vendor.
pub async fn load_latest_briefs(
    executor: impl MySqlExecutor<'_>,
    event_id: Uuid,
) -> sqlx::Result<Vec<Brief>> {
    sqlx::query_as!(
        Brief,
        "SELECT id, briefs.event_id, briefs.vendor_id, briefs.version, body, created_at, sent_at
         FROM (SELECT event_id, vendor_id, MAX(version) AS version
               FROM briefs
               WHERE event_id = ?
               GROUP BY event_id, vendor_id) AS latest
         JOIN briefs USING (event_id, vendor_id, version)",
        event_id,
    )
    .fetch_all(executor)
    .await
}

/// Loads the last two sent versions of `vendor_id`, newest first.
pub async fn load_sent_briefs(
    executor: impl MySqlExecutor<'_>,
    event_id: Uuid,
    vendor_id: Uuid,
) -> sqlx::Result<Vec<Brief>> {
    sqlx::query_as!(
        Brief,
        "SELECT id, event_id, vendor_id, version, body, created_at, sent_at
         FROM briefs
         WHERE event_id = ? AND vendor_id = ? AND sent_at IS NOT NULL
         ORDER BY version DESC
         LIMIT 2",
        event_id,
        vendor_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn find_brief(
    executor: impl MySqlExecutor<'_>,
    event_id: Uuid,
    brief_id: Uuid,
) -> sqlx::Result<Option<Brief>> {
    sqlx::query_as!(
        Brief,
        "SELECT id, event_id, vendor_id, version, body, created_at, sent_at
         FROM briefs
         WHERE event_id = ? AND id = ?",
        event_id,
        brief_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn delete_vendor_briefs(
    connection: &mut MySqlConnection,
    vendor_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM briefs WHERE vendor_id = ?", vendor_id).execute(connection).await?;
    Ok(())
}
