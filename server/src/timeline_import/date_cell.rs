//! Parses the spellings of a date or a weekday, relative to an event.

use chrono::{Datelike, Month, NaiveDate, TimeDelta, Weekday};
use itertools::Itertools;

use crate::events::Event;
use crate::input::SUPPORTED_YEARS;
use crate::text::split_words;

const EXCEL_EPOCH: NaiveDate = NaiveDate::from_ymd_opt(1899, 12, 30).unwrap();
const ORDINAL_SUFFIXES: [&str; 4] = ["st", "nd", "rd", "th"];

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct ParsedDate {
    pub date: NaiveDate,
    /// Whether the text has several readings, of which the one nearest to the event was taken.
    pub is_assumed: bool,
    /// Whether the text names a program day (`Saturday`, `Day 2`), which continues past midnight.
    pub is_program_day: bool,
}

pub fn parse_date_cell(text: &str, event: &Event) -> Option<ParsedDate> {
    // Excel and databases append a time of day to a date.
    let text = match text.split_once(':') {
        Some((before_colon, minutes)) if !minutes.is_empty() => {
            before_colon.rsplit_once([' ', 'T'])?.0
        }
        _ => text,
    };

    let words = split_words(text);
    let mut weekday = None;
    let mut month = None;
    let mut numbers = Vec::new();
    for word in &words {
        let digits =
            ORDINAL_SUFFIXES.iter().find_map(|suffix| word.strip_suffix(suffix)).unwrap_or(word);
        if let Ok(number) = digits.parse::<u32>() {
            numbers.push(number);
        } else if let Ok(parsed_month) = shorten_abbreviation(word).parse::<Month>() {
            month = Some(parsed_month.number_from_month());
        } else if let Ok(parsed_weekday) = shorten_abbreviation(word).parse::<Weekday>() {
            weekday = Some(parsed_weekday);
        } else if !["day", "of", "the", "at"].contains(&word.as_str()) {
            return None;
        }
    }

    let first_day = event.time_zone.to_date(event.starts_at);
    let readings = match (month, numbers.as_slice()) {
        (None, []) => return find_weekday(weekday?, event),
        (None, &[day_number @ 0..=31]) if words[0] == "day" => {
            let date = first_day + TimeDelta::days(i64::from(day_number) - 1);
            return Some(ParsedDate { date, is_assumed: false, is_program_day: true });
        }
        (None, &[serial @ 36_526..=99_999]) => {
            vec![Some(EXCEL_EPOCH + TimeDelta::days(serial.into()))]
        }
        (None, &[digits @ 20_000_101..=21_991_231]) => {
            vec![create_date(digits / 10_000, digits / 100 % 100, digits % 100)]
        }
        (Some(month), &[day]) => vec![create_nearest_date(month, day, first_day)],
        (Some(month), &([year @ 100..=9999, day] | [day, year])) => {
            vec![create_date(year, month, day)]
        }
        (None, &[year @ 100..=9999, month, day]) => vec![create_date(year, month, day)],
        (None, &[first, second, year]) => {
            vec![create_date(year, first, second), create_date(year, second, first)]
        }
        (None, &[first, second]) => vec![
            create_nearest_date(first, second, first_day),
            create_nearest_date(second, first, first_day),
        ],
        _ => return None,
    };

    let dates = readings.into_iter().flatten().dedup().collect_vec();
    Some(ParsedDate {
        is_assumed: dates.len() > 1,
        date: find_nearest_date(dates, first_day)?,
        is_program_day: false,
    })
}

/// chrono knows only three-letter abbreviations.
fn shorten_abbreviation(word: &str) -> &str {
    match word {
        "sept" | "tues" | "weds" | "thur" | "thurs" => &word[..3],
        _ => word,
    }
}

fn create_date(year: u32, month: u32, day: u32) -> Option<NaiveDate> {
    let year = i32::try_from(if year < 100 { year + 2000 } else { year }).ok()?;
    NaiveDate::from_ymd_opt(year, month, day).filter(|_| SUPPORTED_YEARS.contains(&year))
}

/// Chooses the year, since an event near New Year can have moments in two years.
fn create_nearest_date(month: u32, day: u32, target: NaiveDate) -> Option<NaiveDate> {
    let years = target.year() - 1..=target.year() + 1;
    find_nearest_date(years.filter_map(|year| NaiveDate::from_ymd_opt(year, month, day)), target)
}

fn find_nearest_date(
    dates: impl IntoIterator<Item = NaiveDate>,
    target: NaiveDate,
) -> Option<NaiveDate> {
    dates.into_iter().min_by_key(|date| (*date - target).abs())
}

/// Returns the event day with `weekday`, or else the nearest such day before or after the event.
fn find_weekday(weekday: Weekday, event: &Event) -> Option<ParsedDate> {
    let first_day = event.time_zone.to_date(event.starts_at);
    let last_day = event.time_zone.to_date(event.ends_at);
    let date = (-6..=6)
        .map(|day_offset| first_day + TimeDelta::days(day_offset))
        .filter(|date| date.weekday() == weekday)
        .min_by_key(|date| (first_day - *date).max(*date - last_day))?;
    Some(ParsedDate {
        date,
        is_assumed: !(first_day..=last_day).contains(&date),
        is_program_day: true,
    })
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::events::create_test_event;

    fn parse_near_june_12(text: &str) -> Option<ParsedDate> {
        parse_date_cell(text, &create_test_event("UTC"))
    }

    #[test]
    fn unambiguous_spellings_parse_without_assumption() {
        for text in [
            "2027-06-13",
            "2027/06/13",
            "20270613",
            "2027-06-13 00:00",
            "2027-06-13T00:00:00",
            "6/13/2027",
            "13.06.27",
            "6/13",
            "June 13",
            "Sunday, June 13th, 2027",
            "13-Jun-27",
            "46551",
            "Day 2",
        ] {
            let parsed =
                parse_near_june_12(text).map(|parsed| (parsed.date.to_string(), parsed.is_assumed));

            assert_eq!(parsed, Some(("2027-06-13".to_owned(), false)), "{text}");
        }
    }

    #[test]
    fn ambiguous_spellings_assume_the_date_near_the_event() {
        for text in ["06/11", "11/06", "11/06/2027", "Friday"] {
            let parsed =
                parse_near_june_12(text).map(|parsed| (parsed.date.to_string(), parsed.is_assumed));

            assert_eq!(parsed, Some(("2027-06-11".to_owned(), true)), "{text}");
        }
    }

    #[test]
    fn other_text_does_not_parse() {
        for text in ["", "Sunday brunch", "31/31", "February 30", "12"] {
            assert_eq!(parse_near_june_12(text), None, "{text}");
        }
    }
}
