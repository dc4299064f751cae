use std::path::PathBuf;

use serde::Serialize;
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::config::Config;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::time::get_current_time;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoredFile {
    pub file_key: Uuid,
    pub file_name: String,
    pub mime: String,
    pub size_bytes: i32,
}

/// A file belongs to a user, to a membership (through its vendor link), or to both.
#[derive(Clone, Copy)]
pub struct FileOwner {
    pub user_id: Option<Uuid>,
    pub member_id: Option<Uuid>,
}

pub fn get_file_path(config: &Config, file_key: Uuid) -> PathBuf {
    config.upload_directory.join(file_key.to_string())
}

/// Returns the file if `owner` uploaded it. The error names the request field `field`.
pub async fn load_owned_file(
    connection: &mut MySqlConnection,
    file_key: Uuid,
    owner: FileOwner,
    field: &str,
) -> ApiResult<StoredFile> {
    sqlx::query_as!(
        StoredFile,
        "SELECT file_key, file_name, mime, size_bytes
         FROM files
         WHERE file_key = ? AND (owner_user_id = ? OR owner_member_id = ?)
         LOCK IN SHARE MODE",
        file_key,
        owner.user_id,
        owner.member_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        let message = format!("file {file_key} was not uploaded by this user");
        ApiError::for_field(field, ErrorCode::UnknownFile, message)
    })
}

/// Makes `user_id` an owner of the files uploaded through the vendor link of `member_id`.
pub async fn assign_member_files(
    connection: &mut MySqlConnection,
    member_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE files SET owner_user_id = ? WHERE owner_member_id = ?",
        user_id,
        member_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Anonymizes the files of `user_id` and lets the next cleanup job delete them.
pub async fn expire_user_files(
    connection: &mut MySqlConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE files
         SET owner_user_id = NULL, owner_member_id = NULL, file_name = '', retained_until = ?
         WHERE owner_user_id = ?",
        get_current_time(),
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
