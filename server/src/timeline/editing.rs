//! Timeline edits. Each validates, saves one revision and records it in the history.

use itertools::Itertools;
use uuid::Uuid;

use super::history::{ContentChange, record_changes};
use super::moment::{MAX_MOMENT_COUNT, Moment, MomentContent, NewMoment, load_moments};
use super::revision::{MomentDeletion, MomentUpsert, WriteMode, save_deletion, save_moments};
use super::rules::{apply_edit, validate_moment_start};
use crate::error::{ApiResult, ensure_within_limit};
use crate::events::Event;
use crate::input::to_optional_text;
use crate::members::{load_vendor_ids, validate_vendor_ids};
use crate::time::{ScheduleOffset, get_current_time};
use crate::transaction::WriteTransaction;

pub struct MomentEdit {
    pub moment: Moment,
    pub new_content: MomentContent,
}

pub async fn add_moments(
    transaction: &mut WriteTransaction,
    event: &Event,
    author_id: Uuid,
    new_moments: Vec<NewMoment>,
) -> ApiResult<MomentUpsert> {
    let existing = sqlx::query!(
        "SELECT COUNT(*) AS moment_count, MAX(sort_key) AS max_sort_key
         FROM moments
         WHERE event_id = ?",
        event.id,
    )
    .fetch_one(transaction.connection())
    .await?;
    ensure_within_limit(
        "moments",
        existing.moment_count as usize + new_moments.len(),
        MAX_MOMENT_COUNT,
    )?;

    let vendor_ids = load_vendor_ids(transaction.connection(), event.id).await?;
    let mut default_sort_key = existing.max_sort_key.unwrap_or_default();
    let mut contents = Vec::new();
    for new_moment in new_moments {
        validate_vendor_ids("taggedVendorIds", &new_moment.tagged_vendor_ids, &vendor_ids)?;
        default_sort_key += 1.0;
        let content = MomentContent {
            phase: new_moment.phase,
            starts_at: new_moment.starts_at.into(),
            duration_min: new_moment.duration_min.into(),
            title: new_moment.title.into(),
            note: to_optional_text(new_moment.note),
            sort_key: new_moment.sort_key.unwrap_or(default_sort_key),
            is_fixed: new_moment.is_fixed,
            tagged_vendor_ids: new_moment.tagged_vendor_ids.into_iter().unique().collect(),
            confirmed_vendor_ids: Vec::new(),
        };
        contents.push((new_moment.id, content));
    }
    insert_moments(transaction, event, author_id, contents).await
}

async fn insert_moments(
    transaction: &mut WriteTransaction,
    event: &Event,
    author_id: Uuid,
    contents: Vec<(Uuid, MomentContent)>,
) -> ApiResult<MomentUpsert> {
    let now = get_current_time();
    let mut moments = Vec::new();
    for (id, content) in contents {
        validate_moment_start(event, &content.title, content.starts_at)?;
        moments.push(Moment {
            id,
            content,
            previous_starts_at: None,
            updated_at: now,
            updated_by: author_id,
        });
    }

    let upsert = save_moments(transaction, event, WriteMode::Insert, moments).await?;
    let changes = upsert
        .moments
        .iter()
        .map(|moment| ContentChange {
            moment_id: moment.id,
            before: None,
            after: Some(&moment.content),
        })
        .collect_vec();
    record_changes(transaction.connection(), event.id, upsert.revision, author_id, &changes)
        .await?;
    Ok(upsert)
}

pub async fn edit_moments(
    transaction: &mut WriteTransaction,
    event: &Event,
    author_id: Uuid,
    edits: &[MomentEdit],
) -> ApiResult<MomentUpsert> {
    let now = get_current_time();
    let mut moments = Vec::new();
    for MomentEdit { moment, new_content } in edits {
        validate_moment_start(event, &new_content.title, new_content.starts_at)?;
        moments.push(apply_edit(moment, new_content.clone(), author_id, now));
    }

    let upsert = save_moments(transaction, event, WriteMode::Replace, moments).await?;
    let changes = std::iter::zip(edits, &upsert.moments)
        .map(|(edit, moment)| ContentChange {
            moment_id: moment.id,
            before: Some(&edit.moment.content),
            after: Some(&moment.content),
        })
        .filter(|change| change.before != change.after)
        .collect_vec();
    record_changes(transaction.connection(), event.id, upsert.revision, author_id, &changes)
        .await?;
    Ok(upsert)
}

pub async fn remove_moment(
    transaction: &mut WriteTransaction,
    event: &Event,
    author_id: Uuid,
    moment: &Moment,
) -> ApiResult<MomentDeletion> {
    let deletion = save_deletion(transaction, event, moment.id).await?;
    let change = ContentChange { moment_id: moment.id, before: Some(&moment.content), after: None };
    record_changes(transaction.connection(), event.id, deletion.revision, author_id, &[change])
        .await?;
    Ok(deletion)
}

/// Removes the tags of `vendor_id`, passing them unconfirmed to `replacement_id` if given.
pub async fn reassign_tags(
    transaction: &mut WriteTransaction,
    event: &Event,
    author_id: Uuid,
    vendor_id: Uuid,
    replacement_id: Option<Uuid>,
) -> ApiResult<()> {
    let moments = load_moments(transaction.connection(), event.id).await?;
    let edits = moments
        .into_iter()
        .filter(|moment| moment.content.is_tagged(vendor_id))
        .map(|moment| {
            let mut new_content = moment.content.clone();
            new_content.tagged_vendor_ids.retain(|id| *id != vendor_id);
            new_content.tagged_vendor_ids.extend(replacement_id);
            MomentEdit { moment, new_content }
        })
        .collect_vec();
    edit_moments(transaction, event, author_id, &edits).await?;
    Ok(())
}

pub async fn reschedule_moments(
    transaction: &mut WriteTransaction,
    event: &Event,
    author_id: Uuid,
    offset: &ScheduleOffset,
) -> ApiResult<()> {
    let moments = load_moments(transaction.connection(), event.id).await?;
    let edits = moments
        .into_iter()
        .map(|moment| MomentEdit {
            new_content: apply_offset(moment.content.clone(), offset),
            moment,
        })
        .collect_vec();
    edit_moments(transaction, event, author_id, &edits).await?;
    Ok(())
}

/// Copies the moments of `source_event_id`, without their tags, into the new `event`.
pub async fn copy_moments(
    transaction: &mut WriteTransaction,
    source_event_id: Uuid,
    event: &Event,
    author_id: Uuid,
    offset: &ScheduleOffset,
) -> ApiResult<()> {
    let moments = load_moments(transaction.connection(), source_event_id).await?;
    let contents = moments
        .into_iter()
        .map(|moment| MomentContent { tagged_vendor_ids: Vec::new(), ..moment.content })
        .map(|content| (Uuid::now_v7(), apply_offset(content, offset)))
        .collect();
    insert_moments(transaction, event, author_id, contents).await?;
    Ok(())
}

fn apply_offset(content: MomentContent, offset: &ScheduleOffset) -> MomentContent {
    MomentContent {
        starts_at: offset.apply(content.starts_at),
        confirmed_vendor_ids: Vec::new(),
        ..content
    }
}
