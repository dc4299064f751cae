//! Finds the header row and decides which field each column holds.

use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::date_cell::parse_date_cell;
use super::duration_cell::{DurationUnit, parse_duration_cell};
use super::time_cell::parse_time_cell;
use crate::events::Event;
use crate::spreadsheet::SheetRow;
use crate::text::split_words;

/// The number of rows that are searched for the header or sampled for a column's content.
const SAMPLE_ROW_COUNT: usize = 50;
const MAX_HEADER_WORD_COUNT: usize = 4;

/// In order of precedence: `End time` is an end, and `Vendor name` is not a title.
const HEADER_KEYWORDS: [(ImportField, &str); 9] = [
    (
        ImportField::Note,
        "note notes location where room place venue details comment comments remarks",
    ),
    (ImportField::Vendors, "vendor vendors supplier suppliers who responsible owner assigned lead"),
    (ImportField::Duration, "duration length dur min mins minutes"),
    (ImportField::Fixed, "fixed"),
    (ImportField::End, "end ends finish until stop to endtime"),
    (ImportField::Start, "start starts begin begins from time times timing when starttime"),
    (ImportField::Date, "date day weekday"),
    (ImportField::Phase, "phase"),
    (
        ImportField::Title,
        "title activity moment item event what task description agenda session name",
    ),
];

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportField {
    Date,
    Start,
    End,
    Duration,
    Title,
    /// Several columns can hold notes; they are joined.
    Note,
    Phase,
    Vendors,
    Fixed,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ImportColumn {
    /// Empty if the sheet has no header row.
    pub header: String,
    /// The first value of the column.
    sample: String,
    /// Null for an ignored column.
    pub field: Option<ImportField>,
}

impl ImportColumn {
    pub fn get_duration_unit(&self) -> DurationUnit {
        let names_hours = split_words(&self.header)
            .iter()
            .any(|word| ["h", "hr", "hrs", "hours"].contains(&word.as_str()));
        if names_hours { DurationUnit::Hours } else { DurationUnit::Minutes }
    }
}

/// Returns the index of the first row that names the most fields, and at least two.
pub fn find_header_index(rows: &[SheetRow], event: &Event) -> Option<usize> {
    let count_fields = |row: &SheetRow| count_header_fields(row.list_filled_cells());
    rows.iter()
        .take(SAMPLE_ROW_COUNT)
        .enumerate()
        .filter(|(_, row)| {
            count_fields(row) >= 2 && !row.list_filled_cells().any(|cell| is_time_text(cell, event))
        })
        .min_by_key(|(_, row)| std::cmp::Reverse(count_fields(row)))
        .map(|(index, _)| index)
}

/// Returns the number of distinct fields that `cells` name.
pub fn count_header_fields<'a>(cells: impl Iterator<Item = &'a str>) -> usize {
    cells.filter_map(match_header).unique().count()
}

/// Returns whether `cell` is a time that cannot be a plain number.
pub fn is_time_text(cell: &str, event: &Event) -> bool {
    cell.parse::<u32>().is_err() && parse_time_cell(cell, event).is_some()
}

pub fn detect_columns(
    header_row: Option<&SheetRow>,
    data_rows: &[SheetRow],
    event: &Event,
) -> Vec<ImportColumn> {
    let column_count =
        header_row.into_iter().chain(data_rows).map(|row| row.cells.len()).max().unwrap_or(0);
    let get_header = |index| header_row.map_or("", |row| row.get_cell(index));
    let samples = (0..column_count).map(|index| sample_column(data_rows, index)).collect_vec();

    let mut fields = Vec::new();
    for (index, sample) in samples.iter().enumerate() {
        let field = match match_header(get_header(index)) {
            // A column named `Item` often holds only a running number.
            Some(ImportField::Title) if is_majority(sample, |cell| cell.parse::<f64>().is_ok()) => {
                None
            }
            Some(ImportField::Title) if fields.contains(&Some(ImportField::Title)) => {
                Some(ImportField::Note)
            }
            Some(field @ (ImportField::Note | ImportField::Vendors)) => Some(field),
            field => field.filter(|_| !fields.contains(&field)),
        };
        fields.push(field);
    }

    // Content decides everything if no header names the start, and otherwise only a missing title.
    let has_start_header = fields.contains(&Some(ImportField::Start));
    for (index, sample) in samples.iter().enumerate() {
        if fields[index].is_none() {
            fields[index] = (infer_fields(sample, event).iter().copied())
                .filter(|field| !has_start_header || *field == ImportField::Title)
                .find(|field| !fields.contains(&Some(*field)));
        }
    }

    (fields.into_iter().enumerate())
        .map(|(index, field)| ImportColumn {
            header: get_header(index).to_owned(),
            sample: samples[index].first().copied().unwrap_or_default().to_owned(),
            field,
        })
        .collect()
}

fn match_header(header: &str) -> Option<ImportField> {
    let words = split_words(header);
    let has_word = |keyword: &str| words.iter().any(|word| word == keyword);
    if words.len() > MAX_HEADER_WORD_COUNT {
        return None;
    }
    if has_word("date") && !has_word("time") {
        return (!has_word("end")).then_some(ImportField::Date);
    }
    if has_word("start") || has_word("from") {
        return Some(ImportField::Start);
    }
    HEADER_KEYWORDS
        .iter()
        .find(|(_, keywords)| keywords.split(' ').any(has_word))
        .map(|(field, _)| *field)
}

/// Returns the first values of a column, without those of one-cell heading rows.
fn sample_column(rows: &[SheetRow], column_index: usize) -> Vec<&str> {
    rows.iter()
        .filter(|row| row.list_filled_cells().count() > 1)
        .map(|row| row.get_cell(column_index))
        .filter(|cell| !cell.is_empty())
        .take(SAMPLE_ROW_COUNT)
        .collect()
}

/// Returns the fields that a column with the values `sample` can hold, most likely first.
fn infer_fields(sample: &[&str], event: &Event) -> &'static [ImportField] {
    let is_running_number = sample.iter().zip(1..).all(|(cell, number)| cell.parse() == Ok(number));
    if is_running_number {
        &[]
    } else if is_majority(sample, |cell| is_time_text(cell, event) && !cell.ends_with(" 00:00")) {
        &[ImportField::Start, ImportField::End]
    } else if is_majority(sample, |cell| parse_date_cell(cell, event).is_some()) {
        &[ImportField::Date]
    } else if is_majority(sample, |cell| parse_duration_cell(cell, DurationUnit::Minutes).is_some())
    {
        &[ImportField::Duration]
    } else {
        &[ImportField::Title, ImportField::Note]
    }
}

fn is_majority(sample: &[&str], predicate: impl Fn(&str) -> bool) -> bool {
    !sample.is_empty() && sample.iter().filter(|cell| predicate(cell)).count() * 2 >= sample.len()
}
