use axum::extract::State;
use axum::response::Response;
use sqlx::MySqlPool;
use uuid::Uuid;

use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::extract::Path;
use crate::files::stream_file;
use crate::state::AppState;

/// Downloads a file.
#[utoipa::path(get, path = "/files/{fileKey}",
    responses((status = OK, content_type = "application/octet-stream")))]
pub async fn download_file(
    State(state): State<AppState>,
    session: Session,
    Path(file_key): Path<Uuid>,
) -> ApiResult<Response> {
    if !is_file_readable(&state.pool, file_key, session.user_id).await? {
        return Err(ApiError::not_found("file", file_key));
    }
    stream_file(&state, file_key).await
}

/// Returns whether `user_id` uploaded the file, or may read it as a submission (organizers), as a
/// blank form (organizers and the request's vendors) or as an attachment (participants).
async fn is_file_readable(pool: &MySqlPool, file_key: Uuid, user_id: Uuid) -> sqlx::Result<bool> {
    let row = sqlx::query!(
        "WITH reader AS (SELECT id, event_id, role
                         FROM members
                         WHERE user_id = ? AND invite_state = 'accepted')
         SELECT file_key
         FROM files
         WHERE file_key = ? AND (
             owner_user_id = ?
             OR EXISTS (SELECT 1
                        FROM submissions
                        JOIN reader ON reader.event_id = submissions.event_id
                        WHERE submissions.file_key = files.file_key AND reader.role <> 'vendor')
             OR EXISTS (SELECT 1
                        FROM document_requests
                        JOIN reader ON reader.event_id = document_requests.event_id
                        LEFT JOIN submissions ON submissions.request_id = document_requests.id
                                             AND submissions.vendor_id = reader.id
                        WHERE document_requests.form_file_key = files.file_key
                          AND (reader.role <> 'vendor' OR submissions.id IS NOT NULL))
             OR EXISTS (SELECT 1
                        FROM messages
                        JOIN participants USING (conversation_id)
                        JOIN reader ON reader.id = participants.member_id
                        WHERE messages.attachment_key = files.file_key))",
        user_id,
        file_key,
        user_id,
    )
    .fetch_optional(pool)
    .await?;
    Ok(row.is_some())
}
