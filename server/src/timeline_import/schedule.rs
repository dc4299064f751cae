//! Resolves the times of consecutive rows to instants, recording each assumption.

use chrono::{DateTime, NaiveDate, NaiveDateTime, NaiveTime, TimeDelta, Timelike, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use super::date_cell::ParsedDate;
use super::time_cell::{ClockTime, Notation, TimeCell};
use crate::events::Event;

const HALF_DAY: TimeDelta = TimeDelta::hours(12);
/// A row can start this much before the previous one without being read as 12 hours later.
const MAX_BACKWARD_STEP: TimeDelta = TimeDelta::hours(1);
/// A zero-padded time is read as afternoon only if that follows the previous row this closely.
const MAX_ZERO_PADDED_GAP: TimeDelta = TimeDelta::hours(4);
/// A time before this hour, after an afternoon row, belongs to the next day.
const NIGHT_END_HOUR: u32 = 6;
/// The first row of a day is not read as a morning time before this hour.
const EARLIEST_MORNING_HOUR: u32 = 5;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Assumption {
    /// A time without AM or PM is read as PM.
    Afternoon,
    /// A time after midnight is read as the next day.
    NextDay,
    /// An ambiguous date or a weekday is read as the date nearest to the event.
    NearestDate,
    /// A time much earlier than the previous row is read as the same day.
    SameDay,
}

pub struct ResolvedTime {
    pub starts_at: DateTime<Utc>,
    pub ends_at: Option<DateTime<Utc>>,
    pub assumptions: Vec<Assumption>,
}

pub struct ScheduleResolver<'a> {
    event: &'a Event,
    /// Whether the sheet has 24-hour times, so that `9:00` is as reliable as `09:00`.
    uses_24_hour_clock: bool,
    current_date: NaiveDate,
    previous_start: Option<NaiveDateTime>,
}

impl<'a> ScheduleResolver<'a> {
    pub fn new(event: &'a Event, uses_24_hour_clock: bool) -> Self {
        Self {
            event,
            uses_24_hour_clock,
            current_date: event.time_zone.to_date(event.starts_at),
            previous_start: None,
        }
    }

    /// Sets the date of the following rows.
    pub fn set_date(&mut self, date: NaiveDate) {
        if date != self.current_date {
            self.current_date = date;
            self.previous_start = None;
        }
    }

    pub fn resolve_row(
        &mut self,
        row_date: Option<ParsedDate>,
        start: TimeCell,
        end: Option<TimeCell>,
    ) -> ResolvedTime {
        let zone = &self.event.time_zone;
        let mut assumptions = Vec::new();
        let (starts_at, end) = match start {
            TimeCell::Instant(instant) => {
                self.set_date(zone.to_date(instant));
                (instant, end)
            }
            TimeCell::WallClock { date, clock, range_end } => {
                let end = range_end
                    .map(|clock| TimeCell::WallClock { date: None, clock, range_end: None })
                    .or(end);
                (
                    zone.to_instant(self.resolve_start(
                        date.or(row_date),
                        clock,
                        end,
                        &mut assumptions,
                    )),
                    end,
                )
            }
        };

        let start = zone.to_wall_clock(starts_at);
        self.previous_start = Some(start);
        ResolvedTime {
            starts_at,
            ends_at: end.map(|end| self.resolve_end(start, end)),
            assumptions,
        }
    }

    fn resolve_start(
        &mut self,
        date: Option<ParsedDate>,
        clock: ClockTime,
        end: Option<TimeCell>,
        assumptions: &mut Vec<Assumption>,
    ) -> NaiveDateTime {
        if let Some(date) = date {
            self.set_date(date.date);
            assumptions.extend(date.is_assumed.then_some(Assumption::NearestDate));
        }

        let time = match end {
            _ if clock.is_exact() => clock.time,
            // In `1-1:30pm`, the end's meridiem applies to the start.
            Some(TimeCell::WallClock { clock: end_clock, .. })
                if end_clock.notation == Notation::Meridiem =>
            {
                end_clock.time - compute_forward_distance(clock.time, end_clock.time, HALF_DAY)
            }
            _ => {
                let time = self.choose_half_of_day(clock);
                assumptions.extend((time > clock.time).then_some(Assumption::Afternoon));
                time
            }
        };

        let start = self.current_date.and_time(time);
        let has_calendar_date = date.is_some_and(|date| !date.is_program_day);
        if has_calendar_date {
            return start;
        }
        if self.is_after_midnight(time) {
            assumptions.push(Assumption::NextDay);
            return start + TimeDelta::days(1);
        }
        if date.is_none()
            && self.previous_start.is_some_and(|previous| start < previous - MAX_BACKWARD_STEP)
        {
            assumptions.push(Assumption::SameDay);
        }
        start
    }

    /// Chooses between the written time and the time 12 hours later.
    fn choose_half_of_day(&self, clock: ClockTime) -> NaiveTime {
        let other_time = clock.time + HALF_DAY;
        let is_probably_as_written =
            self.uses_24_hour_clock || clock.notation == Notation::ZeroPadded;

        let prefers_other_time = match self.previous_start.map(|previous| previous.time()) {
            _ if self.uses_24_hour_clock && clock.notation == Notation::ZeroPadded => false,
            Some(previous) if is_probably_as_written => {
                clock.time.hour() < 10
                    && (TimeDelta::zero()..=MAX_ZERO_PADDED_GAP).contains(&(other_time - previous))
            }
            Some(previous) => {
                compute_forward_distance(previous - MAX_BACKWARD_STEP, clock.time, HALF_DAY * 2)
                    >= HALF_DAY
            }
            None if is_probably_as_written || clock.time.hour() == 12 => false,
            None => {
                let event_start = self.event.time_zone.to_wall_clock(self.event.starts_at).time();
                clock.time.hour() < EARLIEST_MORNING_HOUR
                    || other_time - event_start <= TimeDelta::hours(1)
            }
        };
        if prefers_other_time { other_time } else { clock.time }
    }

    fn is_after_midnight(&self, time: NaiveTime) -> bool {
        match self.previous_start {
            Some(previous) if previous.date() > self.current_date => time.hour() < 12,
            Some(previous) => previous.hour() >= 12 && time.hour() < NIGHT_END_HOUR,
            None => false,
        }
    }

    /// An end without a date is the first such time at or after `start`.
    fn resolve_end(&self, start: NaiveDateTime, end: TimeCell) -> DateTime<Utc> {
        let zone = &self.event.time_zone;
        match end {
            TimeCell::Instant(instant) => instant,
            TimeCell::WallClock { date: Some(date), clock, .. } => {
                zone.to_instant(date.date.and_time(clock.time))
            }
            TimeCell::WallClock { clock, .. } => {
                let period = if clock.is_exact() || self.uses_24_hour_clock {
                    HALF_DAY * 2
                } else {
                    HALF_DAY
                };
                zone.to_instant(start + compute_forward_distance(start.time(), clock.time, period))
            }
        }
    }
}

/// Returns the time from `from` to `to` on a clock that repeats after `period`.
fn compute_forward_distance(from: NaiveTime, to: NaiveTime, period: TimeDelta) -> TimeDelta {
    TimeDelta::seconds((to - from).num_seconds().rem_euclid(period.num_seconds()))
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::super::date_cell::parse_date_cell;
    use super::super::time_cell::{format_start_cell, parse_time_cell};
    use super::*;
    use crate::events::create_test_event;

    /// Resolves `cells` as consecutive rows and describes the last as `day start-end assumptions`.
    fn describe_last_row(cells: &[&str]) -> String {
        let event = create_test_event("America/Los_Angeles");
        let mut resolver = ScheduleResolver::new(&event, false);
        let mut rows: Vec<_> = cells
            .iter()
            .map(|cell| resolver.resolve_row(None, parse_time_cell(cell, &event).unwrap(), None))
            .collect();

        let ResolvedTime { starts_at, ends_at, assumptions } = rows.pop().unwrap();
        let format_instant =
            |instant, pattern| event.time_zone.to_wall_clock(instant).format(pattern).to_string();
        let end = ends_at.map(|ends_at| format_instant(ends_at, "-%R")).unwrap_or_default();
        format!("{}{end} {assumptions:?}", format_instant(starts_at, "%d %R"))
    }

    #[test]
    fn ranges_resolve_to_start_and_end() {
        for (cell, expected) in [
            ("08:00 – 08:30", "12 08:00-08:30 []"),
            ("1-1:30pm", "12 13:00-13:30 []"),
            ("11-1pm", "12 11:00-13:00 []"),
            ("9am to 5", "12 09:00-17:00 []"),
            ("11:30 PM - 12:30 AM", "12 23:30-00:30 []"),
        ] {
            assert_eq!(describe_last_row(&[cell]), expected);
        }
    }

    #[test]
    fn cells_with_a_date_resolve_to_that_date() {
        for cell in [
            "2027-06-11T23:30:00Z",
            "2027-06-11T23:30Z",
            "2027-06-11T16:30:00-07:00",
            "2027-06-11T16:30:00",
            "2027-06-11 16:30",
            "June 11, 2027 4:30 PM",
            "46549.6875",
        ] {
            assert_eq!(describe_last_row(&[cell]), "11 16:30 []", "{cell}");
        }
    }

    #[test]
    fn time_after_noon_row_is_afternoon() {
        assert_eq!(describe_last_row(&["12:45", "1:30"]), "12 13:30 [Afternoon]");
    }

    #[test]
    fn zero_padded_time_soon_after_noon_row_is_afternoon() {
        assert_eq!(describe_last_row(&["12:45", "01:30"]), "12 13:30 [Afternoon]");
    }

    #[test]
    fn slightly_earlier_row_stays_in_the_same_half_of_the_day() {
        assert_eq!(describe_last_row(&["11:00", "10:30"]), "12 10:30 []");
    }

    #[test]
    fn first_row_near_the_event_start_is_afternoon() {
        assert_eq!(describe_last_row(&["5:00"]), "12 17:00 [Afternoon]");
    }

    #[test]
    fn time_after_midnight_is_the_next_day() {
        assert_eq!(describe_last_row(&["11 PM", "12:30 AM"]), "13 00:30 [NextDay]");
    }

    #[test]
    fn unsorted_morning_row_stays_on_the_same_day() {
        assert_eq!(describe_last_row(&["6 PM", "9 AM"]), "12 09:00 [SameDay]");
    }

    proptest! {
        #![proptest_config(ProptestConfig { cases: 5000, rng_seed: RngSeed::Fixed(10), ..ProptestConfig::default() })]

        #[test]
        fn parser_never_panics(
            text in r"\PC{0,20}|([0-9]{1,10}|[-:./ TZ+–]|[ap]m|noon|june|day|fri){0,9}",
        ) {
            let event = create_test_event("America/Los_Angeles");
            if let Some(cell) = parse_time_cell(&text, &event) {
                let date = parse_date_cell(&text, &event);
                let row = ScheduleResolver::new(&event, false).resolve_row(date, cell, Some(cell));

                prop_assert!(row.ends_at.is_some());
            }
        }

        #[test]
        fn exported_starts_resolve_to_the_same_instants(
            // Three days around the end of daylight saving time, in any order.
            minute_offsets in prop::collection::vec(0..4320_i64, 1..8),
        ) {
            let event = create_test_event("America/Los_Angeles");
            let zone = &event.time_zone;
            let first_instant: DateTime<Utc> = "2027-11-06T00:00:00Z".parse().unwrap();
            let mut resolver = ScheduleResolver::new(&event, false);

            for minute_offset in minute_offsets {
                let starts_at = first_instant + TimeDelta::minutes(minute_offset);
                let date = parse_date_cell(&zone.to_date(starts_at).to_string(), &event);
                let cell = parse_time_cell(&format_start_cell(starts_at, zone), &event).unwrap();

                prop_assert_eq!(resolver.resolve_row(date, cell, None).starts_at, starts_at);
            }
        }
    }
}
