use std::io::{self, Cursor, Read};

use calamine::{Data, ExcelDateTime, Reader, SheetType, SheetVisible, Xlsx};
use itertools::Itertools;
use zip::ZipArchive;

use super::row::{SheetRow, create_too_large_error, create_unreadable_error, push_cell};
use crate::error::ApiResult;

const MAX_DECOMPRESSED_BYTES: u64 = 25 * 1024 * 1024;
const MINUTES_PER_DAY: i64 = 24 * 60;
/// Excel stores a time without a date as a fraction of day 0, or of day 1 after midnight.
const MAX_TIME_ONLY_SERIAL: f64 = 2.0;

pub struct Worksheet {
    pub name: String,
    pub rows: Vec<SheetRow>,
}

/// Reads the visible worksheets of an XLSX file.
pub fn read_workbook(bytes: &[u8]) -> ApiResult<Vec<Worksheet>> {
    validate_decompressed_size(measure_decompressed_size(bytes).map_err(create_unreadable_error)?)?;
    let mut workbook = Xlsx::new(Cursor::new(bytes)).map_err(create_unreadable_error)?;
    let sheet_names = (workbook.sheets_metadata().iter())
        .filter(|sheet| sheet.typ == SheetType::WorkSheet && sheet.visible == SheetVisible::Visible)
        .map(|sheet| sheet.name.clone())
        .collect_vec();

    let mut worksheets = Vec::new();
    let mut text_bytes = 0;
    for name in sheet_names {
        // `worksheet_range` would allocate the whole rectangle between two distant cells.
        let mut reader = workbook.worksheet_cells_reader(&name).map_err(create_unreadable_error)?;
        let mut rows = Vec::new();
        while let Some(cell) = reader.next_cell().map_err(create_unreadable_error)? {
            let text = format_cell(cell.get_value().clone().into());
            // Many cells can reference one long shared string.
            text_bytes += text.len() as u64;
            validate_decompressed_size(text_bytes)?;

            let (row_index, column_index) = cell.get_position();
            push_cell(&mut rows, row_index as usize + 1, column_index as usize, &text)?;
        }
        worksheets.push(Worksheet { name, rows });
    }
    Ok(worksheets)
}

/// Decompresses up to one byte past the limit, since the declared sizes can be false.
fn measure_decompressed_size(bytes: &[u8]) -> io::Result<u64> {
    let mut archive = ZipArchive::new(Cursor::new(bytes))?;
    let mut size_bytes = 0;
    for index in 0..archive.len() {
        let mut entry = archive.by_index(index)?.take(MAX_DECOMPRESSED_BYTES + 1 - size_bytes);
        size_bytes += io::copy(&mut entry, &mut io::sink())?;
    }
    Ok(size_bytes)
}

fn validate_decompressed_size(size_bytes: u64) -> ApiResult<()> {
    if size_bytes > MAX_DECOMPRESSED_BYTES {
        return Err(create_too_large_error(format!(
            "decompressed content exceeds 25 MB ({MAX_DECOMPRESSED_BYTES} bytes)"
        )));
    }
    Ok(())
}

fn format_cell(value: Data) -> String {
    match value {
        Data::DateTime(serial) => format_serial(serial),
        value => value.to_string(),
    }
}

fn format_serial(serial: ExcelDateTime) -> String {
    let minute_count = (serial.as_f64() * MINUTES_PER_DAY as f64).round() as i64;
    let format_minutes = |count: i64| format!("{:02}:{:02}", count / 60, count % 60);
    if serial.is_duration() {
        return format_minutes(minute_count);
    }

    let minute_of_day = minute_count % MINUTES_PER_DAY;
    match serial.as_datetime().filter(|_| serial.as_f64() >= MAX_TIME_ONLY_SERIAL) {
        Some(date_time) => format!("{} {}", date_time.date(), format_minutes(minute_of_day)),
        None => format_minutes(minute_of_day),
    }
}
