//! Splits a line of pasted text, such as `4:30 PM – Ceremony`, into its time and title.

use std::sync::LazyLock;

use regex::Regex;

use super::time_cell::{parse_time_cell, parse_time_range};
use crate::events::Event;

/// The length of `Saturday, June 12 10:30 a.m. until 11:30 p.m.` with some margin.
const MAX_TIME_BYTES: usize = 56;

static LIST_MARKER_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"^[-–*•·>\s]*(?:[0-9]{1,3}[.)]\s+)?").unwrap());
/// A number that counts something: `2 speakers`, `2-3 speakers`, `4:30 – 10 minute break`.
static COUNT_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"^[0-9\p{Pd}]+$|\s[0-9]+$").unwrap());
/// Without a colon or a meridiem, the end of a title (`Room 2a`, `Version 1.10`) is no time.
static EXPLICIT_TIME_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"(?i):|[ap]\.?m|noon|midnight").unwrap());
static TITLE_NUMBER_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"^[0-9]+\s+\p{Pd}").unwrap());

#[derive(Debug, PartialEq)]
pub struct TimedLine<'a> {
    pub time: &'a str,
    pub title: &'a str,
}

/// Splits `line` after its longest prefix that is a time.
pub fn split_leading_time<'a>(line: &'a str, event: &Event) -> Option<TimedLine<'a>> {
    let line = strip_list_marker(line);
    line[..line.floor_char_boundary(MAX_TIME_BYTES)]
        .rmatch_indices(is_separator)
        .map(|(index, _)| line.split_at(index))
        .filter(|(time, rest)| !starts_with_minutes(rest) && !ends_with_title_word(time, rest))
        .find(|(time, _)| parse_time_cell(time, event).is_some())
        .map(|(time, rest)| TimedLine { time, title: rest.trim_start_matches(is_separator) })
}

/// Splits `line`, such as `Ceremony at 4:30 PM`, before its longest suffix that is a time.
pub fn split_trailing_time(line: &str) -> Option<TimedLine<'_>> {
    let line = strip_list_marker(line);
    let (rest, time) = (line.match_indices(char::is_whitespace))
        .map(|(index, _)| (&line[..index], line[index..].trim_start()))
        .filter(|(_, time)| time.len() <= MAX_TIME_BYTES && !TITLE_NUMBER_PATTERN.is_match(time))
        .find(|(_, time)| {
            EXPLICIT_TIME_PATTERN.is_match(time) && parse_time_range(time).is_some()
        })?;

    let title = [" at", " from", " @"].iter().find_map(|word| rest.strip_suffix(word));
    Some(TimedLine { time, title: title.unwrap_or(rest).trim_end_matches(is_separator) })
}

fn strip_list_marker(line: &str) -> &str {
    line[LIST_MARKER_PATTERN.find(line).map_or(0, |marker| marker.end())..].trim_end()
}

fn is_separator(character: char) -> bool {
    character.is_whitespace() || ['-', '–', '—', ':', ','].contains(&character)
}

fn starts_with_minutes(text: &str) -> bool {
    matches!(text.as_bytes(), [b':', b'0'..=b'9', ..])
}

/// In `4:30-10 minute break` the number is no range end, and in `6:00 A toast` the `A` is no AM.
fn ends_with_title_word(prefix: &str, rest: &str) -> bool {
    COUNT_PATTERN.is_match(prefix)
        || prefix.ends_with(is_separator)
        || [" a", " A"].iter().any(|article| prefix.ends_with(article))
        || [" min ", " minute", "-minute"].iter().any(|unit| rest.starts_with(unit))
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::events::create_test_event;

    #[test]
    fn leading_time_is_split_from_the_title() {
        for (line, time, title) in [
            ("4:30 PM – Ceremony", "4:30 PM", "Ceremony"),
            ("• 5pm: Cocktails, terrace", "5pm", "Cocktails, terrace"),
            ("1. 3:45p Guests arrive", "3:45p", "Guests arrive"),
            ("08:00 – 08:30 Breakfast", "08:00 – 08:30", "Breakfast"),
            ("1-1:30pm - Lunch", "1-1:30pm", "Lunch"),
            ("11:30-12 First look", "11:30-12", "First look"),
            ("~4:30pm,Photos", "~4:30pm", "Photos"),
            ("Fri 6pm Rehearsal", "Fri 6pm", "Rehearsal"),
            ("4:30 – 10 minute break", "4:30", "10 minute break"),
            ("4:30-10 minute break", "4:30", "10 minute break"),
            ("4:30 – 2 speeches", "4:30", "2 speeches"),
            ("6:00 A toast", "6:00", "A toast"),
            ("noon Lunch", "noon", "Lunch"),
        ] {
            let actual = split_leading_time(line, &create_test_event("UTC"));

            assert_eq!(actual, Some(TimedLine { time, title }));
        }
    }

    #[test]
    fn leading_count_is_no_time() {
        for line in ["2 speakers on stage", "2-3 speakers on stage"] {
            assert_eq!(split_leading_time(line, &create_test_event("UTC")), None, "{line}");
        }
    }

    #[test]
    fn trailing_time_is_split_from_the_title() {
        for (line, time, title) in [
            ("Ceremony – 4:30 PM", "4:30 PM", "Ceremony"),
            ("- Cocktails at 5pm", "5pm", "Cocktails"),
            ("Lunch: 1-1:30pm", "1-1:30pm", "Lunch"),
            ("Dinner from 6:00 to 7:30", "6:00 to 7:30", "Dinner"),
            ("Shuttle 2 - 4:30pm", "4:30pm", "Shuttle 2"),
        ] {
            assert_eq!(split_trailing_time(line), Some(TimedLine { time, title }));
        }
    }

    #[test]
    fn trailing_number_is_no_time() {
        for line in ["Room 2a", "Version 1.10", "Table 12"] {
            assert_eq!(split_trailing_time(line), None, "{line}");
        }
    }
}
