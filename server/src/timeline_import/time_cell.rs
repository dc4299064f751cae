//! Parses the spellings of a time or a time range in one cell.

use std::sync::LazyLock;

use chrono::{DateTime, NaiveTime, SecondsFormat, TimeDelta, Timelike, Utc};
use regex::Regex;

use super::date_cell::{ParsedDate, parse_date_cell};
use crate::events::Event;
use crate::time::TimeZone;

/// Bounds the number of date and time splits that are tried.
const MAX_CELL_BYTES: usize = 80;
const MINUTES_PER_DAY: f64 = 1440.0;

static CLOCK_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?ix)^ ~?\s* (?<hour>[0-9]{1,2})
          (?: [:.h]? (?<minute>[0-9]{2}) (?: :[0-9]{2} (?:\.[0-9]+)? )? )?
          \s* (?: (?<meridiem>[ap]) \.?\s?m?\.? | h | hrs | uhr )? $",
    )
    .unwrap()
});
static SERIAL_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    // Two decimals are a clock time (0.30), except for quarters of a day.
    Regex::new(r"^(?<day>0|[0-9]{5})[.,](?<fraction>[0-9]|25|50|75|[0-9]{3,})$").unwrap()
});
static RANGE_SEPARATOR_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"(?i)\s*[\p{Pd}−]+\s*|\s+(?:to|until|till)\s+").unwrap());

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Notation {
    /// `4:30 PM` or `noon`.
    Meridiem,
    /// `16:30` or `0:30`.
    TwentyFourHour,
    /// `04:30`: probably morning, but Excel also shows a typed `4:30` this way.
    ZeroPadded,
    /// `4:30`: morning or afternoon.
    Ambiguous,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct ClockTime {
    /// The time as written.
    pub time: NaiveTime,
    pub notation: Notation,
}

impl ClockTime {
    pub fn is_exact(self) -> bool {
        matches!(self.notation, Notation::Meridiem | Notation::TwentyFourHour)
    }
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum TimeCell {
    /// A timestamp with a UTC offset.
    Instant(DateTime<Utc>),
    WallClock {
        date: Option<ParsedDate>,
        clock: ClockTime,
        range_end: Option<ClockTime>,
    },
}

/// Formats a start as `4:30 PM`, or as a timestamp if that would not identify the instant.
pub fn format_start_cell(starts_at: DateTime<Utc>, zone: &TimeZone) -> String {
    let wall_clock = zone.to_wall_clock(starts_at);
    if (wall_clock.second(), wall_clock.nanosecond()) == (0, 0)
        && zone.to_instant(wall_clock) == starts_at
    {
        return zone.format_time(starts_at);
    }
    starts_at.to_rfc3339_opts(SecondsFormat::AutoSi, true)
}

/// Parses a timestamp, or a time or time range with an optional date before it.
pub fn parse_time_cell(text: &str, event: &Event) -> Option<TimeCell> {
    if text.len() > MAX_CELL_BYTES {
        return None;
    }
    if let Some((clock, range_end)) = parse_time_range(text) {
        return Some(TimeCell::WallClock { date: None, clock, range_end });
    }
    if let Ok(instant) = DateTime::parse_from_rfc3339(text)
        .or_else(|_| DateTime::parse_from_str(text, "%C%y-%m-%dT%R%#z"))
    {
        return Some(TimeCell::Instant(
            crate::input::Instant::try_from(instant.to_utc()).ok()?.into(),
        ));
    }
    if let Some(captures) = SERIAL_PATTERN.captures(text) {
        let date = parse_date_cell(&captures["day"], event)?;
        return Some(TimeCell::WallClock {
            date: Some(date),
            clock: parse_day_fraction(&captures["fraction"])?,
            range_end: None,
        });
    }

    text.match_indices(|character: char| character.is_whitespace() || character == 'T').find_map(
        |(index, separator)| {
            let (clock, range_end) = parse_time_range(text[index + separator.len()..].trim())?;
            let date = parse_date_cell(&text[..index], event)?;
            // In "June 12, 2027", the year is not the time 20:27.
            let is_year = text[index..].trim().parse::<u32>().is_ok();
            (!is_year).then_some(TimeCell::WallClock { date: Some(date), clock, range_end })
        },
    )
}

pub fn parse_time_range(text: &str) -> Option<(ClockTime, Option<ClockTime>)> {
    let mut parts = RANGE_SEPARATOR_PATTERN.splitn(text, 2);
    let start = parse_clock_time(parts.next()?)?;
    match parts.next() {
        None => Some((start, None)),
        Some(end) => Some((start, Some(parse_clock_time(end)?))),
    }
}

fn parse_clock_time(text: &str) -> Option<ClockTime> {
    let lowercase_text = text.to_lowercase();
    match lowercase_text.trim_start_matches("12").trim_start_matches(":00").trim() {
        "noon" | "midday" => return parse_clock_time("12pm"),
        "midnight" => return parse_clock_time("12am"),
        _ => {}
    }
    if let Some(captures) = SERIAL_PATTERN.captures(text).filter(|captures| &captures["day"] == "0")
    {
        return parse_day_fraction(&captures["fraction"]);
    }

    let captures = CLOCK_PATTERN.captures(&lowercase_text)?;
    let hour: u32 = captures["hour"].parse().ok()?;
    let minute = captures.name("minute").map_or("0", |minute| minute.as_str()).parse().ok()?;
    let (hour, notation) = match (captures.name("meridiem").map(|meridiem| meridiem.as_str()), hour)
    {
        (Some("a"), 0..=12) => (hour % 12, Notation::Meridiem),
        (Some("p"), 1..=23) => (hour % 12 + 12, Notation::Meridiem),
        (None, 0 | 13..=24) => (hour % 24, Notation::TwentyFourHour),
        (None, 1..=9) if captures["hour"].starts_with('0') => (hour, Notation::ZeroPadded),
        (None, 1..=12) => (hour, Notation::Ambiguous),
        _ => return None,
    };
    Some(ClockTime { time: NaiveTime::from_hms_opt(hour, minute, 0)?, notation })
}

/// Parses the decimals of an unformatted Excel time, which is a fraction of a day.
fn parse_day_fraction(decimals: &str) -> Option<ClockTime> {
    let fraction: f64 = format!("0.{decimals}").parse().ok()?;
    let time = NaiveTime::MIN + TimeDelta::minutes((fraction * MINUTES_PER_DAY).round() as i64);
    Some(ClockTime { time, notation: Notation::TwentyFourHour })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn spellings_parse_to_the_written_time() {
        for (text, expected) in [
            ("4:30 PM", "16:30"),
            ("4:30\u{202F}PM", "16:30"),
            ("4.30pm", "16:30"),
            ("4:30 p.m.", "16:30"),
            ("4:30:00 PM", "16:30"),
            ("430p", "16:30"),
            ("4pm", "16:00"),
            ("16:30", "16:30"),
            ("16h30", "16:30"),
            ("1630", "16:30"),
            ("noon", "12:00"),
            ("12 Noon", "12:00"),
            ("midnight", "00:00"),
            ("12:30 AM", "00:30"),
            ("12:30 PM", "12:30"),
            ("0.6875", "16:30"),
            ("0.75", "18:00"),
            ("0.30", "00:30"),
        ] {
            let time = parse_clock_time(text).map(|clock| clock.time.format("%R").to_string());

            assert_eq!(time.as_deref(), Some(expected), "{text}");
        }
    }

    #[test]
    fn impossible_times_do_not_parse() {
        for text in ["", "TBD", "25:00", "4:75 PM", "13:00 AM", "4:3", "after dinner"] {
            assert_eq!(parse_clock_time(text), None, "{text}");
        }
    }
}
