//! The string encoding of a vendor's answer.

use chrono::NaiveTime;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::time::format_time;

const MAX_NUMBER: u32 = 9999;

/// `number`: `"4"`. `boolean`: `"true"` or `"false"`. `timeRange`: `"13:00-14:30"` in the event's
/// zone, where an end before the start means the next day.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(rename_all = "snake_case")]
pub enum AnswerType {
    Number,
    Boolean,
    Text,
    TimeRange,
}

impl AnswerType {
    /// Returns the canonical encoding of `value`, or a description of the expected one.
    pub fn normalize_value(self, value: &str) -> Result<String, String> {
        match self {
            Self::Text => Ok(value.to_owned()),
            Self::Number => match value.parse::<u32>() {
                Ok(number @ ..=MAX_NUMBER) => Ok(number.to_string()),
                _ => Err(format!("expected an integer from 0 to {MAX_NUMBER}")),
            },
            Self::Boolean => match value {
                "true" | "false" => Ok(value.to_owned()),
                _ => Err("expected true or false".to_owned()),
            },
            Self::TimeRange => match parse_time_range(value) {
                Some((start, end)) => Ok(format!("{}-{}", start.format("%R"), end.format("%R"))),
                None => Err("expected two different times as HH:MM-HH:MM".to_owned()),
            },
        }
    }

    /// Converts a normalized `value` to user-facing text.
    pub fn format_value(self, value: &str) -> String {
        match (self, parse_time_range(value)) {
            (Self::Boolean, _) if value == "true" => "Yes".to_owned(),
            (Self::Boolean, _) => "No".to_owned(),
            (Self::TimeRange, Some((start, end))) => {
                format!("{} – {}", format_time(start), format_time(end))
            }
            _ => value.to_owned(),
        }
    }

    /// Returns whether a normalized `value` means "none" or "no".
    pub fn is_negative_value(self, value: &str) -> bool {
        matches!((self, value), (Self::Number, "0") | (Self::Boolean, "false"))
    }
}

fn parse_time_range(value: &str) -> Option<(NaiveTime, NaiveTime)> {
    let parse_time = |text: &str| NaiveTime::parse_from_str(text.trim(), "%R").ok();
    let (start, end) = value.split_once('-')?;
    parse_time(start).zip(parse_time(end)).filter(|(start, end)| start != end)
}

#[cfg(test)]
mod tests {
    use super::AnswerType::*;

    #[test]
    fn valid_values_are_normalized() {
        for (answer_type, value, expected) in [
            (Number, "04", "4"),
            (Number, "0", "0"),
            (Boolean, "false", "false"),
            (TimeRange, "9:00 - 10:30", "09:00-10:30"),
            (TimeRange, "23:00-01:00", "23:00-01:00"),
        ] {
            assert_eq!(answer_type.normalize_value(value).as_deref(), Ok(expected));
        }
    }

    #[test]
    fn values_of_another_type_are_invalid() {
        for (answer_type, value) in [
            (Number, "-1"),
            (Number, "2.5"),
            (Number, "10000"),
            (Boolean, "maybe"),
            (TimeRange, "10:00"),
            (TimeRange, "10:00-10:00"),
            (TimeRange, "25:00-26:00"),
        ] {
            assert!(answer_type.normalize_value(value).is_err(), "{answer_type:?} {value}");
        }
    }
}
