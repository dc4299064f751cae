use std::borrow::Cow;

use csv_nose::Sniffer;
use encoding_rs::Encoding;

use super::row::{SheetRow, create_unreadable_error, push_cell};
use crate::error::{ApiError, ApiResult};

/// Without it, Excel reads UTF-8 in the system's legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{FEFF}";
const FORMULA_PREFIXES: [char; 6] = ['=', '+', '-', '@', '\t', '\r'];

/// Decodes `bytes` in their detected encoding and converts all line endings to LF.
pub fn decode_text(bytes: &[u8]) -> ApiResult<String> {
    let encoding_name = csv_nose::detect_encoding(bytes).name;
    let encoding = Encoding::for_label(encoding_name.as_bytes())
        .ok_or_else(|| create_unreadable_error(encoding_name))?;
    let (text, ..) = encoding.decode(bytes);
    if text.contains('\0') || infer::archive::is_pdf(bytes) {
        return Err(create_unreadable_error("content is binary"));
    }
    Ok(text.replace("\r\n", "\n").replace('\r', "\n"))
}

/// Splits `text`, which has LF line endings, at its detected delimiter.
pub fn read_delimited_rows(text: &str) -> ApiResult<Vec<SheetRow>> {
    let dialect =
        Sniffer::new().sniff_bytes(text.as_bytes()).map_err(create_unreadable_error)?.dialect;
    let mut reader = csv::ReaderBuilder::new()
        .delimiter(dialect.delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());

    let mut rows = Vec::new();
    let mut row_number = 0;
    for record in reader.records() {
        let record = record.map_err(create_unreadable_error)?;
        // The reader skips empty lines, but a spreadsheet program numbers them.
        let offset = record.position().map_or(0, |position| position.byte() as usize);
        row_number +=
            1 + text.as_bytes()[offset..].iter().take_while(|byte| **byte == b'\n').count();
        for (column_index, cell) in record.iter().enumerate() {
            push_cell(&mut rows, row_number, column_index, unescape_formula(cell))?;
        }
    }
    Ok(rows)
}

/// Writes a CSV file in which no cell is evaluated as a formula.
pub fn write_csv<const COLUMN_COUNT: usize>(
    header: [&str; COLUMN_COUNT],
    rows: impl IntoIterator<Item = [String; COLUMN_COUNT]>,
) -> ApiResult<Vec<u8>> {
    let mut writer = csv::WriterBuilder::new()
        .terminator(csv::Terminator::CRLF)
        .quote_style(csv::QuoteStyle::NonNumeric)
        .from_writer(Vec::from(BYTE_ORDER_MARK));
    writer.write_record(header).map_err(ApiError::internal)?;
    for row in rows {
        writer
            .write_record(row.iter().map(|cell| escape_formula(cell).into_owned()))
            .map_err(ApiError::internal)?;
    }
    writer.into_inner().map_err(ApiError::internal)
}

/// Skips leading apostrophes, so that escaping is reversible for text that starts with one.
fn is_formula(cell: &str) -> bool {
    cell.trim_start_matches('\'').starts_with(FORMULA_PREFIXES)
}

fn escape_formula(cell: &str) -> Cow<'_, str> {
    if is_formula(cell) { format!("'{cell}").into() } else { cell.into() }
}

fn unescape_formula(cell: &str) -> &str {
    cell.strip_prefix('\'').filter(|rest| is_formula(rest)).unwrap_or(cell)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn formula_is_prefixed_with_an_apostrophe() {
        assert_eq!(escape_formula("=1+1"), "'=1+1");
    }

    #[test]
    fn formula_escaping_is_reversible() {
        for cell in ["=1+1", "'=1+1", "'80s set", "-5 min call", "Toasts"] {
            assert_eq!(unescape_formula(&escape_formula(cell)), cell);
        }
    }

    #[test]
    fn row_numbers_count_empty_lines_but_not_line_breaks_in_cells() {
        let rows = read_delimited_rows("Time,Title\n\n16:00,\"A\nB\"\n,\n17:00,C\n").unwrap();

        assert_eq!(rows.iter().map(|row| row.number).collect::<Vec<_>>(), [1, 3, 5]);
    }
}
