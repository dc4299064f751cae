//! Reading of CSV and XLSX files as rows of text, and writing of CSV files.

mod delimited;
mod row;
mod workbook;

pub use delimited::*;
pub use row::*;
pub use workbook::*;
