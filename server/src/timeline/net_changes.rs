//! Reduces the history to what one vendor does not know yet.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use itertools::Itertools;
use serde::Serialize;
use uuid::Uuid;

use super::moment::MomentContent;

/// The content that a moment had before `revision` changed it.
pub struct PastContent {
    pub revision: i64,
    pub moment_id: Uuid,
    /// `None` if the revision added the moment.
    pub content: Option<MomentContent>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct TimeSlot {
    starts_at: DateTime<Utc>,
    duration_min: i32,
}

impl From<&MomentContent> for TimeSlot {
    fn from(content: &MomentContent) -> Self {
        Self { starts_at: content.starts_at, duration_min: content.duration_min }
    }
}

#[derive(Debug, Serialize)]
pub struct NetChange {
    title: String,
    previous: Option<TimeSlot>,
    current: Option<TimeSlot>,
}

impl NetChange {
    /// Returns `None` if both contents have the same time slot.
    pub fn from_contents(
        previous: Option<&MomentContent>,
        current: Option<&MomentContent>,
    ) -> Option<Self> {
        let change = Self {
            title: current.or(previous)?.title.clone(),
            previous: previous.map(TimeSlot::from),
            current: current.map(TimeSlot::from),
        };
        (change.previous != change.current).then_some(change)
    }
}

/// Compares each moment as `vendor_id` last knew it with its current content.
///
/// `history` is in ascending order and starts after the vendor's last digest.
pub fn compute_net_changes(
    vendor_id: Uuid,
    history: &[PastContent],
    current_contents: &HashMap<Uuid, MomentContent>,
) -> Vec<NetChange> {
    let mut known_contents = HashMap::new();
    for past in history {
        let content = past.content.as_ref().filter(|content| content.is_tagged(vendor_id));
        if content.is_some_and(|content| content.is_confirmed(vendor_id)) {
            known_contents.insert(past.moment_id, content);
        } else {
            known_contents.entry(past.moment_id).or_insert(content);
        }
    }

    known_contents
        .into_iter()
        .filter_map(|(moment_id, known)| {
            let current =
                current_contents.get(&moment_id).filter(|content| content.is_tagged(vendor_id));
            if current.is_some_and(|content| content.is_confirmed(vendor_id)) {
                return None;
            }
            NetChange::from_contents(known, current)
        })
        .sorted_by_key(|change| change.current.or(change.previous))
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::timeline::create_test_moment;

    const VENDOR_ID: Uuid = Uuid::from_u128(1);
    const MOMENT_ID: Uuid = Uuid::from_u128(2);

    fn create_content(time: &str) -> Option<MomentContent> {
        Some(create_test_moment(time, VENDOR_ID).content)
    }

    fn create_confirmed_content(time: &str) -> Option<MomentContent> {
        Some(MomentContent { confirmed_vendor_ids: vec![VENDOR_ID], ..create_content(time)? })
    }

    /// Describes the net changes of one moment that passed through `versions`.
    fn describe_changes(mut versions: Vec<Option<MomentContent>>) -> Vec<String> {
        let current = versions.pop().unwrap().map(|content| (MOMENT_ID, content));
        let history = versions
            .into_iter()
            .map(|content| PastContent { revision: 1, moment_id: MOMENT_ID, content })
            .collect_vec();
        let format_slot = |slot: Option<TimeSlot>| {
            slot.map_or("none".into(), |slot| slot.starts_at.format("%R").to_string())
        };

        compute_net_changes(VENDOR_ID, &history, &current.into_iter().collect())
            .iter()
            .map(|change| {
                format!("{} to {}", format_slot(change.previous), format_slot(change.current))
            })
            .collect()
    }

    #[test]
    fn consecutive_moves_are_one_change() {
        let versions =
            vec![create_content("18:00"), create_content("18:10"), create_content("18:20")];

        assert_eq!(describe_changes(versions), ["18:00 to 18:20"]);
    }

    #[test]
    fn undone_move_is_no_change() {
        let versions =
            vec![create_content("18:00"), create_content("18:10"), create_content("18:00")];

        assert!(describe_changes(versions).is_empty());
    }

    #[test]
    fn undoing_a_move_that_the_vendor_confirmed_is_a_change() {
        let versions = vec![
            create_content("18:00"),
            create_confirmed_content("18:10"),
            create_content("18:00"),
        ];

        assert_eq!(describe_changes(versions), ["18:10 to 18:00"]);
    }

    #[test]
    fn confirmed_move_is_no_change() {
        assert!(
            describe_changes(vec![create_content("18:00"), create_confirmed_content("18:10")])
                .is_empty()
        );
    }

    #[test]
    fn added_moment_is_a_change() {
        assert_eq!(describe_changes(vec![None, create_content("18:00")]), ["none to 18:00"]);
    }

    #[test]
    fn deleted_moment_is_a_change() {
        assert_eq!(describe_changes(vec![create_content("18:00"), None]), ["18:00 to none"]);
    }

    #[test]
    fn moment_added_and_deleted_is_no_change() {
        assert!(describe_changes(vec![None, create_content("18:00"), None]).is_empty());
    }

    #[test]
    fn moment_of_another_vendor_is_no_change() {
        let content = create_test_moment("18:00", Uuid::from_u128(3)).content;

        assert!(describe_changes(vec![None, Some(content)]).is_empty());
    }
}
