//! Request field types. Each validates itself during deserialization and publishes the same
//! limits in the OpenAPI document, from which the app's form limits are generated.

use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub const SUPPORTED_YEARS: RangeInclusive<i32> = 2000..=2199;

macro_rules! define_text_type {
    ($(#[$attribute:meta])* $name:ident, $min_length:tt..=$max_length:tt) => {
        $(#[$attribute])*
        #[derive(Clone, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
        #[serde(try_from = "String")]
        #[schema(min_length = $min_length, max_length = $max_length)]
        #[sqlx(transparent)]
        pub struct $name(String);

        impl TryFrom<String> for $name {
            type Error = String;

            fn try_from(text: String) -> Result<Self, String> {
                let text = text.trim();
                let length = text.chars().count();
                if !($min_length..=$max_length).contains(&length) {
                    let (min, max) = ($min_length, $max_length);
                    return Err(format!("expected {min} to {max} characters, got {length}"));
                }
                Ok(Self(text.to_owned()))
            }
        }

        impl From<$name> for String {
            fn from(text: $name) -> Self {
                text.0
            }
        }
    };
}

macro_rules! define_integer_type {
    ($(#[$attribute:meta])* $name:ident, $minimum:tt..=$maximum:tt) => {
        $(#[$attribute])*
        #[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
        #[serde(try_from = "i32")]
        #[schema(minimum = $minimum, maximum = $maximum)]
        #[sqlx(transparent)]
        pub struct $name(i32);

        impl TryFrom<i32> for $name {
            type Error = String;

            fn try_from(value: i32) -> Result<Self, String> {
                if !($minimum..=$maximum).contains(&value) {
                    return Err(format!("expected {} to {}, got {value}", $minimum, $maximum));
                }
                Ok(Self(value))
            }
        }

        impl From<$name> for i32 {
            fn from(value: $name) -> Self {
                value.0
            }
        }
    };
}

define_text_type! {
    /// A required name or title.
    Title, 1..=120
}
define_text_type! {
    /// A name that may be empty.
    Label, 0..=120
}
define_text_type! {
    /// A street address.
    Address, 0..=300
}
define_text_type! {
    /// A phone number in any notation.
    PhoneNumber, 0..=40
}
define_text_type! {
    /// A note, answer, instruction or reason.
    Note, 0..=2000
}
define_text_type! {
    /// The text of a message.
    MessageText, 0..=4000
}
define_integer_type! {
    /// The duration of a moment in minutes.
    DurationMin, 0..=1440
}
define_integer_type! {
    /// A number of days before an event.
    DayCount, 0..=365
}
define_integer_type! {
    /// An insurance limit in whole currency units.
    CoverageAmount, 0..=1000000000
}

/// Maps an absent or empty text to `None`.
pub fn to_optional_text(text: Option<impl Into<String>>) -> Option<String> {
    text.map(Into::into).filter(|text| !text.is_empty())
}

/// An email address, trimmed and lowercased.
#[derive(Clone, Debug, PartialEq, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(format = Email, max_length = 254)]
pub struct EmailAddress(String);

impl EmailAddress {
    const MAX_LENGTH: usize = 254;

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for EmailAddress {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        let text = text.trim().to_lowercase();
        // RFC 5321 permits quoted local parts and address literals, but header parsers do not.
        let is_valid = text.len() <= Self::MAX_LENGTH
            && !text.contains(['"', '['])
            && !text
                .contains(|character: char| character.is_whitespace() || character.is_control())
            && text.parse::<lettre::Address>().is_ok_and(|address| address.domain().contains('.'));
        if !is_valid {
            return Err(format!("expected an email address of at most {} bytes", Self::MAX_LENGTH));
        }
        Ok(Self(text))
    }
}

/// An RFC 3339 instant in the years 2000 to 2199, truncated to milliseconds.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(try_from = "DateTime<Utc>")]
pub struct Instant(DateTime<Utc>);

impl TryFrom<DateTime<Utc>> for Instant {
    type Error = String;

    fn try_from(instant: DateTime<Utc>) -> Result<Self, String> {
        validate_year(instant.year())?;
        // The conversion also normalizes a leap second, which MySQL rejects.
        let since_epoch = chrono::TimeDelta::milliseconds(instant.timestamp_millis());
        Ok(Self(DateTime::UNIX_EPOCH + since_epoch))
    }
}

impl From<Instant> for DateTime<Utc> {
    fn from(instant: Instant) -> Self {
        instant.0
    }
}

/// An ISO 8601 date in the years 2000 to 2199.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema)]
#[serde(try_from = "NaiveDate")]
pub struct CalendarDate(NaiveDate);

impl TryFrom<NaiveDate> for CalendarDate {
    type Error = String;

    fn try_from(date: NaiveDate) -> Result<Self, String> {
        validate_year(date.year())?;
        Ok(Self(date))
    }
}

impl From<CalendarDate> for NaiveDate {
    fn from(date: CalendarDate) -> Self {
        date.0
    }
}

fn validate_year(year: i32) -> Result<(), String> {
    if !SUPPORTED_YEARS.contains(&year) {
        return Err(format!("expected a year in {SUPPORTED_YEARS:?}, got {year}"));
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn text_is_trimmed() {
        let title = Title::try_from("  Ceremony\n".to_owned()).unwrap();

        assert_eq!(String::from(title), "Ceremony");
    }

    #[test]
    fn text_length_counts_characters_not_bytes() {
        assert!(Title::try_from("é".repeat(120)).is_ok());
        assert!(Title::try_from("é".repeat(121)).is_err());
    }

    #[test]
    fn blank_title_is_invalid() {
        assert!(Title::try_from(" \t".to_owned()).is_err());
    }

    #[test]
    fn email_address_is_trimmed_and_lowercased() {
        let address = EmailAddress::try_from(" Ana@Example.COM ".to_owned()).unwrap();

        assert_eq!(address.as_str(), "ana@example.com");
    }

    #[test]
    fn malformed_email_addresses_are_invalid() {
        for text in
            ["", "ana", "ana@example", "a b@example.com", "a@example.com\r\nBcc: b@example.com"]
        {
            assert!(EmailAddress::try_from(text.to_owned()).is_err(), "{text:?}");
        }
    }

    #[test]
    fn leap_second_is_normalized() {
        let instant: Instant = serde_json::from_str(r#""2027-06-30T23:59:60Z""#).unwrap();

        assert_eq!(instant.0.to_rfc3339(), "2027-07-01T00:00:00+00:00");
    }
}
