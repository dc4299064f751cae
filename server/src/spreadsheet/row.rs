use std::fmt::Display;

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_ROW_COUNT: usize = 10_000;
const MAX_COLUMN_COUNT: usize = 100;

/// A row with at least one non-empty cell. Cells are trimmed.
#[derive(Clone, Debug)]
pub struct SheetRow {
    /// The one-based number that a spreadsheet program shows.
    pub number: usize,
    pub cells: Vec<String>,
}

impl SheetRow {
    pub fn get_cell(&self, column_index: usize) -> &str {
        self.cells.get(column_index).map_or("", String::as_str)
    }

    pub fn list_filled_cells(&self) -> impl Iterator<Item = &str> {
        self.cells.iter().map(String::as_str).filter(|cell| !cell.is_empty())
    }
}

/// Appends a cell to `rows`, unless it is blank. Cells must arrive in row order.
pub fn push_cell(
    rows: &mut Vec<SheetRow>,
    row_number: usize,
    column_index: usize,
    text: &str,
) -> ApiResult<()> {
    let text = text.trim_matches(|character: char| {
        character.is_whitespace() || matches!(character, '\u{200B}' | '\u{FEFF}')
    });
    if text.is_empty() {
        return Ok(());
    }
    if row_number > MAX_ROW_COUNT || column_index >= MAX_COLUMN_COUNT {
        return Err(create_too_large_error(format!(
            "cell range exceeds {MAX_ROW_COUNT} rows or {MAX_COLUMN_COUNT} columns"
        )));
    }

    let mut row = rows
        .pop_if(|row| row.number == row_number)
        .unwrap_or(SheetRow { number: row_number, cells: Vec::new() });
    row.cells.resize(row.cells.len().max(column_index + 1), String::new());
    row.cells[column_index] = text.to_owned();
    rows.push(row);
    Ok(())
}

pub fn create_too_large_error(message: impl Display) -> ApiError {
    ApiError::for_field("file", ErrorCode::SpreadsheetTooLarge, message)
}

pub fn create_unreadable_error(cause: impl Display) -> ApiError {
    ApiError::for_field(
        "file",
        ErrorCode::UnreadableSpreadsheet,
        format!("not readable as CSV or XLSX: {cause}"),
    )
}
