//! Reads a workbook, a delimited file or free text as rows.

use itertools::Itertools;

use super::columns::{count_header_fields, is_time_text};
use super::free_text::{TimedLine, split_leading_time, split_trailing_time};
use crate::error::ApiResult;
use crate::events::Event;
use crate::spreadsheet::{
    SheetRow, create_unreadable_error, decode_text, push_cell, read_delimited_rows, read_workbook,
};

const SAMPLE_LINE_COUNT: usize = 200;
const SAMPLE_CELL_COUNT: usize = 100;
const DELIMITERS: [char; 4] = [',', ';', '\t', '|'];

#[derive(Default)]
pub struct SourceSheet {
    pub rows: Vec<SheetRow>,
    pub sheet_name: Option<String>,
    /// The worksheets that contain times.
    pub sheet_names: Vec<String>,
}

/// For a workbook, reads the worksheet `sheet_name`, or else the first that contains a time.
pub fn read_source(
    bytes: &[u8],
    sheet_name: Option<&str>,
    event: &Event,
) -> ApiResult<SourceSheet> {
    if !infer::archive::is_zip(bytes) {
        return Ok(SourceSheet {
            rows: read_text_rows(&decode_text(bytes)?, event)?,
            ..SourceSheet::default()
        });
    }

    let mut worksheets = read_workbook(bytes)?;
    worksheets.retain(|sheet| {
        sheet
            .rows
            .iter()
            .flat_map(SheetRow::list_filled_cells)
            .any(|cell| is_time_text(cell, event))
    });
    let sheet_names = worksheets.iter().map(|sheet| sheet.name.clone()).collect();
    let worksheet = (worksheets.into_iter())
        .find_or_first(|sheet| Some(sheet.name.as_str()) == sheet_name)
        .ok_or_else(|| create_unreadable_error("no worksheet contains a time"))?;
    Ok(SourceSheet { rows: worksheet.rows, sheet_name: Some(worksheet.name), sheet_names })
}

/// Reads `text` in the layout that finds a time in the most lines. A tie means delimited text.
fn read_text_rows(text: &str, event: &Event) -> ApiResult<Vec<SheetRow>> {
    let sample_lines = text.lines().take(SAMPLE_LINE_COUNT);
    let leading_count =
        sample_lines.clone().filter_map(|line| split_leading_time(line, event)).count();
    let trailing_count = sample_lines.clone().filter_map(split_trailing_time).count();
    let delimited_count = (sample_lines.clone())
        .filter(|line| split_cells(line).any(|cell| is_time_text(cell, event)))
        .count();
    let has_header = delimited_count > 0
        && sample_lines
            .take_while(|line| split_leading_time(line, event).is_none())
            .any(|line| count_header_fields(split_cells(line)) >= 2);
    if has_header || delimited_count >= leading_count.max(trailing_count) {
        return read_delimited_rows(text);
    }

    let mut rows = Vec::new();
    for (line, row_number) in text.lines().zip(1..) {
        let timed_line = if leading_count >= trailing_count {
            split_leading_time(line, event)
        } else {
            split_trailing_time(line)
        };
        let TimedLine { time, title } = timed_line.unwrap_or(TimedLine { time: "", title: line });
        push_cell(&mut rows, row_number, 0, time)?;
        push_cell(&mut rows, row_number, 1, title)?;
    }
    Ok(rows)
}

fn split_cells(line: &str) -> impl Iterator<Item = &str> {
    line.split(DELIMITERS).take(SAMPLE_CELL_COUNT).map(|cell| cell.trim_matches(['"', ' ']))
}
