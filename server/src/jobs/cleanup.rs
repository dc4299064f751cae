use std::io::ErrorKind;
use std::path::Path;

use chrono::{DateTime, TimeDelta, Utc};

use crate::auth::SESSION_IDLE_TIMEOUT;
use crate::error::ApiResult;
use crate::files::get_file_path;
use crate::state::AppState;

const IDEMPOTENCY_KEY_RETENTION: TimeDelta = TimeDelta::days(90);
const TEMPORARY_FILE_RETENTION: TimeDelta = TimeDelta::hours(1);

/// Deletes expired sign-in codes, sessions, idempotency keys and unreferenced files.
pub async fn delete_expired_data(state: &AppState, now: DateTime<Utc>) -> ApiResult<()> {
    sqlx::query!("DELETE FROM sign_in_codes WHERE expires_at <= ?", now)
        .execute(&state.pool)
        .await?;
    sqlx::query!("DELETE FROM sessions WHERE last_used_at <= ?", now - SESSION_IDLE_TIMEOUT)
        .execute(&state.pool)
        .await?;
    sqlx::query!(
        "DELETE FROM idempotency_keys WHERE created_at <= ?",
        now - IDEMPOTENCY_KEY_RETENTION
    )
    .execute(&state.pool)
    .await?;

    delete_unreferenced_files(state, now).await?;
    delete_interrupted_uploads(state, now).await
}

async fn delete_unreferenced_files(state: &AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let file_keys = sqlx::query_scalar!(
        "SELECT file_key
         FROM files
         WHERE retained_until <= ?
           AND NOT EXISTS (SELECT 1 FROM submissions WHERE file_key = files.file_key)
           AND NOT EXISTS (SELECT 1 FROM messages WHERE attachment_key = files.file_key)
           AND NOT EXISTS (SELECT 1 FROM document_requests WHERE form_file_key = files.file_key)
           AND NOT EXISTS (SELECT 1 FROM venue_document_rules WHERE form_file_key = files.file_key)",
        now,
    )
    .fetch_all(&state.pool)
    .await?;

    for file_key in file_keys {
        // The foreign keys reject the deletion if a reference has appeared since the query.
        let mut transaction = state.pool.begin().await?;
        sqlx::query!("DELETE FROM files WHERE file_key = ?", file_key)
            .execute(&mut *transaction)
            .await?;
        remove_file_if_present(&get_file_path(&state.config, file_key)).await?;
        transaction.commit().await?;
    }
    Ok(())
}

/// Deletes the temporary files that a killed process left behind.
async fn delete_interrupted_uploads(state: &AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let mut entries = tokio::fs::read_dir(state.config.get_temporary_directory()).await?;
    while let Some(entry) = entries.next_entry().await? {
        // An upload in progress can complete between the listing and this call.
        let Ok(metadata) = entry.metadata().await else { continue };
        if now - DateTime::<Utc>::from(metadata.modified()?) > TEMPORARY_FILE_RETENTION {
            remove_file_if_present(&entry.path()).await?;
        }
    }
    Ok(())
}

async fn remove_file_if_present(path: &Path) -> std::io::Result<()> {
    match tokio::fs::remove_file(path).await {
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
        result => result,
    }
}
