//! Reads a workbook, a delimited file or free text as rows.

use itertools::Itertools;

use super::columns::is_time_text;
use super::time_cell::parse_time_range;
use crate::error::ApiResult;
use crate::events::Event;
use crate::spreadsheet::{
    SheetRow, create_unreadable_error, decode_text, push_cell, read_delimited_rows, read_workbook,
};

const SAMPLE_LINE_COUNT: usize = 200;
/// The length of `~10:30:00 a.m. until 11:30:00 p.m.` with some margin.
const MAX_TIME_PREFIX_BYTES: usize = 48;
const LIST_MARKERS: [char; 7] = ['-', '–', '*', '•', '·', '>', '\t'];
const TITLE_SEPARATORS: [char; 4] = ['-', '–', '—', ':'];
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

fn read_text_rows(text: &str, event: &Event) -> ApiResult<Vec<SheetRow>> {
    let sample_lines = text.lines().take(SAMPLE_LINE_COUNT);
    let free_text_count = sample_lines.clone().filter_map(split_leading_time).count();
    let delimited_count = sample_lines
        .filter(|line| {
            line.split(DELIMITERS)
                .take(SAMPLE_LINE_COUNT)
                .any(|cell| is_time_text(cell.trim_matches(['"', ' ']), event))
        })
        .count();
    if free_text_count <= delimited_count {
        return read_delimited_rows(text);
    }

    let mut rows = Vec::new();
    for (line, row_number) in text.lines().zip(1..) {
        let (time, title) = split_leading_time(line).unwrap_or(("", line));
        push_cell(&mut rows, row_number, 0, time)?;
        push_cell(&mut rows, row_number, 1, title)?;
    }
    Ok(rows)
}

/// Splits a line such as `4:30 PM – Ceremony` after its longest prefix that is a time.
fn split_leading_time(line: &str) -> Option<(&str, &str)> {
    let is_separator =
        |character: char| character.is_whitespace() || TITLE_SEPARATORS.contains(&character);
    let line = line.trim().trim_start_matches(LIST_MARKERS).trim_start();
    let prefix = &line[..line.floor_char_boundary(MAX_TIME_PREFIX_BYTES)];

    let (time, rest) = (prefix.rmatch_indices(is_separator))
        .map(|(index, _)| line.split_at(index))
        .find(|(time, _)| !ends_with_title_word(time) && parse_time_range(time).is_some())?;
    Some((time, rest.trim_start_matches(is_separator)))
}

/// In `4:30 – 10 minute break` the number is no range end, and in `6:00 A toast` the `A` is no AM.
fn ends_with_title_word(prefix: &str) -> bool {
    let last_word = prefix.rsplit([' ', '-', '–', '—']).next().unwrap_or_default();
    last_word.bytes().all(|byte| byte.is_ascii_digit()) || last_word.eq_ignore_ascii_case("a")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn free_text_lines_split_into_time_and_title() {
        for (line, expected) in [
            ("4:30 PM – Ceremony", ("4:30 PM", "Ceremony")),
            ("• 5pm: Cocktails, terrace", ("5pm", "Cocktails, terrace")),
            ("08:00 – 08:30 Breakfast", ("08:00 – 08:30", "Breakfast")),
            ("1-1:30pm - Lunch", ("1-1:30pm", "Lunch")),
            ("4:30 – 10 minute break", ("4:30", "10 minute break")),
            ("6:00 A toast", ("6:00", "A toast")),
            ("noon Lunch", ("noon", "Lunch")),
        ] {
            assert_eq!(split_leading_time(line), Some(expected));
        }
    }

    #[test]
    fn line_that_starts_with_a_count_has_no_time() {
        assert_eq!(split_leading_time("2 speakers on stage"), None);
    }
}
