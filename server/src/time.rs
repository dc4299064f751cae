//! Clock access and time zone arithmetic.
//!
//! Instants are chrono values because SQLx stores those. Zone rules come from jiff's bundled
//! database, which is newer than chrono-tz's and independent of the host's.

use chrono::{
    DateTime, Datelike, NaiveDate, NaiveDateTime, NaiveTime, SubsecRound, TimeDelta, Timelike, Utc,
};
use serde::{Deserialize, Serialize};
use sqlx::error::BoxDynError;
use sqlx::mysql::{MySql, MySqlValueRef};
use utoipa::ToSchema;

const END_OF_DAY: NaiveTime = NaiveTime::from_hms_opt(23, 59, 59).unwrap();
const RANGE_INVARIANT: &str = "validated years are within jiff's range";

/// Returns the current time at the precision of a JavaScript `Date`.
pub fn get_current_time() -> DateTime<Utc> {
    Utc::now().trunc_subsecs(3)
}

/// An IANA time zone name.
#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, example = "America/Los_Angeles")]
pub struct TimeZone(jiff::tz::TimeZone);

impl TimeZone {
    pub fn as_str(&self) -> &str {
        self.0.iana_name().expect("the constructor requires an IANA name")
    }

    pub fn to_wall_clock(&self, instant: DateTime<Utc>) -> NaiveDateTime {
        let timestamp = jiff::Timestamp::from_second(instant.timestamp()).expect(RANGE_INVARIANT);
        let offset = TimeDelta::seconds(self.0.to_offset(timestamp).seconds().into());
        instant.naive_utc() + offset
    }

    pub fn to_date(&self, instant: DateTime<Utc>) -> NaiveDate {
        self.to_wall_clock(instant).date()
    }

    /// A time that daylight saving skips moves forward; a repeated time takes its first occurrence.
    pub fn to_instant(&self, wall_clock: NaiveDateTime) -> DateTime<Utc> {
        let civil_time = jiff::civil::datetime(
            wall_clock.year() as i16,
            wall_clock.month() as i8,
            wall_clock.day() as i8,
            wall_clock.hour() as i8,
            wall_clock.minute() as i8,
            wall_clock.second() as i8,
            wall_clock.nanosecond() as i32,
        );
        let timestamp = self.0.to_timestamp(civil_time).expect(RANGE_INVARIANT);
        DateTime::UNIX_EPOCH + TimeDelta::milliseconds(timestamp.as_millisecond())
    }

    pub fn get_start_of_day(&self, date: NaiveDate) -> DateTime<Utc> {
        self.to_instant(date.and_time(NaiveTime::MIN))
    }

    pub fn get_end_of_day(&self, date: NaiveDate) -> DateTime<Utc> {
        self.to_instant(date.and_time(END_OF_DAY))
    }

    pub fn format_date(&self, instant: DateTime<Utc>) -> String {
        format_date(self.to_date(instant))
    }

    pub fn format_time(&self, instant: DateTime<Utc>) -> String {
        format_time(self.to_wall_clock(instant).time())
    }

    pub fn format_date_time(&self, instant: DateTime<Utc>) -> String {
        format!("{}, {}", self.format_time(instant), self.format_date(instant))
    }

    /// Formats the start and, unless `duration_min` is 0, the end.
    pub fn format_period(&self, starts_at: DateTime<Utc>, duration_min: i32) -> String {
        let start = self.format_time(starts_at);
        match duration_min {
            0 => start,
            _ => format!(
                "{start} – {}",
                self.format_time(starts_at + TimeDelta::minutes(duration_min.into()))
            ),
        }
    }
}

pub fn format_date(date: NaiveDate) -> String {
    date.format("%a, %b %-d, %Y").to_string()
}

pub fn format_time(time: NaiveTime) -> String {
    time.format("%-I:%M %p").to_string()
}

impl PartialEq for TimeZone {
    fn eq(&self, other: &Self) -> bool {
        self.as_str() == other.as_str()
    }
}

impl std::str::FromStr for TimeZone {
    type Err = String;

    fn from_str(name: &str) -> Result<Self, String> {
        match jiff::tz::TimeZone::get(name) {
            Ok(zone) if zone.iana_name().is_some() => Ok(Self(zone)),
            _ => Err(format!("expected an IANA time zone name, got {name:.64}")),
        }
    }
}

impl TryFrom<String> for TimeZone {
    type Error = String;

    fn try_from(name: String) -> Result<Self, String> {
        name.parse()
    }
}

impl From<TimeZone> for String {
    fn from(zone: TimeZone) -> Self {
        zone.as_str().to_owned()
    }
}

impl<'row> sqlx::Decode<'row, MySql> for TimeZone {
    fn decode(value: MySqlValueRef<'row>) -> Result<Self, BoxDynError> {
        Ok(<&str as sqlx::Decode<MySql>>::decode(value)?.parse()?)
    }
}

/// Moves instants to another date and zone while keeping their wall-clock times.
#[derive(Debug)]
pub struct ScheduleOffset {
    pub source_zone: TimeZone,
    pub target_zone: TimeZone,
    pub day_count: i64,
}

impl ScheduleOffset {
    pub fn apply(&self, instant: DateTime<Utc>) -> DateTime<Utc> {
        let wall_clock = self.source_zone.to_wall_clock(instant);
        self.target_zone.to_instant(wall_clock + TimeDelta::days(self.day_count))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn convert_to_utc(zone_name: &str, wall_clock: &str) -> String {
        let zone: TimeZone = zone_name.parse().unwrap();
        format!("{:?}", zone.to_instant(wall_clock.parse().unwrap()))
    }

    #[test]
    fn skipped_wall_clock_time_moves_forward() {
        assert_eq!(
            convert_to_utc("America/New_York", "2027-03-14T02:30:00"),
            "2027-03-14T07:30:00Z"
        );
    }

    #[test]
    fn repeated_wall_clock_time_takes_first_occurrence() {
        assert_eq!(
            convert_to_utc("America/New_York", "2027-11-07T01:30:00"),
            "2027-11-07T05:30:00Z"
        );
    }

    #[test]
    fn vancouver_keeps_daylight_time_in_january_2027() {
        assert_eq!(
            convert_to_utc("America/Vancouver", "2027-01-15T12:00:00"),
            "2027-01-15T19:00:00Z"
        );
    }

    #[test]
    fn names_outside_the_iana_database_are_invalid() {
        for name in ["", "Mars/Olympus", "+02:00", "Etc/Unknown"] {
            assert!(name.parse::<TimeZone>().is_err(), "{name}");
        }
    }
}
