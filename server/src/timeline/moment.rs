use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use sqlx::{MySqlConnection, MySqlExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::input::{DurationMin, Instant, Note, Title};

pub const MAX_MOMENT_COUNT: usize = 2000;

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, Serialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Phase {
    Booking,
    LoadIn,
    Event,
    LoadOut,
}

impl Phase {
    pub fn get_label(self) -> &'static str {
        match self {
            Self::Booking => "Booking",
            Self::LoadIn => "Load-in",
            Self::Event => "Event",
            Self::LoadOut => "Load-out",
        }
    }
}

/// The fields of a moment that the history records before and after a change.
#[derive(Clone, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentContent {
    pub phase: Phase,
    pub starts_at: DateTime<Utc>,
    pub duration_min: i32,
    pub title: String,
    pub note: Option<String>,
    /// Orders moments with the same phase and start.
    pub sort_key: f64,
    /// A fixed moment, such as a curfew, is left out of a shift.
    pub is_fixed: bool,
    pub tagged_vendor_ids: Vec<Uuid>,
    pub confirmed_vendor_ids: Vec<Uuid>,
}

impl MomentContent {
    pub fn get_end(&self) -> DateTime<Utc> {
        self.starts_at + TimeDelta::minutes(self.duration_min.into())
    }

    pub fn is_tagged(&self, vendor_id: Uuid) -> bool {
        self.tagged_vendor_ids.contains(&vendor_id)
    }

    pub fn is_confirmed(&self, vendor_id: Uuid) -> bool {
        self.confirmed_vendor_ids.contains(&vendor_id)
    }
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Moment {
    pub id: Uuid,
    #[serde(flatten)]
    pub content: MomentContent,
    /// The start that the tagged vendors last knew, if the moment has moved since.
    pub previous_starts_at: Option<DateTime<Utc>>,
    pub updated_at: DateTime<Utc>,
    pub updated_by: Uuid,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewMoment {
    pub id: Uuid,
    pub phase: Phase,
    pub starts_at: Instant,
    pub duration_min: DurationMin,
    pub title: Title,
    pub note: Option<Note>,
    /// Defaults to a key after all existing moments.
    pub sort_key: Option<f64>,
    #[serde(default)]
    pub is_fixed: bool,
    #[serde(default)]
    pub tagged_vendor_ids: Vec<Uuid>,
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MomentPatch {
    pub phase: Option<Phase>,
    pub starts_at: Option<Instant>,
    pub duration_min: Option<DurationMin>,
    pub title: Option<Title>,
    #[serde(default, with = "double_option")]
    pub note: Option<Option<Note>>,
    pub sort_key: Option<f64>,
    pub is_fixed: Option<bool>,
    pub tagged_vendor_ids: Option<Vec<Uuid>>,
}

/// Loads all moments of an event in display order: phase, start, sort key.
pub async fn load_moments(
    executor: impl MySqlExecutor<'_>,
    event_id: Uuid,
) -> sqlx::Result<Vec<Moment>> {
    let mut moments = query_moments(executor, event_id, None).await?;
    moments.sort_by(|left, right| {
        (left.content.phase.cmp(&right.content.phase))
            .then(left.content.starts_at.cmp(&right.content.starts_at))
            .then(left.content.sort_key.total_cmp(&right.content.sort_key))
            .then(left.id.cmp(&right.id))
    });
    Ok(moments)
}

/// Loads the moments with `ids` in that order. An unknown or repeated id is not found.
pub async fn load_moments_by_id(
    connection: &mut MySqlConnection,
    event_id: Uuid,
    ids: &[Uuid],
) -> ApiResult<Vec<Moment>> {
    let only_id = match ids {
        [id] => Some(*id),
        _ => None,
    };
    let moments = query_moments(connection, event_id, only_id).await?;
    let mut moments_by_id: HashMap<_, _> =
        moments.into_iter().map(|moment| (moment.id, moment)).collect();
    ids.iter()
        .map(|id| moments_by_id.remove(id).ok_or_else(|| ApiError::not_found("moment", *id)))
        .collect()
}

async fn query_moments(
    executor: impl MySqlExecutor<'_>,
    event_id: Uuid,
    moment_id: Option<Uuid>,
) -> sqlx::Result<Vec<Moment>> {
    sqlx::query!(
        "SELECT id, phase, starts_at, duration_min, title, note, sort_key, is_fixed,
                tagged_vendor_ids, confirmed_vendor_ids, previous_starts_at, updated_at, updated_by
         FROM moments
         WHERE event_id = ? AND (? IS NULL OR id = ?)",
        event_id,
        moment_id,
        moment_id,
    )
    .map(|row| Moment {
        id: row.id,
        content: MomentContent {
            phase: row.phase,
            starts_at: row.starts_at,
            duration_min: row.duration_min,
            title: row.title,
            note: row.note,
            sort_key: row.sort_key,
            is_fixed: row.is_fixed,
            tagged_vendor_ids: row.tagged_vendor_ids.0,
            confirmed_vendor_ids: row.confirmed_vendor_ids.0,
        },
        previous_starts_at: row.previous_starts_at,
        updated_at: row.updated_at,
        updated_by: row.updated_by,
    })
    .fetch_all(executor)
    .await
}

/// Returns a 30-minute moment at `time` (UTC) on 2027-06-12 that is tagged to `vendor_id`.
#[cfg(test)]
pub fn create_test_moment(time: &str, vendor_id: Uuid) -> Moment {
    let content = MomentContent {
        phase: Phase::Event,
        starts_at: format!("2027-06-12T{time}:00Z").parse().unwrap(),
        duration_min: 30,
        title: "Ceremony".into(),
        note: None,
        sort_key: 1.0,
        is_fixed: false,
        tagged_vendor_ids: vec![vendor_id],
        confirmed_vendor_ids: Vec::new(),
    };
    Moment {
        id: Uuid::max(),
        content,
        previous_starts_at: None,
        updated_at: DateTime::UNIX_EPOCH,
        updated_by: Uuid::nil(),
    }
}
