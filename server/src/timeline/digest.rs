//! Emails about timeline changes: debounced digests, and immediate ones for a shift.

use std::collections::HashSet;

use chrono::{DateTime, TimeDelta, Utc};
use itertools::Itertools;
use serde_json::json;
use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::editing::MomentEdit;
use super::moment::load_moments;
use super::net_changes::{NetChange, PastContent, compute_net_changes};
use crate::auth::Role;
use crate::database::execute_for_ids;
use crate::email::{MemberEmail, enqueue_member_emails};
use crate::error::ApiResult;
use crate::events::{Event, EventStatus};
use crate::transaction::WriteTransaction;

const DAILY_INTERVAL: TimeDelta = TimeDelta::hours(24);
/// Within this time before the event, the daily limit no longer applies.
const UNLIMITED_PERIOD: TimeDelta = TimeDelta::hours(48);
/// Load-out moments can start this long after the event.
const LOAD_OUT_PERIOD: TimeDelta = TimeDelta::hours(24);

struct Recipient {
    id: Uuid,
    role: Role,
    user_id: Option<Uuid>,
    digest_revision: i64,
    digest_sent_at: Option<DateTime<Utc>>,
    /// `None` for an invited member, who has no preferences.
    timeline_emails_on: Option<bool>,
}

impl Recipient {
    fn accepts_email(&self) -> bool {
        self.timeline_emails_on.unwrap_or(true)
    }

    /// Returns the end of the daily limit if it applies at `now`.
    fn get_deferral_end(&self, event: &Event, now: DateTime<Utc>) -> Option<DateTime<Utc>> {
        let limit_end =
            (self.digest_sent_at? + DAILY_INTERVAL).min(event.starts_at - UNLIMITED_PERIOD);
        (limit_end > now).then_some(limit_end)
    }
}

/// Enqueues the digests that are due at `now` and schedules the event's next examination.
pub async fn enqueue_due_digests(
    transaction: &mut WriteTransaction,
    event: &Event,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let (organizers, vendors) = load_recipients(transaction.connection(), event.id).await?;
    let has_organizer = organizers.iter().any(|organizer| organizer.user_id.is_some());
    if event.status != EventStatus::Active
        || now > event.ends_at + LOAD_OUT_PERIOD
        || !has_organizer
    {
        return Ok(skip_pending_digests(transaction.connection(), event.id).await?);
    }

    let (due, deferred): (Vec<_>, Vec<_>) = vendors
        .into_iter()
        .filter(|vendor| vendor.digest_revision < event.timeline_revision)
        .partition(|vendor| vendor.get_deferral_end(event, now).is_none());
    enqueue_net_changes(transaction, event.id, None, &due, now).await?;

    let next_due_at =
        deferred.iter().filter_map(|vendor| vendor.get_deferral_end(event, now)).min();
    sqlx::query!("UPDATE events SET digest_due_at = ? WHERE id = ?", next_due_at, event.id)
        .execute(transaction.connection())
        .await?;
    Ok(())
}

/// Marks every timeline change so far as processed without sending a digest.
pub async fn skip_pending_digests(
    connection: &mut MySqlConnection,
    event_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE events
         JOIN members ON members.event_id = events.id
         SET members.digest_revision = events.timeline_revision, events.digest_due_at = NULL
         WHERE events.id = ?",
        event_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// On the event's days, emails a shift to the affected vendors and the other organizers.
///
/// `edits` are a shift if they all move in one direction; a reorder moves in both.
pub async fn enqueue_shift_emails(
    transaction: &mut WriteTransaction,
    event: &Event,
    author_id: Uuid,
    edits: &[MomentEdit],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let direction_count = edits
        .iter()
        .map(|edit| edit.new_content.starts_at.cmp(&edit.moment.content.starts_at))
        .filter(|direction| direction.is_ne())
        .unique()
        .count();
    if direction_count != 1 || event.status != EventStatus::Active || !event.is_event_day(now) {
        return Ok(());
    }

    let (organizers, mut vendors) = load_recipients(transaction.connection(), event.id).await?;
    let affected_ids: HashSet<_> =
        edits.iter().flat_map(|edit| &edit.new_content.tagged_vendor_ids).collect();
    vendors.retain(|vendor| affected_ids.contains(&vendor.id));
    enqueue_net_changes(transaction, event.id, Some(author_id), &vendors, now).await?;

    let changes = edits
        .iter()
        .filter_map(|edit| {
            NetChange::from_contents(Some(&edit.moment.content), Some(&edit.new_content))
        })
        .collect_vec();
    let emails = organizers
        .iter()
        .filter(|organizer| organizer.id != author_id && organizer.accepts_email())
        .map(|organizer| create_email(organizer.id, Some(author_id), &changes))
        .collect_vec();
    enqueue_member_emails(transaction, &emails).await
}

/// Emails each of `vendors` their net changes, if any, and marks those as processed.
async fn enqueue_net_changes(
    transaction: &mut WriteTransaction,
    event_id: Uuid,
    sender_id: Option<Uuid>,
    vendors: &[Recipient],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let Some(oldest_revision) = vendors.iter().map(|vendor| vendor.digest_revision).min() else {
        return Ok(());
    };
    let history = load_past_contents(transaction.connection(), event_id, oldest_revision).await?;
    let moments = load_moments(transaction.connection(), event_id).await?;
    let current_contents = moments.into_iter().map(|moment| (moment.id, moment.content)).collect();

    let mut emails = Vec::new();
    for vendor in vendors.iter().filter(|vendor| vendor.accepts_email()) {
        let start_index = history.partition_point(|past| past.revision <= vendor.digest_revision);
        let changes = compute_net_changes(vendor.id, &history[start_index..], &current_contents);
        if !changes.is_empty() {
            emails.push(create_email(vendor.id, sender_id, &changes));
        }
    }
    enqueue_member_emails(transaction, &emails).await?;

    let mut record_send = QueryBuilder::new("UPDATE members SET digest_sent_at = ");
    record_send.push_bind(now).push(" WHERE id IN");
    let emailed_ids = emails.iter().map(|email| email.recipient_id).collect_vec();
    execute_for_ids(transaction.connection(), record_send, &emailed_ids).await?;

    let advance_revision = QueryBuilder::new(
        "UPDATE members
         JOIN events ON events.id = members.event_id
         SET members.digest_revision = events.timeline_revision
         WHERE members.id IN",
    );
    let vendor_ids = vendors.iter().map(|vendor| vendor.id).collect_vec();
    Ok(execute_for_ids(transaction.connection(), advance_revision, &vendor_ids).await?)
}

fn create_email(recipient_id: Uuid, sender_id: Option<Uuid>, changes: &[NetChange]) -> MemberEmail {
    MemberEmail {
        recipient_id,
        sender_id,
        template: "timeline_changes",
        parameters: json!({ "changes": changes }),
    }
}

/// Returns the organizers and the vendors who have not been removed.
async fn load_recipients(
    connection: &mut MySqlConnection,
    event_id: Uuid,
) -> sqlx::Result<(Vec<Recipient>, Vec<Recipient>)> {
    let recipients = sqlx::query_as!(
        Recipient,
        "SELECT members.id, members.role, members.user_id, members.digest_revision,
                members.digest_sent_at, users.timeline_emails_on
         FROM members
         LEFT JOIN users ON users.id = members.user_id
         WHERE members.event_id = ? AND members.invite_state <> 'removed'",
        event_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(recipients.into_iter().partition(|recipient| recipient.role.is_organizer()))
}

async fn load_past_contents(
    connection: &mut MySqlConnection,
    event_id: Uuid,
    after_revision: i64,
) -> sqlx::Result<Vec<PastContent>> {
    sqlx::query!(
        "SELECT revision, moment_id, content_before
         FROM moment_changes
         WHERE event_id = ? AND revision > ?
         ORDER BY revision",
        event_id,
        after_revision,
    )
    .map(|row| PastContent {
        revision: row.revision,
        moment_id: row.moment_id,
        content: row.content_before.map(|content| content.0),
    })
    .fetch_all(connection)
    .await
}
