//! Persistence of one timeline revision: the rows, the revision counter and the socket event.

use chrono::TimeDelta;
use serde::Serialize;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::moment::Moment;
use crate::database::insert_rows;
use crate::events::Event;
use crate::realtime::{Room, SocketEvent};
use crate::time::get_current_time;
use crate::transaction::WriteTransaction;

/// A digest is sent only after edits have paused this long.
const DIGEST_DEBOUNCE: TimeDelta = TimeDelta::minutes(5);
const MOMENT_COLUMNS: &str = "id, event_id, phase, starts_at, duration_min, title, note, sort_key,
    is_fixed, tagged_vendor_ids, confirmed_vendor_ids, previous_starts_at, updated_at, updated_by";

/// Payload of `moment:upsert`, and the response to a write of several moments.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentUpsert {
    pub event_id: Uuid,
    pub revision: i64,
    pub moments: Vec<Moment>,
}

impl SocketEvent for MomentUpsert {
    const NAME: &str = "moment:upsert";
}

/// Payload of `moment:delete`, and the response to a deletion.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentDeletion {
    pub event_id: Uuid,
    pub revision: i64,
    pub moment_id: Uuid,
}

impl SocketEvent for MomentDeletion {
    const NAME: &str = "moment:delete";
}

/// The response to a write of one moment.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RevisedMoment {
    event_id: Uuid,
    revision: i64,
    #[serde(flatten)]
    moment: Moment,
}

impl From<MomentUpsert> for RevisedMoment {
    fn from(mut upsert: MomentUpsert) -> Self {
        let moment = upsert.moments.pop().expect("the write holds one moment");
        Self { event_id: upsert.event_id, revision: upsert.revision, moment }
    }
}

pub enum WriteMode {
    /// Fails with a unique violation if an id exists, in any event.
    Insert,
    /// Overwrites moments that the transaction has loaded from this event.
    Replace,
}

pub async fn save_moments(
    transaction: &mut WriteTransaction,
    event: &Event,
    mode: WriteMode,
    moments: Vec<Moment>,
) -> sqlx::Result<MomentUpsert> {
    if moments.is_empty() {
        return Ok(MomentUpsert { event_id: event.id, revision: event.timeline_revision, moments });
    }

    let verb = match mode {
        WriteMode::Insert => "INSERT",
        WriteMode::Replace => "REPLACE",
    };
    let statement = format!("{verb} INTO moments ({MOMENT_COLUMNS}) {{values}}");
    insert_rows(transaction.connection(), &statement, &moments, |values, moment| {
        values
            .push_bind(moment.id)
            .push_bind(event.id)
            .push_bind(moment.content.phase)
            .push_bind(moment.content.starts_at.naive_utc())
            .push_bind(moment.content.duration_min)
            .push_bind(&moment.content.title)
            .push_bind(&moment.content.note)
            .push_bind(moment.content.sort_key)
            .push_bind(moment.content.is_fixed)
            .push_bind(Json(&moment.content.tagged_vendor_ids))
            .push_bind(Json(&moment.content.confirmed_vendor_ids))
            .push_bind(moment.previous_starts_at.map(|instant| instant.naive_utc()))
            .push_bind(moment.updated_at)
            .push_bind(moment.updated_by);
    })
    .await?;

    let revision = increment_revision(transaction, event).await?;
    let upsert = MomentUpsert { event_id: event.id, revision, moments };
    transaction.emit_after_commit(vec![Room::Event(event.id)], &upsert);
    Ok(upsert)
}

pub async fn save_deletion(
    transaction: &mut WriteTransaction,
    event: &Event,
    moment_id: Uuid,
) -> sqlx::Result<MomentDeletion> {
    sqlx::query!("DELETE FROM moments WHERE event_id = ? AND id = ?", event.id, moment_id)
        .execute(transaction.connection())
        .await?;

    let revision = increment_revision(transaction, event).await?;
    let deletion = MomentDeletion { event_id: event.id, revision, moment_id };
    transaction.emit_after_commit(vec![Room::Event(event.id)], &deletion);
    Ok(deletion)
}

/// `event` must be the latest result of `lock_event`: each lock permits one revision.
async fn increment_revision(
    transaction: &mut WriteTransaction,
    event: &Event,
) -> sqlx::Result<i64> {
    let revision = event.timeline_revision + 1;
    sqlx::query!(
        "UPDATE events SET timeline_revision = ?, digest_due_at = ? WHERE id = ?",
        revision,
        get_current_time() + DIGEST_DEBOUNCE,
        event.id,
    )
    .execute(transaction.connection())
    .await?;
    Ok(revision)
}
