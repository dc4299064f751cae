use std::sync::LazyLock;

use regex::Regex;

static DURATION_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(
        r"(?ix)^ ~?\s*
          (?: (?<hours>[0-9]*\.?[0-9]+) \s* (?: : | h | hrs? | hours? ) \.? )? \s*
          (?: (?<minutes>[0-9]+) (?: :00 | \.0+ )? \s* (?: ' | m | mins? | minutes? )? \.? )? $",
    )
    .unwrap()
});

/// The unit of a number that names none, taken from the column's header.
#[derive(Clone, Copy, PartialEq)]
pub enum DurationUnit {
    Minutes,
    Hours,
}

/// Returns the duration in minutes.
pub fn parse_duration_cell(text: &str, default_unit: DurationUnit) -> Option<i64> {
    let mut text = text.replace(',', ".");
    if default_unit == DurationUnit::Hours && text.parse::<f64>().is_ok() {
        text.push('h');
    }

    let captures = DURATION_PATTERN.captures(&text)?;
    let parse_group = |name| captures.name(name)?.as_str().parse::<f64>().ok();
    match (parse_group("hours"), parse_group("minutes")) {
        (None, None) => None,
        (hours, minutes) => {
            Some((hours.unwrap_or(0.0) * 60.0 + minutes.unwrap_or(0.0)).round() as i64)
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn spellings_parse_to_minutes() {
        for (text, expected) in [
            ("60", 60),
            ("60.0", 60),
            ("0", 0),
            ("1h", 60),
            ("1:30", 90),
            ("01:30:00", 90),
            ("45 min", 45),
            ("45m", 45),
            ("1 hr 15 mins", 75),
            ("1h30", 90),
            ("1.5 hours", 90),
            ("1,5 h", 90),
        ] {
            assert_eq!(parse_duration_cell(text, DurationUnit::Minutes), Some(expected), "{text}");
        }
    }

    #[test]
    fn number_under_an_hours_header_is_hours() {
        assert_eq!(parse_duration_cell("1.5", DurationUnit::Hours), Some(90));
    }

    #[test]
    fn unclear_durations_do_not_parse() {
        for text in ["1.5", "-5", "all day", "30-45", "5:30:15"] {
            assert_eq!(parse_duration_cell(text, DurationUnit::Minutes), None, "{text}");
        }
    }
}
