//! Assembles the preview, in which every non-empty row of the sheet appears.

use chrono::TimeDelta;
use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use super::columns::{ImportColumn, ImportField, detect_columns, find_header_index};
use super::row_reader::{ImportedMoment, ParsedRow, RowError, RowReader};
use super::schedule::Assumption;
use super::source::SourceSheet;
use super::vendors::VendorIndex;
use crate::error::{ApiResult, ensure_within_limit};
use crate::events::Event;
use crate::spreadsheet::SheetRow;
use crate::timeline::MAX_MOMENT_COUNT;

/// A moment without a duration lasts until the next one, unless that is this far away.
const MAX_INFERRED_DURATION: TimeDelta = TimeDelta::hours(4);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportPreview {
    columns: Vec<ImportColumn>,
    rows: Vec<ImportRow>,
    /// Rows above the header, section headings and repeated headers.
    skipped_rows: Vec<SourceRow>,
    sheet_name: Option<String>,
    /// The worksheets that contain times; empty for text.
    sheet_names: Vec<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SourceRow {
    row_number: usize,
    /// The start of the row's content.
    text: String,
}

impl From<&SheetRow> for SourceRow {
    fn from(row: &SheetRow) -> Self {
        Self {
            row_number: row.number,
            text: format!("{:.200}", row.list_filled_cells().join(" · ")),
        }
    }
}

/// Has either `moment` or `error`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportRow {
    #[serde(flatten)]
    source: SourceRow,
    #[serde(skip_serializing_if = "Option::is_none")]
    moment: Option<ImportedMoment>,
    #[serde(skip_serializing_if = "Option::is_none")]
    error: Option<RowError>,
    assumptions: Vec<Assumption>,
    unmatched_vendor_names: Vec<String>,
}

impl ImportRow {
    fn new(row: &SheetRow, result: Result<ParsedRow, RowError>) -> Self {
        let source = row.into();
        match result {
            Ok(ParsedRow { moment, assumptions, unmatched_vendor_names, .. }) => Self {
                source,
                moment: Some(moment),
                error: None,
                assumptions,
                unmatched_vendor_names,
            },
            Err(error) => Self {
                source,
                moment: None,
                error: Some(error),
                assumptions: Vec::new(),
                unmatched_vendor_names: Vec::new(),
            },
        }
    }
}

/// `chosen_fields` overrides the detected field of each column.
pub fn build_preview(
    sheet: SourceSheet,
    chosen_fields: &[Option<ImportField>],
    event: &Event,
    vendor_index: &VendorIndex,
) -> ApiResult<ImportPreview> {
    let (preamble_rows, header_row, data_rows) = match find_header_index(&sheet.rows, event) {
        Some(index) => (&sheet.rows[..index], Some(&sheet.rows[index]), &sheet.rows[index + 1..]),
        None => (&[][..], None, &sheet.rows[..]),
    };
    let mut columns = detect_columns(header_row, data_rows, event);
    for (column, field) in columns.iter_mut().zip(chosen_fields) {
        column.field = *field;
    }

    let mut skipped_rows = preamble_rows.iter().map(SourceRow::from).collect_vec();
    let mut results = Vec::new();
    let mut reader = RowReader::new(event, &columns, vendor_index, data_rows);
    for row in data_rows {
        if header_row.is_some_and(|header| header.cells == row.cells) || reader.read_heading(row) {
            skipped_rows.push(row.into());
        } else {
            results.push((row, reader.read_moment(row)));
        }
    }
    ensure_within_limit("moments", results.len(), MAX_MOMENT_COUNT)?;

    if !columns
        .iter()
        .any(|column| matches!(column.field, Some(ImportField::End | ImportField::Duration)))
    {
        infer_durations(
            results.iter_mut().filter_map(|(_, result)| result.as_mut().ok()).collect(),
        );
    }
    let rows = results.into_iter().map(|(row, result)| ImportRow::new(row, result)).collect();
    Ok(ImportPreview {
        columns,
        rows,
        skipped_rows,
        sheet_name: sheet.sheet_name,
        sheet_names: sheet.sheet_names,
    })
}

fn infer_durations(rows: Vec<&mut ParsedRow>) {
    let starts = rows.iter().map(|row| row.moment.starts_at).sorted().collect_vec();
    for ParsedRow { moment, .. } in rows.into_iter().filter(|row| !row.has_duration) {
        let next_start = starts.get(starts.partition_point(|start| *start <= moment.starts_at));
        if let Some(gap) = next_start
            .map(|start| *start - moment.starts_at)
            .filter(|gap| *gap < MAX_INFERRED_DURATION)
        {
            moment.duration_min = gap.num_minutes();
        }
    }
}
