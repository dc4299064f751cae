//! Converts one sheet row to a moment, or to the cause of its failure.

use chrono::{DateTime, TimeDelta, Utc};
use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::columns::{ImportColumn, ImportField};
use super::date_cell::parse_date_cell;
use super::duration_cell::{DurationUnit, parse_duration_cell};
use super::schedule::{Assumption, ResolvedTime, ScheduleResolver};
use super::time_cell::{Notation, TimeCell, parse_time_cell};
use super::vendors::VendorIndex;
use crate::events::Event;
use crate::input::{DurationMin, Note, Title, to_optional_text};
use crate::spreadsheet::SheetRow;
use crate::text::split_words;
use crate::timeline::{Phase, validate_moment_start};

/// Earlier moments belong to the booking phase.
const LOAD_IN_PERIOD: TimeDelta = TimeDelta::hours(48);
/// A longer span past midnight is more likely a mistyped end time.
const MAX_OVERNIGHT_SPAN: TimeDelta = TimeDelta::hours(18);

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportedMoment {
    phase: Phase,
    pub starts_at: DateTime<Utc>,
    pub duration_min: i64,
    title: Title,
    note: Option<String>,
    is_fixed: bool,
    tagged_vendor_ids: Vec<Uuid>,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RowErrorCode {
    MissingTime,
    MissingTitle,
    UnreadableDate,
    UnreadableTime,
    UnreadableDuration,
    DurationOutOfRange,
    EndBeforeStart,
    OutOfBounds,
    TitleTooLong,
    NoteTooLong,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct RowError {
    code: RowErrorCode,
    /// The text of the cell that caused the error.
    value: String,
}

impl RowError {
    fn new(code: RowErrorCode, value: &str) -> Self {
        Self { code, value: format!("{value:.120}") }
    }
}

pub struct ParsedRow {
    pub moment: ImportedMoment,
    pub has_duration: bool,
    pub assumptions: Vec<Assumption>,
    pub unmatched_vendor_names: Vec<String>,
}

/// Reads rows in sheet order, since each time is resolved relative to the previous row.
pub struct RowReader<'a> {
    event: &'a Event,
    columns: &'a [ImportColumn],
    vendor_index: &'a VendorIndex,
    resolver: ScheduleResolver<'a>,
    section_phase: Option<Phase>,
}

impl<'a> RowReader<'a> {
    pub fn new(
        event: &'a Event,
        columns: &'a [ImportColumn],
        vendor_index: &'a VendorIndex,
        rows: &[SheetRow],
    ) -> Self {
        let uses_24_hour_clock = rows.iter().any(|row| {
            let cell = parse_time_cell(&join_cells(columns, row, ImportField::Start), event);
            matches!(cell, Some(TimeCell::WallClock { clock, .. }) if clock.notation == Notation::TwentyFourHour)
        });
        Self {
            event,
            columns,
            vendor_index,
            resolver: ScheduleResolver::new(event, uses_24_hour_clock),
            section_phase: None,
        }
    }

    /// Returns whether `row` is a section heading, and applies the date or phase that it names.
    pub fn read_heading(&mut self, row: &SheetRow) -> bool {
        let Ok(text) = row.list_filled_cells().exactly_one() else { return false };
        if parse_time_cell(text, self.event).is_some() {
            return false;
        }

        // A heading can combine both, as in `Friday, June 11 – Load-in`.
        let parts = (text.split(['–', '—', '(', '|']))
            .flat_map(|part| part.split(" - "))
            .flat_map(|part| part.split(": "))
            .collect_vec();
        let date = parts.iter().rev().find_map(|part| parse_date_cell(part, self.event));
        let phase = parts.iter().find_map(|part| parse_phase(part));
        let is_uppercase = !text.contains(char::is_lowercase);
        let is_title_cell = !self.get_text(row, ImportField::Title).is_empty();
        let is_plain_heading = (is_uppercase || !is_title_cell)
            && !text.starts_with(|character: char| character.is_ascii_digit());
        if date.is_none() && phase.is_none() && !is_plain_heading {
            return false;
        }

        self.section_phase = phase;
        if let Some(date) = date {
            self.resolver.set_date(date.date);
        }
        true
    }

    pub fn read_moment(&mut self, row: &SheetRow) -> Result<ParsedRow, RowError> {
        let time = self.read_time(row)?;
        let duration_min = self.read_duration(row, &time)?;

        let title_text = self.get_text(row, ImportField::Title).replace('\u{A0}', " ");
        let note_text = self.get_text(row, ImportField::Note);
        if title_text.is_empty() {
            return Err(RowError::new(RowErrorCode::MissingTitle, ""));
        }
        if validate_moment_start(self.event, &title_text, time.starts_at).is_err() {
            return Err(RowError::new(
                RowErrorCode::OutOfBounds,
                &self.event.time_zone.format_date(time.starts_at),
            ));
        }
        let title = Title::try_from(title_text.clone())
            .map_err(|_| RowError::new(RowErrorCode::TitleTooLong, &title_text))?;
        let note = Note::try_from(note_text.clone())
            .map_err(|_| RowError::new(RowErrorCode::NoteTooLong, &note_text))?;

        let vendors = self.vendor_index.match_cell(&self.get_text(row, ImportField::Vendors));
        let named_phase =
            parse_phase(&self.get_text(row, ImportField::Phase)).or(self.section_phase);
        let fixed_text = self.get_text(row, ImportField::Fixed).to_lowercase();
        let moment = ImportedMoment {
            phase: named_phase.unwrap_or(infer_phase(self.event, time.starts_at)),
            starts_at: time.starts_at,
            duration_min: duration_min.unwrap_or(0),
            title,
            note: to_optional_text(Some(note)),
            is_fixed: ["yes", "y", "true", "x", "1", "fixed"].contains(&fixed_text.as_str()),
            tagged_vendor_ids: vendors.vendor_ids,
        };
        Ok(ParsedRow {
            moment,
            has_duration: duration_min.is_some(),
            assumptions: time.assumptions,
            unmatched_vendor_names: vendors.unmatched_names,
        })
    }

    fn read_time(&mut self, row: &SheetRow) -> Result<ResolvedTime, RowError> {
        let event = self.event;
        let date =
            self.parse_field(row, ImportField::Date, RowErrorCode::UnreadableDate, |text| {
                parse_date_cell(text, event)
            })?;
        // The following rows inherit this date even if the rest of this row is unreadable.
        if let Some(date) = date {
            self.resolver.set_date(date.date);
        }

        let parse_time = |text: &str| parse_time_cell(text, event);
        let start =
            self.parse_field(row, ImportField::Start, RowErrorCode::UnreadableTime, parse_time)?;
        let start = start.ok_or_else(|| RowError::new(RowErrorCode::MissingTime, ""))?;
        let end =
            self.parse_field(row, ImportField::End, RowErrorCode::UnreadableTime, parse_time)?;
        Ok(self.resolver.resolve_row(date, start, end))
    }

    /// An end time takes precedence over a duration. Returns `None` if the row has neither.
    fn read_duration(&self, row: &SheetRow, time: &ResolvedTime) -> Result<Option<i64>, RowError> {
        let zone = &self.event.time_zone;
        let duration_min = match time.ends_at {
            Some(ends_at) => {
                let span = ends_at - time.starts_at;
                let ends_earlier_in_day =
                    zone.to_wall_clock(ends_at).time() < zone.to_wall_clock(time.starts_at).time();
                if span < TimeDelta::zero() || (ends_earlier_in_day && span > MAX_OVERNIGHT_SPAN) {
                    return Err(RowError::new(
                        RowErrorCode::EndBeforeStart,
                        &zone.format_time(ends_at),
                    ));
                }
                Some(span.num_minutes())
            }
            None => {
                let column =
                    self.columns.iter().find(|column| column.field == Some(ImportField::Duration));
                let unit = column.map_or(DurationUnit::Minutes, ImportColumn::get_duration_unit);
                self.parse_field(
                    row,
                    ImportField::Duration,
                    RowErrorCode::UnreadableDuration,
                    |text| parse_duration_cell(text, unit),
                )?
            }
        };

        match duration_min {
            Some(minutes)
                if DurationMin::try_from(i32::try_from(minutes).unwrap_or(i32::MAX)).is_err() =>
            {
                Err(RowError::new(RowErrorCode::DurationOutOfRange, &format!("{minutes} min")))
            }
            _ => Ok(duration_min),
        }
    }

    /// Returns `None` if the cell is empty or holds only a placeholder such as a dash.
    fn parse_field<Value>(
        &self,
        row: &SheetRow,
        field: ImportField,
        code: RowErrorCode,
        parse_text: impl Fn(&str) -> Option<Value>,
    ) -> Result<Option<Value>, RowError> {
        let text = self.get_text(row, field);
        if matches!(split_words(&text).concat().as_str(), "" | "na") {
            return Ok(None);
        }
        parse_text(&text).map(Some).ok_or_else(|| RowError::new(code, &text))
    }

    fn get_text(&self, row: &SheetRow, field: ImportField) -> String {
        join_cells(self.columns, row, field)
    }
}

fn join_cells(columns: &[ImportColumn], row: &SheetRow, field: ImportField) -> String {
    let separator = match field {
        ImportField::Note | ImportField::Vendors => "\n",
        _ => " ",
    };
    std::iter::zip(columns, &row.cells)
        .filter(|(column, cell)| column.field == Some(field) && !cell.is_empty())
        .map(|(_, cell)| cell)
        .join(separator)
}

fn parse_phase(text: &str) -> Option<Phase> {
    match split_words(text).concat().as_str() {
        "booking" | "planning" => Some(Phase::Booking),
        "loadin" | "setup" | "bumpin" => Some(Phase::LoadIn),
        "event" | "show" | "program" | "ceremony" | "reception" => Some(Phase::Event),
        "loadout" | "strike" | "teardown" | "breakdown" | "bumpout" => Some(Phase::LoadOut),
        _ => None,
    }
}

fn infer_phase(event: &Event, starts_at: DateTime<Utc>) -> Phase {
    if starts_at < event.starts_at - LOAD_IN_PERIOD {
        Phase::Booking
    } else if starts_at < event.starts_at {
        Phase::LoadIn
    } else if starts_at < event.ends_at {
        Phase::Event
    } else {
        Phase::LoadOut
    }
}
