use axum::extract::State;
use axum::extract::multipart::Field;
use chrono::TimeDelta;
use tempfile::{NamedTempFile, TempPath};
use tokio::fs::File;
use tokio::io::AsyncWriteExt;
use utoipa::ToSchema;
use uuid::Uuid;

use super::download::sanitize_file_stem;
use super::photo_location::remove_photo_location;
use super::storage::{FileOwner, StoredFile, get_file_path};
use crate::auth::Session;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Created, Multipart};
use crate::state::AppState;
use crate::time::get_current_time;

const MAX_FILE_BYTES: usize = 15 * 1024 * 1024;
/// Well above the file limit, so that the handler detects an oversized file and names that limit.
pub const MAX_MULTIPART_BODY_BYTES: usize = 64 * 1024 * 1024;
const ACCEPTED_MIME_TYPES: [&str; 3] = ["application/pdf", "image/jpeg", "image/png"];
const KNOWN_EXTENSIONS: [&str; 5] = ["pdf", "jpg", "jpeg", "png", "heic"];
const UNREFERENCED_FILE_RETENTION: TimeDelta = TimeDelta::days(7);

#[derive(ToSchema)]
#[expect(dead_code, reason = "describes the multipart body in the OpenAPI document")]
struct FileUploadForm {
    /// A PDF, JPEG or PNG of at most 15 MB.
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
}

/// Stores a file for a later submission, blank form or attachment.
#[utoipa::path(post, path = "/files",
    request_body(content = FileUploadForm, content_type = "multipart/form-data"),
    responses((status = CREATED, body = StoredFile)))]
pub async fn upload_file(
    State(state): State<AppState>,
    session: Session,
    Multipart(mut multipart): Multipart,
) -> ApiResult<Created<StoredFile>> {
    let owner = FileOwner { user_id: Some(session.user_id), member_id: None };
    while let Some(field) = multipart.next_field().await? {
        if field.name() == Some("file") {
            return Ok(Created(store_upload(&state, owner, field).await?));
        }
    }
    Err(ApiError::invalid_value("file", "missing multipart field"))
}

/// Streams `field` to disk. The key is returned only after the content is durable.
pub async fn store_upload(
    state: &AppState,
    owner: FileOwner,
    field: Field<'_>,
) -> ApiResult<StoredFile> {
    let client_file_name = field.file_name().unwrap_or_default().to_owned();
    let temporary_path = write_temporary_file(state, field).await?;

    let file_type = infer::get_from_path(&temporary_path)?
        .filter(|file_type| ACCEPTED_MIME_TYPES.contains(&file_type.mime_type()))
        .ok_or_else(|| {
            ApiError::for_field(
                "file",
                ErrorCode::UnsupportedFileType,
                "content is not PDF, JPEG or PNG",
            )
        })?;
    if file_type.matcher_type() == infer::MatcherType::Image {
        let path = temporary_path.to_path_buf();
        state.run_conversion(move || remove_photo_location(&path)).await?;
    }
    let file = StoredFile {
        file_key: Uuid::new_v4(),
        file_name: normalize_file_name(&client_file_name, file_type.extension()),
        mime: file_type.mime_type().to_owned(),
        size_bytes: temporary_path.metadata()?.len() as i32,
    };

    // The row precedes the rename, so that a crash leaves no file unknown to the cleanup job.
    sqlx::query!(
        "INSERT INTO files
             (file_key, owner_user_id, owner_member_id, file_name, mime, size_bytes, retained_until)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        file.file_key,
        owner.user_id,
        owner.member_id,
        file.file_name,
        file.mime,
        file.size_bytes,
        get_current_time() + UNREFERENCED_FILE_RETENTION,
    )
    .execute(&state.pool)
    .await?;
    temporary_path
        .persist(get_file_path(&state.config, file.file_key))
        .map_err(std::io::Error::from)?;
    File::open(&state.config.upload_directory).await?.sync_all().await?;

    Ok(file)
}

async fn write_temporary_file(state: &AppState, mut field: Field<'_>) -> ApiResult<TempPath> {
    let (file, path) = NamedTempFile::new_in(state.config.get_temporary_directory())?.into_parts();
    let mut file = File::from_std(file);

    let mut size_bytes = 0;
    while let Some(chunk) = field.chunk().await? {
        size_bytes += chunk.len();
        if size_bytes > MAX_FILE_BYTES {
            let message = format!("content exceeds 15 MB ({MAX_FILE_BYTES} bytes)");
            return Err(ApiError::for_field("file", ErrorCode::FileTooLarge, message));
        }
        file.write_all(&chunk).await?;
    }
    // `sync_all` alone does not report the failure of the last buffered write.
    file.flush().await?;
    file.sync_all().await?;

    Ok(path)
}

/// Returns a safe file name that ends with `extension`, the extension of the detected type.
fn normalize_file_name(client_file_name: &str, extension: &str) -> String {
    // React Native percent-encodes the file name of a multipart part.
    let name = percent_encoding::percent_decode_str(client_file_name).decode_utf8_lossy();
    let stem = match name.rsplit_once('.') {
        Some((stem, suffix)) if KNOWN_EXTENSIONS.contains(&suffix.to_lowercase().as_str()) => stem,
        _ => &name,
    };
    format!("{}.{extension}", sanitize_file_stem(stem))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn extension_follows_the_detected_type() {
        assert_eq!(normalize_file_name("scan.PDF", "png"), "scan.png");
    }

    #[test]
    fn dots_inside_the_name_are_kept() {
        assert_eq!(normalize_file_name("COI 6.12.27", "pdf"), "COI 6.12.27.pdf");
    }

    #[test]
    fn percent_encoding_is_decoded() {
        assert_eq!(normalize_file_name("Caf%C3%A9%20COI.pdf", "pdf"), "Café COI.pdf");
    }
}
