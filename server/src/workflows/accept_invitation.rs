use std::net::SocketAddr;

use axum::extract::{ConnectInfo, State};
use serde::Deserialize;
use utoipa::ToSchema;

use super::list_events::{EventSummary, load_event_summary};
use crate::accounts::lock_user;
use crate::auth::{Session, User};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::lock_event;
use crate::extract::Json;
use crate::files::assign_member_files;
use crate::members::{
    Audience, InviteState, Member, invalidate_invitations, invalidate_resources,
    invalidate_resources_for_users, load_members,
};
use crate::messages::join_broadcast_channel;
use crate::realtime::Resource;
use crate::secrets::normalize_code;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
pub struct InvitationAcceptance {
    /// May contain spaces, hyphens and lowercase letters.
    code: String,
}

/// Redeems an invite code and returns its event.
#[utoipa::path(post, path = "/invitations/accept", request_body = InvitationAcceptance,
    responses((status = OK, body = EventSummary)))]
pub async fn accept_invitation(
    State(state): State<AppState>,
    ConnectInfo(peer_address): ConnectInfo<SocketAddr>,
    session: Session,
    Json(body): Json<InvitationAcceptance>,
) -> ApiResult<Json<EventSummary>> {
    // Counting first and refunding later keeps concurrent guesses within the limits.
    let limits = &state.rate_limits;
    limits.invalid_invite_codes_per_user.consume(session.user_id, 1)?;
    limits.invalid_invite_codes_per_ip.consume(peer_address.ip(), 1)?;

    let result = redeem_code(&state, &session, &normalize_code(&body.code)).await;

    if !result.as_ref().is_err_and(|error| error.code == ErrorCode::InvalidInviteCode) {
        limits.invalid_invite_codes_per_user.refund(session.user_id);
        limits.invalid_invite_codes_per_ip.refund(peer_address.ip());
    }
    result.map(Json)
}

async fn redeem_code(state: &AppState, session: &Session, code: &str) -> ApiResult<EventSummary> {
    let mut transaction = session.begin_write(state).await?;
    let user = lock_user(&mut transaction, session.user_id).await?;
    let event_id = sqlx::query_scalar!("SELECT event_id FROM members WHERE invite_code = ?", code)
        .fetch_optional(transaction.connection())
        .await?
        .ok_or_else(create_invalid_code_error)?;

    lock_event(&mut transaction, event_id).await?;
    let members = load_members(transaction.connection(), event_id).await?;
    let member_id = find_redeemable_member(&members, &user, code)?.id;

    invalidate_invitations(&mut transaction, event_id).await?;
    sqlx::query!(
        "UPDATE members
         SET user_id = ?, invite_state = 'accepted', invite_code = NULL, is_email_rejected = FALSE
         WHERE id = ?",
        user.id,
        member_id,
    )
    .execute(transaction.connection())
    .await?;
    assign_member_files(transaction.connection(), member_id, user.id).await?;
    join_broadcast_channel(transaction.connection(), event_id, member_id).await?;

    invalidate_resources_for_users(&mut transaction, event_id, &[Resource::Event], &[user.id]);
    invalidate_resources(
        &mut transaction,
        event_id,
        &[Resource::Members, Resource::Conversations],
        Audience::AllMembers,
    )
    .await?;
    let summary = load_event_summary(transaction.connection(), member_id).await?;
    transaction.commit().await?;

    Ok(summary)
}

fn find_redeemable_member<'a>(
    members: &'a [Member],
    user: &User,
    code: &str,
) -> ApiResult<&'a Member> {
    let member = members
        .iter()
        .find(|member| member.invite_code.as_deref() == Some(code))
        .ok_or_else(create_invalid_code_error)?;

    if member.invite_state == InviteState::Expired {
        return Err(ApiError::for_field("code", ErrorCode::InviteExpired, "older than 14 days"));
    }
    if member.role.is_organizer() && member.invited_email.as_ref() != Some(&user.email) {
        let message = "an organizer's code works only for the invited address";
        return Err(ApiError::for_field("code", ErrorCode::InviteEmailMismatch, message));
    }
    if members.iter().any(|other| other.user_id == Some(user.id) && !other.is_removed()) {
        let message = format!("user {} is already a member of this event", user.id);
        return Err(ApiError::for_field("code", ErrorCode::AlreadyMember, message));
    }
    Ok(member)
}

fn create_invalid_code_error() -> ApiError {
    ApiError::for_field("code", ErrorCode::InvalidInviteCode, "unknown or already used")
}
