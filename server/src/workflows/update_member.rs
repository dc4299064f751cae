use axum::extract::State;
use serde::Deserialize;
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

use super::invite_members::{renew_invitation, require_invited, validate_new_emails};
use super::remove_member::{MEMBERSHIP_RESOURCES, remove_vendor_data, require_other_organizer};
use crate::auth::{Role, Trade};
use crate::documents::assign_common_requests;
use crate::error::ApiResult;
use crate::events::Event;
use crate::extract::{Json, Path};
use crate::input::{EmailAddress, Label, to_optional_text};
use crate::members::{
    Audience, EventOrganizer, Member, invalidate_invitations, invalidate_resources, load_member,
    load_members, rotate_member_tokens,
};
use crate::state::AppState;
use crate::transaction::WriteTransaction;

#[derive(Deserialize, ToSchema)]
pub struct MemberPatch {
    role: Option<Role>,
    /// Only before acceptance. Sends a new invitation and invalidates the old code and link.
    email: Option<EmailAddress>,
    /// Shown unless the member's account has a company.
    #[serde(default, with = "double_option")]
    company: Option<Option<Label>>,
    /// Overrides the trade of the member's account.
    #[serde(default, with = "double_option")]
    trade: Option<Option<Trade>>,
}

/// Changes a member's role, invited address, company or trade.
#[utoipa::path(patch, path = "/events/{eventId}/members/{memberId}", request_body = MemberPatch,
    responses((status = OK, body = Member)))]
pub async fn update_member(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Path((event_id, member_id)): Path<(Uuid, Uuid)>,
    Json(patch): Json<MemberPatch>,
) -> ApiResult<Json<Member>> {
    let (mut transaction, event) = organizer.begin_write(&state).await?;
    let member = load_member(transaction.connection(), event_id, member_id).await?;

    if let Some(company) = patch.company {
        sqlx::query!(
            "UPDATE members SET company = ? WHERE id = ?",
            to_optional_text(company),
            member_id
        )
        .execute(transaction.connection())
        .await?;
    }
    if let Some(trade) = patch.trade {
        sqlx::query!("UPDATE members SET trade = ? WHERE id = ?", trade, member_id)
            .execute(transaction.connection())
            .await?;
    }
    if let Some(role) = patch.role.filter(|role| *role != member.role) {
        change_role(&mut transaction, &event, organizer.id, &member, role).await?;
    }
    if let Some(email) = patch.email.filter(|email| Some(email.as_str()) != member.email.as_deref())
    {
        change_invited_email(&mut transaction, &member, &email).await?;
        renew_invitation(&state, &mut transaction, &event, &organizer, member_id).await?;
    }

    invalidate_resources(&mut transaction, event_id, MEMBERSHIP_RESOURCES, Audience::AllMembers)
        .await?;
    let member = load_member(transaction.connection(), event_id, member_id).await?;
    transaction.commit().await?;

    Ok(Json(member))
}

async fn change_role(
    transaction: &mut WriteTransaction,
    event: &Event,
    author_id: Uuid,
    member: &Member,
    role: Role,
) -> ApiResult<()> {
    if member.role == Role::Vendor {
        remove_vendor_data(transaction, event, author_id, member.id, None).await?;
    }
    if role == Role::Vendor {
        require_other_organizer(transaction.connection(), member).await?;
        assign_common_requests(transaction.connection(), event.id, &[member.id]).await?;
    }

    sqlx::query!("UPDATE members SET role = ? WHERE id = ?", role, member.id)
        .execute(transaction.connection())
        .await?;
    Ok(rotate_member_tokens(transaction.connection(), member.id).await?)
}

async fn change_invited_email(
    transaction: &mut WriteTransaction,
    member: &Member,
    email: &EmailAddress,
) -> ApiResult<()> {
    require_invited(member)?;
    let members = load_members(transaction.connection(), member.event_id).await?;
    validate_new_emails(&members, [email.as_str()])?;

    invalidate_invitations(transaction, member.event_id).await?;
    sqlx::query!("UPDATE members SET invited_email = ? WHERE id = ?", email.as_str(), member.id)
        .execute(transaction.connection())
        .await?;
    Ok(rotate_member_tokens(transaction.connection(), member.id).await?)
}
