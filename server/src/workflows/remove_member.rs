use axum::extract::State;
use axum::response::NoContent;
use serde::Deserialize;
use sqlx::MySqlConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::auth::Role;
use crate::briefs::delete_vendor_briefs;
use crate::documents::reassign_requests;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::Event;
use crate::extract::{Path, Query};
use crate::members::{
    Audience, EventMember, Member, invalidate_invitations, invalidate_resources,
    invalidate_resources_for_users, is_last_organizer, load_member, load_members, load_vendor_ids,
    validate_vendor_ids,
};
use crate::messages::leave_conversations;
use crate::realtime::{Resource, SocketCommand};
use crate::requirements::delete_vendor_answers;
use crate::state::AppState;
use crate::timeline::reassign_tags;
use crate::transaction::WriteTransaction;

/// The resources whose content depends on who is a member and in which role.
pub const MEMBERSHIP_RESOURCES: &[Resource] = &[
    Resource::Event,
    Resource::Members,
    Resource::Documents,
    Resource::Requirements,
    Resource::Briefs,
    Resource::Conversations,
];

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct Removal {
    /// A vendor who takes over the removed vendor's tags and document requests.
    replacement_id: Option<Uuid>,
}

/// Removes a member. Any member can remove themselves, except the last organizer.
#[utoipa::path(delete, path = "/events/{eventId}/members/{memberId}", params(Removal),
    responses((status = NO_CONTENT)))]
pub async fn remove_member(
    State(state): State<AppState>,
    actor: EventMember,
    Path((event_id, member_id)): Path<(Uuid, Uuid)>,
    Query(Removal { replacement_id }): Query<Removal>,
) -> ApiResult<NoContent> {
    actor.require_self_or_organizer(member_id)?;

    let (mut transaction, event) = actor.begin_write(&state).await?;
    let member = load_member(transaction.connection(), event_id, member_id).await?;
    require_other_organizer(transaction.connection(), &member).await?;
    if let Some(replacement_id) = replacement_id {
        actor.require_organizer()?;
        let mut vendor_ids = load_vendor_ids(transaction.connection(), event_id).await?;
        vendor_ids.retain(|id| *id != member_id);
        validate_vendor_ids("replacementId", &[replacement_id], &vendor_ids)?;
    }
    end_membership(&mut transaction, &event, actor.id, &member, replacement_id).await?;
    transaction.commit().await?;

    Ok(NoContent)
}

/// Fails if `member` is the last accepted organizer.
pub async fn require_other_organizer(
    connection: &mut MySqlConnection,
    member: &Member,
) -> ApiResult<()> {
    if is_last_organizer(&load_members(connection, member.event_id).await?, member.id) {
        let message = format!("member {} is the last organizer of this event", member.id);
        return Err(ApiError::new(ErrorCode::LastOrganizer, message));
    }
    Ok(())
}

pub async fn end_membership(
    transaction: &mut WriteTransaction,
    event: &Event,
    author_id: Uuid,
    member: &Member,
    replacement_id: Option<Uuid>,
) -> ApiResult<()> {
    // Queued first, so that the member's sockets receive none of the following emits.
    if let Some(user_id) = member.user_id {
        transaction.execute_after_commit(SocketCommand::LeaveEvent { user_id, event_id: event.id });
        invalidate_resources_for_users(transaction, event.id, &[Resource::Event], &[user_id]);
    }
    invalidate_invitations(transaction, event.id).await?;

    sqlx::query!(
        "UPDATE members
         SET invite_state = 'removed', invite_code = NULL, arrived_at = NULL
         WHERE id = ?",
        member.id,
    )
    .execute(transaction.connection())
    .await?;
    leave_conversations(transaction.connection(), member.id).await?;
    if member.role == Role::Vendor {
        remove_vendor_data(transaction, event, author_id, member.id, replacement_id).await?;
    }
    Ok(invalidate_resources(transaction, event.id, MEMBERSHIP_RESOURCES, Audience::AllMembers)
        .await?)
}

/// Removes a vendor's tags, submissions, answers and briefs.
pub async fn remove_vendor_data(
    transaction: &mut WriteTransaction,
    event: &Event,
    author_id: Uuid,
    vendor_id: Uuid,
    replacement_id: Option<Uuid>,
) -> ApiResult<()> {
    reassign_tags(transaction, event, author_id, vendor_id, replacement_id).await?;
    reassign_requests(transaction, event.id, author_id, vendor_id, replacement_id).await?;
    delete_vendor_answers(transaction.connection(), vendor_id).await?;
    delete_vendor_briefs(transaction.connection(), vendor_id).await?;
    Ok(())
}
