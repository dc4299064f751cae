use axum::body::Body;
use axum::http::header;
use axum::response::{IntoResponse, Response};
use percent_encoding::{AsciiSet, NON_ALPHANUMERIC, utf8_percent_encode};
use tokio::fs::File;
use tokio_util::io::ReaderStream;
use uuid::Uuid;

use super::storage::get_file_path;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::text::collapse_whitespace;

pub const STREAM_BUFFER_BYTES: usize = 128 * 1024;
/// Leaves room for a suffix and an extension within the common limit of 255 bytes.
const MAX_FILE_STEM_BYTES: usize = 200;
const RESERVED_CHARACTERS: [char; 9] = ['/', '\\', ':', '*', '?', '"', '<', '>', '|'];
const HEADER_ESCAPE_SET: &AsciiSet = &NON_ALPHANUMERIC.remove(b'.').remove(b'-').remove(b'_');

/// Converts `text` to a single path component that is valid on every operating system.
pub fn sanitize_file_stem(text: &str) -> String {
    let stem = collapse_whitespace(&text.replace(RESERVED_CHARACTERS, " ").replace("..", " "));
    match stem[..stem.floor_char_boundary(MAX_FILE_STEM_BYTES)].trim_matches(['.', ' ']) {
        "" => "file".to_owned(),
        stem => stem.to_owned(),
    }
}

pub fn create_download_response(file_name: &str, mime: &str, body: impl Into<Body>) -> Response {
    let disposition = format!(
        "attachment; filename*=UTF-8''{}",
        utf8_percent_encode(file_name, HEADER_ESCAPE_SET)
    );
    let headers = [(header::CONTENT_TYPE, mime), (header::CONTENT_DISPOSITION, &disposition)];
    (headers, body.into()).into_response()
}

/// Streams a stored file. The caller has authorized the read.
pub async fn stream_file(state: &AppState, file_key: Uuid) -> ApiResult<Response> {
    let row =
        sqlx::query!("SELECT file_name, mime, size_bytes FROM files WHERE file_key = ?", file_key)
            .fetch_optional(&state.pool)
            .await?
            .ok_or_else(|| ApiError::not_found("file", file_key))?;

    let file = File::open(get_file_path(&state.config, file_key)).await?;
    let body = Body::from_stream(ReaderStream::with_capacity(file, STREAM_BUFFER_BYTES));
    let mut response = create_download_response(&row.file_name, &row.mime, body);
    response.headers_mut().insert(header::CONTENT_LENGTH, row.size_bytes.into());
    Ok(response)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn path_separators_and_line_breaks_are_removed() {
        assert_eq!(sanitize_file_stem("../../etc\\a\r\n\"b\""), "etc a b");
    }

    #[test]
    fn long_stem_is_truncated_at_a_character_boundary() {
        assert_eq!(sanitize_file_stem(&"€".repeat(120)), "€".repeat(66));
    }

    #[test]
    fn stem_without_usable_characters_gets_a_default() {
        assert_eq!(sanitize_file_stem("../"), "file");
    }
}
