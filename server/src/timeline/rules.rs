//! The pure rules of a moment edit.

use chrono::{DateTime, TimeDelta, Utc};
use itertools::Itertools;
use uuid::Uuid;

use super::moment::{Moment, MomentContent, MomentPatch};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::Event;
use crate::input::to_optional_text;

const MAX_TIME_BEFORE_EVENT: TimeDelta = TimeDelta::days(30);
const MAX_TIME_AFTER_EVENT: TimeDelta = TimeDelta::hours(24);

/// Fails, naming the moment by `title`, if `starts_at` is out of the bounds of `event`.
pub fn validate_moment_start(
    event: &Event,
    title: &str,
    starts_at: DateTime<Utc>,
) -> ApiResult<()> {
    let bounds = event.starts_at - MAX_TIME_BEFORE_EVENT..=event.ends_at + MAX_TIME_AFTER_EVENT;
    if !bounds.contains(&starts_at) {
        let message = format!("moment {title:?} would start at {starts_at:?}, outside {bounds:?}");
        return Err(ApiError::for_field("startsAt", ErrorCode::MomentOutOfBounds, message));
    }
    Ok(())
}

pub fn apply_patch(content: MomentContent, patch: MomentPatch) -> MomentContent {
    MomentContent {
        phase: patch.phase.unwrap_or(content.phase),
        starts_at: patch.starts_at.map_or(content.starts_at, Into::into),
        duration_min: patch.duration_min.map_or(content.duration_min, Into::into),
        title: patch.title.map_or(content.title, Into::into),
        note: patch.note.map_or(content.note, to_optional_text),
        sort_key: patch.sort_key.unwrap_or(content.sort_key),
        is_fixed: patch.is_fixed.unwrap_or(content.is_fixed),
        tagged_vendor_ids: patch.tagged_vendor_ids.unwrap_or(content.tagged_vendor_ids),
        confirmed_vendor_ids: content.confirmed_vendor_ids,
    }
}

/// Returns `moment` with `content`, keeping only the confirmations that still hold.
pub fn apply_edit(
    moment: &Moment,
    mut content: MomentContent,
    author_id: Uuid,
    now: DateTime<Utc>,
) -> Moment {
    let before = &moment.content;
    let is_retimed =
        (content.starts_at, content.duration_min) != (before.starts_at, before.duration_min);

    content.tagged_vendor_ids = content.tagged_vendor_ids.into_iter().unique().collect();
    content.confirmed_vendor_ids.retain(|id| !is_retimed && content.tagged_vendor_ids.contains(id));

    Moment {
        id: moment.id,
        previous_starts_at: get_previous_start(moment, content.starts_at),
        content,
        updated_at: now,
        updated_by: author_id,
    }
}

/// Returns the start that the tagged vendors last knew, unless it equals `new_start`.
fn get_previous_start(moment: &Moment, new_start: DateTime<Utc>) -> Option<DateTime<Utc>> {
    let before = &moment.content;
    if before.tagged_vendor_ids.is_empty() {
        return None;
    }
    if new_start == before.starts_at {
        return moment.previous_starts_at;
    }
    let known_start = match moment.previous_starts_at {
        Some(previous_start) if before.confirmed_vendor_ids.is_empty() => previous_start,
        _ => before.starts_at,
    };
    (known_start != new_start).then_some(known_start)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::events::create_test_event;
    use crate::timeline::create_test_moment;

    const VENDOR_ID: Uuid = Uuid::from_u128(1);

    fn move_by_minutes(moment: &Moment, minutes: i64) -> Moment {
        let starts_at = moment.content.starts_at + TimeDelta::minutes(minutes);
        let content = MomentContent { starts_at, ..moment.content.clone() };
        apply_edit(moment, content, Uuid::nil(), DateTime::UNIX_EPOCH)
    }

    #[test]
    fn earliest_start_is_30_days_before_the_event() {
        let event = create_test_event("UTC");
        let earliest = event.starts_at - TimeDelta::days(30);

        assert!(validate_moment_start(&event, "Tasting", earliest).is_ok());
        assert!(
            validate_moment_start(&event, "Tasting", earliest - TimeDelta::seconds(1)).is_err()
        );
    }

    #[test]
    fn latest_start_is_24_hours_after_the_event() {
        let event = create_test_event("UTC");
        let latest = event.ends_at + TimeDelta::hours(24);

        assert!(validate_moment_start(&event, "Pickup", latest).is_ok());
        assert!(validate_moment_start(&event, "Pickup", latest + TimeDelta::seconds(1)).is_err());
    }

    #[test]
    fn unconfirmed_moves_keep_the_original_start_as_previous() {
        let original = create_test_moment("18:00", VENDOR_ID);

        let moved = move_by_minutes(&move_by_minutes(&original, 10), 10);

        assert_eq!(moved.previous_starts_at, Some(original.content.starts_at));
    }

    #[test]
    fn confirmed_start_becomes_the_previous_start() {
        let mut confirmed = move_by_minutes(&create_test_moment("18:00", VENDOR_ID), 10);
        confirmed.content.confirmed_vendor_ids.push(VENDOR_ID);

        let moved = move_by_minutes(&confirmed, 10);

        assert_eq!(moved.previous_starts_at, Some(confirmed.content.starts_at));
    }

    #[test]
    fn undone_move_has_no_previous_start() {
        let original = create_test_moment("18:00", VENDOR_ID);

        let restored = move_by_minutes(&move_by_minutes(&original, 10), -10);

        assert_eq!(restored.previous_starts_at, None);
    }
}
