//! Membership rows: their creation, invite codes and the invitations of an address.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::audience::invalidate_resources_for_users;
use super::member::{INVITE_LIFETIME, InviteState};
use crate::auth::{Role, Session, Trade};
use crate::database::insert_rows;
use crate::error::{ApiResult, is_unique_violation};
use crate::events::Event;
use crate::extract::Json;
use crate::realtime::Resource;
use crate::secrets::{generate_invite_code, generate_token};
use crate::state::AppState;
use crate::time::{TimeZone, get_current_time};
use crate::transaction::WriteTransaction;

/// A random invite code can equal a pending one, so a unique violation is retried with new codes.
const MAX_CODE_RETRY_COUNT: usize = 3;

pub struct NewMember {
    pub id: Uuid,
    /// Set for the creator of an event, who needs no invitation.
    pub user_id: Option<Uuid>,
    pub email: String,
    pub role: Role,
    pub company: Option<String>,
    pub trade: Option<Trade>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invitation {
    /// The member id.
    id: Uuid,
    code: String,
    role: Role,
    event_id: Uuid,
    event_name: String,
    starts_at: DateTime<Utc>,
    time_zone: TimeZone,
    venue_name: String,
}

/// Lists the unexpired invitations to the signed-in address.
#[utoipa::path(get, path = "/invitations", responses((status = OK, body = [Invitation])))]
pub async fn list_invitations(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<Vec<Invitation>>> {
    let invitations = sqlx::query_as!(
        Invitation,
        "SELECT members.id, members.invite_code AS `code!`, members.role, members.event_id,
                events.name AS event_name, events.starts_at, events.time_zone, events.venue_name
         FROM users
         JOIN members ON members.invited_email = users.email
         JOIN events ON events.id = members.event_id
         WHERE users.id = ? AND members.invite_state = 'pending' AND members.invited_at > ?
           AND events.status <> 'cancelled'
           AND NOT EXISTS (SELECT 1
                           FROM members AS accepted
                           WHERE accepted.user_id = users.id AND accepted.event_id = events.id
                             AND accepted.invite_state = 'accepted')
         ORDER BY events.starts_at",
        session.user_id,
        get_current_time() - INVITE_LIFETIME,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(invitations))
}

pub async fn insert_members(
    connection: &mut MySqlConnection,
    event: &Event,
    members: &[NewMember],
) -> sqlx::Result<()> {
    let now = get_current_time();
    let mut retry_count = 0;
    loop {
        let result = insert_rows(
            connection,
            "INSERT INTO members (id, event_id, user_id, role, invited_email, company, trade,
                                  invite_code, invite_state, invited_at, link_token,
                                  calendar_token, digest_revision) {values}",
            members,
            |values, member| {
                let (invite_code, invite_state) = match member.user_id {
                    Some(_) => (None, InviteState::Accepted),
                    None => (Some(generate_invite_code()), InviteState::Pending),
                };
                values
                    .push_bind(member.id)
                    .push_bind(event.id)
                    .push_bind(member.user_id)
                    .push_bind(member.role)
                    .push_bind(&member.email)
                    .push_bind(&member.company)
                    .push_bind(member.trade)
                    .push_bind(invite_code)
                    .push_bind(invite_state)
                    .push_bind(now)
                    .push_bind(generate_token())
                    .push_bind(generate_token())
                    .push_bind(event.timeline_revision);
            },
        )
        .await;
        match result {
            Err(error) if is_unique_violation(&error) && retry_count < MAX_CODE_RETRY_COUNT => {
                retry_count += 1
            }
            result => return result,
        }
    }
}

/// Replaces the invite code of `member_id` and restarts its lifetime.
pub async fn renew_invite_code(
    connection: &mut MySqlConnection,
    member_id: Uuid,
) -> sqlx::Result<()> {
    loop {
        let result = sqlx::query!(
            "UPDATE members
             SET invite_code = ?, invited_at = ?, is_email_rejected = FALSE
             WHERE id = ?",
            generate_invite_code(),
            get_current_time(),
            member_id,
        )
        .execute(&mut *connection)
        .await;
        if !result.as_ref().is_err_and(is_unique_violation) {
            return result.map(drop);
        }
    }
}

/// Invalidates the vendor link and the calendar feed of `member_id`.
pub async fn rotate_member_tokens(
    connection: &mut MySqlConnection,
    member_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE members SET link_token = ?, calendar_token = ? WHERE id = ?",
        generate_token(),
        generate_token(),
        member_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Tells each account that now has a pending invitation to `event_id` to refetch its invitations.
pub async fn invalidate_invitations(
    transaction: &mut WriteTransaction,
    event_id: Uuid,
) -> sqlx::Result<()> {
    let user_ids = sqlx::query_scalar!(
        "SELECT users.id
         FROM members
         JOIN users ON users.email = members.invited_email
         WHERE members.event_id = ? AND members.invite_state = 'pending'",
        event_id,
    )
    .fetch_all(transaction.connection())
    .await?;
    invalidate_resources_for_users(transaction, event_id, &[Resource::Invitations], &user_ids);
    Ok(())
}
