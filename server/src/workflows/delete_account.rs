use axum::extract::State;
use axum::response::NoContent;
use sqlx::MySqlConnection;

use super::remove_member::end_membership;
use crate::accounts::lock_user;
use crate::auth::{Session, User};
use crate::email::discard_sign_in_emails;
use crate::error::{ApiError, ApiResult, ErrorCode, EventReference};
use crate::events::{EventStatus, lock_event};
use crate::files::expire_user_files;
use crate::members::{is_last_organizer, load_members};
use crate::realtime::{Room, SocketCommand};
use crate::state::AppState;
use crate::transaction::WriteTransaction;

/// Deletes the account at once. Fails with the events of which the user is the last organizer.
#[utoipa::path(delete, path = "/me", responses((status = NO_CONTENT)))]
pub async fn delete_account(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<NoContent> {
    let mut transaction = session.begin_write(&state).await?;
    let user = lock_user(&mut transaction, session.user_id).await?;
    transaction.execute_after_commit(SocketCommand::Disconnect(Room::User(user.id)));

    end_all_memberships(&mut transaction, &user).await?;
    detach_files(transaction.connection(), &user).await?;
    erase_personal_data(transaction.connection(), &user).await?;
    transaction.commit().await?;

    Ok(NoContent)
}

/// Ends the memberships of `user` and the pending invitations to the user's address.
async fn end_all_memberships(transaction: &mut WriteTransaction, user: &User) -> ApiResult<()> {
    // Locking events in id order prevents a deadlock with another account deletion.
    let memberships = sqlx::query!(
        "SELECT id, event_id
         FROM members
         WHERE (user_id = ? AND invite_state = 'accepted')
            OR (invited_email = ? AND invite_state = 'pending')
         ORDER BY event_id",
        user.id,
        user.email,
    )
    .fetch_all(transaction.connection())
    .await?;

    let mut blocking_events = Vec::new();
    for membership in memberships {
        let event = lock_event(transaction, membership.event_id).await?;
        let members = load_members(transaction.connection(), event.id).await?;
        if event.status == EventStatus::Active && is_last_organizer(&members, membership.id) {
            blocking_events.push(EventReference { id: event.id, name: event.name });
        } else if let Some(member) = members.iter().find(|member| member.id == membership.id) {
            end_membership(transaction, &event, member.id, member, None).await?;
        }
    }

    if !blocking_events.is_empty() {
        let message =
            format!("user is the last organizer of {} active events", blocking_events.len());
        return Err(ApiError {
            events: blocking_events,
            ..ApiError::new(ErrorCode::LastOrganizer, message)
        });
    }
    Ok(())
}

/// Removes the remaining references to the user's files, so that the cleanup job deletes them.
async fn detach_files(connection: &mut MySqlConnection, user: &User) -> sqlx::Result<()> {
    // Without the hints MySQL scans the tables, because it misjudges an index of mostly NULLs.
    sqlx::query!(
        "UPDATE files
         STRAIGHT_JOIN messages FORCE INDEX (attachment_key) ON attachment_key = files.file_key
         SET messages.attachment_key = NULL
         WHERE files.owner_user_id = ?",
        user.id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE files
         STRAIGHT_JOIN document_requests FORCE INDEX (form_file_key)
                    ON form_file_key = files.file_key
         SET document_requests.form_file_key = NULL
         WHERE files.owner_user_id = ?",
        user.id,
    )
    .execute(&mut *connection)
    .await?;
    expire_user_files(connection, user.id).await
}

async fn erase_personal_data(connection: &mut MySqlConnection, user: &User) -> sqlx::Result<()> {
    // Assigns the invitations that nobody accepted to the user, so that they are erased too.
    sqlx::query!(
        "UPDATE members SET user_id = ? WHERE invited_email = ? AND user_id IS NULL",
        user.id,
        user.email,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE members
         SET user_id = NULL, invited_email = NULL, company = NULL, is_account_deleted = TRUE
         WHERE user_id = ?",
        user.id,
    )
    .execute(&mut *connection)
    .await?;
    // The remaining rows are invitations that the user forwarded to another account.
    sqlx::query!("UPDATE members SET invited_email = NULL WHERE invited_email = ?", user.email)
        .execute(&mut *connection)
        .await?;

    sqlx::query!("DELETE FROM sign_in_codes WHERE email = ?", user.email)
        .execute(&mut *connection)
        .await?;
    discard_sign_in_emails(connection, &user.email).await?;
    sqlx::query!("DELETE FROM users WHERE id = ?", user.id).execute(connection).await?;
    Ok(())
}
