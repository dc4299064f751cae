//! The pure rules of submission status and reminder dates.

use chrono::{DateTime, NaiveDate, Timelike, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::events::Event;

const REMINDER_DAYS_BEFORE_DUE: [i64; 3] = [7, 3, 1];
const REMINDER_HOUR: u32 = 9;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum SubmissionStatus {
    Missing,
    Submitted,
    Approved,
    Rejected,
    Expired,
}

impl SubmissionStatus {
    pub fn get_label(self) -> &'static str {
        match self {
            Self::Missing => "Missing",
            Self::Submitted => "Submitted",
            Self::Approved => "Approved",
            Self::Rejected => "Rejected",
            Self::Expired => "Expired",
        }
    }

    pub fn needs_upload(self) -> bool {
        matches!(self, Self::Missing | Self::Rejected | Self::Expired)
    }
}

/// Returns `Expired` for an approved COI that lapses before the event ends or has lapsed at `now`.
///
/// A policy lapses at the start of `expires_on` in the event's zone.
pub fn compute_status(
    stored_status: SubmissionStatus,
    expires_on: Option<NaiveDate>,
    event: &Event,
    now: DateTime<Utc>,
) -> SubmissionStatus {
    let (SubmissionStatus::Approved, Some(expires_on)) = (stored_status, expires_on) else {
        return stored_status;
    };
    let lapses_at = event.time_zone.get_start_of_day(expires_on);
    if lapses_at < event.ends_at || lapses_at <= now {
        return SubmissionStatus::Expired;
    }
    SubmissionStatus::Approved
}

/// Returns whether `event` sends automatic email at `now`: from 09:00 local time, while it is open.
pub fn is_reminder_time(event: &Event, now: DateTime<Utc>) -> bool {
    !event.is_closed(now) && event.time_zone.to_wall_clock(now).hour() >= REMINDER_HOUR
}

pub fn is_reminder_due(
    event: &Event,
    due_at: DateTime<Utc>,
    last_sent_at: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> bool {
    let zone = &event.time_zone;
    let today = zone.to_date(now);
    is_reminder_time(event, now)
        && REMINDER_DAYS_BEFORE_DUE.contains(&(zone.to_date(due_at) - today).num_days())
        && last_sent_at.is_none_or(|sent_at| zone.to_date(sent_at) < today)
}

/// Returns whether a COI has reached `expires_on` since the day of its approval.
pub fn is_renewal_email_due(
    event: &Event,
    expires_on: NaiveDate,
    approved_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> bool {
    let zone = &event.time_zone;
    is_reminder_time(event, now)
        && (zone.to_date(approved_at)..=zone.to_date(now)).contains(&expires_on)
}

#[cfg(test)]
mod tests {
    use chrono::TimeDelta;
    use proptest::prelude::*;
    use proptest::sample::select;
    use proptest::test_runner::RngSeed;

    use super::SubmissionStatus::*;
    use super::*;
    use crate::events::{EventStatus, create_test_event};

    const ZONE_NAMES: &[&str] = &[
        "America/Los_Angeles",
        "America/Santiago",
        "Asia/Kathmandu",
        "Australia/Lord_Howe",
        "Europe/Berlin",
        "Pacific/Kiritimati",
    ];

    fn parse_local_time(event: &Event, wall_clock: &str) -> DateTime<Utc> {
        event.time_zone.to_instant(format!("{wall_clock}:00").parse().unwrap())
    }

    fn compute_status_in_may(
        stored_status: SubmissionStatus,
        expires_on: &str,
    ) -> SubmissionStatus {
        let event = create_test_event("America/Los_Angeles");
        let now = parse_local_time(&event, "2027-05-01T12:00");
        compute_status(stored_status, expires_on.parse().ok(), &event, now)
    }

    /// Returns the times at which an hourly job sends reminders in the 10 days before `due_at`.
    fn simulate_hourly_job(event: &Event, due_at: DateTime<Utc>) -> Vec<DateTime<Utc>> {
        let first_run =
            (due_at - TimeDelta::days(10)).with_minute(0).unwrap().with_second(0).unwrap();
        let mut send_times = Vec::new();
        for hour_index in 0..12 * 24 {
            let now = first_run + TimeDelta::hours(hour_index);
            if is_reminder_due(event, due_at, send_times.last().copied(), now) {
                send_times.push(now);
            }
        }
        send_times
    }

    #[test]
    fn coi_expiring_on_the_event_day_is_expired() {
        assert_eq!(compute_status_in_may(Approved, "2027-06-12"), Expired);
    }

    #[test]
    fn coi_expiring_the_day_after_the_event_is_approved() {
        assert_eq!(compute_status_in_may(Approved, "2027-06-13"), Approved);
    }

    #[test]
    fn reminder_is_sent_late_in_the_day_after_downtime() {
        let event = create_test_event("Asia/Kathmandu");
        let due_at = parse_local_time(&event, "2027-06-04T23:59");

        assert!(is_reminder_due(
            &event,
            due_at,
            None,
            parse_local_time(&event, "2027-06-01T23:45")
        ));
    }

    #[test]
    fn cancelled_event_sends_no_reminder() {
        let event = Event { status: EventStatus::Cancelled, ..create_test_event("UTC") };

        assert!(simulate_hourly_job(&event, event.starts_at).is_empty());
    }

    #[test]
    fn ended_event_sends_no_reminder() {
        let event = create_test_event("UTC");

        assert!(simulate_hourly_job(&event, event.ends_at + TimeDelta::days(8)).is_empty());
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(4), ..ProptestConfig::default() })]

        #[test]
        fn hourly_job_sends_in_the_ninth_hour_of_days_7_3_and_1(
            zone_name in select(ZONE_NAMES),
            days_before_event in 0..365_i64,
        ) {
            let event = create_test_event(zone_name);
            let zone = &event.time_zone;
            let due_date = zone.to_date(event.starts_at) - TimeDelta::days(days_before_event);

            let days_and_hours: Vec<_> = simulate_hourly_job(&event, zone.get_end_of_day(due_date))
                .into_iter()
                .map(|sent_at| zone.to_wall_clock(sent_at))
                .map(|sent_at| ((due_date - sent_at.date()).num_days(), sent_at.hour()))
                .collect();

            prop_assert_eq!(days_and_hours, [(7, 9), (3, 9), (1, 9)]);
        }

        #[test]
        fn only_an_approved_coi_expires_and_only_by_the_event_day_or_today(
            zone_name in select(ZONE_NAMES),
            stored_status in select(&[Missing, Submitted, Approved, Rejected][..]),
            expiry_offset_days in -5..5_i64,
            now_offset_min in -10_000..10_000_i64,
        ) {
            let event = create_test_event(zone_name);
            let event_date = event.time_zone.to_date(event.ends_at);
            let expires_on = event_date + TimeDelta::days(expiry_offset_days);
            let now = event.ends_at + TimeDelta::minutes(now_offset_min);

            let has_lapsed = expires_on <= event_date.max(event.time_zone.to_date(now));
            let expected = if stored_status == Approved && has_lapsed { Expired } else { stored_status };
            prop_assert_eq!(compute_status(stored_status, Some(expires_on), &event, now), expected);
        }
    }
}
