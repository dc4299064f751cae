//! The event record. Operations that span features are in `workflows`.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{MySqlConnection, MySqlExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::time::TimeZone;
use crate::transaction::WriteTransaction;

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum EventStatus {
    Draft,
    #[default]
    Active,
    Completed,
    Cancelled,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Event {
    pub id: Uuid,
    pub name: String,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub time_zone: TimeZone,
    pub venue_name: String,
    pub venue_address: String,
    pub status: EventStatus,
    /// The creator's user id; null after that account is deleted.
    pub created_by: Option<Uuid>,
    #[serde(skip)]
    pub timeline_revision: i64,
}

impl Event {
    /// Returns whether the event is cancelled or has ended.
    pub fn is_closed(&self, now: DateTime<Utc>) -> bool {
        self.status == EventStatus::Cancelled || now > self.ends_at
    }

    /// Returns whether `now` falls on one of the event's calendar days.
    pub fn is_event_day(&self, now: DateTime<Utc>) -> bool {
        let zone = &self.time_zone;
        (zone.to_date(self.starts_at)..=zone.to_date(self.ends_at)).contains(&zone.to_date(now))
    }

    fn validate(&self) -> ApiResult<()> {
        if self.ends_at <= self.starts_at {
            let message = format!("{} is not after startsAt {}", self.ends_at, self.starts_at);
            return Err(ApiError::for_field("endsAt", ErrorCode::EndBeforeStart, message));
        }
        // A duplicate derives its end from the original, so deserialization has not checked it.
        crate::input::Instant::try_from(self.ends_at)
            .map_err(|message| ApiError::invalid_value("endsAt", message))?;
        Ok(())
    }
}

pub async fn load_event(executor: impl MySqlExecutor<'_>, event_id: Uuid) -> sqlx::Result<Event> {
    sqlx::query_as!(
        Event,
        "SELECT id, name, starts_at, ends_at, time_zone, venue_name, venue_address, status,
                created_by, timeline_revision
         FROM events
         WHERE id = ?",
        event_id,
    )
    .fetch_one(executor)
    .await
}

/// Locks and returns an event. Every write inside an event takes this lock first, so writes to
/// one event are serial: limits and revisions hold without further locks.
pub async fn lock_event(transaction: &mut WriteTransaction, event_id: Uuid) -> sqlx::Result<Event> {
    sqlx::query_as!(
        Event,
        "SELECT id, name, starts_at, ends_at, time_zone, venue_name, venue_address, status,
                created_by, timeline_revision
         FROM events
         WHERE id = ?
         FOR UPDATE",
        event_id,
    )
    .fetch_one(transaction.connection())
    .await
}

pub async fn insert_event(connection: &mut MySqlConnection, event: &Event) -> ApiResult<()> {
    event.validate()?;
    sqlx::query!(
        "INSERT INTO events (id, name, starts_at, ends_at, time_zone, venue_name, venue_address,
                             status, created_by)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)",
        event.id,
        event.name,
        event.starts_at.naive_utc(),
        event.ends_at.naive_utc(),
        event.time_zone.as_str(),
        event.venue_name,
        event.venue_address,
        event.status,
        event.created_by,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn save_event(connection: &mut MySqlConnection, event: &Event) -> ApiResult<()> {
    event.validate()?;
    sqlx::query!(
        "UPDATE events
         SET name = ?, starts_at = ?, ends_at = ?, time_zone = ?, venue_name = ?,
             venue_address = ?, status = ?
         WHERE id = ?",
        event.name,
        event.starts_at.naive_utc(),
        event.ends_at.naive_utc(),
        event.time_zone.as_str(),
        event.venue_name,
        event.venue_address,
        event.status,
        event.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns an active event from 16:00 to 23:00 on 2027-06-12 in the zone `zone_name`.
#[cfg(test)]
pub fn create_test_event(zone_name: &str) -> Event {
    let time_zone: TimeZone = zone_name.parse().unwrap();
    Event {
        id: Uuid::now_v7(),
        name: "Wedding".into(),
        starts_at: time_zone.to_instant("2027-06-12T16:00:00".parse().unwrap()),
        ends_at: time_zone.to_instant("2027-06-12T23:00:00".parse().unwrap()),
        time_zone,
        venue_name: String::new(),
        venue_address: String::new(),
        status: EventStatus::Active,
        created_by: None,
        timeline_revision: 0,
    }
}
