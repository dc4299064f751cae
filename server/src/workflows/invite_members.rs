use std::collections::HashSet;

use axum::extract::State;
use itertools::Itertools;
use serde::Deserialize;
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::{Role, Trade};
use crate::documents::{
    DocumentRequest, RequestSummary, assign_common_requests, load_requests, load_submissions,
};
use crate::email::{MemberEmail, enqueue_member_emails};
use crate::error::{ApiError, ApiResult, ErrorCode, ensure_within_limit};
use crate::events::Event;
use crate::extract::{Created, Json, Path};
use crate::input::{EmailAddress, Label, to_optional_text};
use crate::members::{
    Audience, EventMember, EventOrganizer, Member, NewMember, insert_members,
    invalidate_invitations, invalidate_resources, load_member, load_members, renew_invite_code,
};
use crate::realtime::Resource;
use crate::state::AppState;
use crate::transaction::WriteTransaction;

const MAX_MEMBER_COUNT: usize = 500;

#[derive(Deserialize, ToSchema)]
pub struct NewInvitation {
    id: Uuid,
    email: EmailAddress,
    role: Role,
    company: Option<Label>,
    trade: Option<Trade>,
}

#[derive(Deserialize, ToSchema)]
pub struct NewInvitations {
    members: Vec<NewInvitation>,
}

impl From<NewInvitation> for NewMember {
    fn from(invitation: NewInvitation) -> Self {
        Self {
            id: invitation.id,
            user_id: None,
            email: invitation.email.as_str().to_owned(),
            role: invitation.role,
            company: to_optional_text(invitation.company),
            trade: invitation.trade,
        }
    }
}

/// Invites one address by email.
#[utoipa::path(post, path = "/events/{eventId}/members", request_body = NewInvitation,
    responses((status = CREATED, body = Member)))]
pub async fn invite_member(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Json(body): Json<NewInvitation>,
) -> ApiResult<Created<Member>> {
    Ok(Created(create_invitations(&state, &organizer, vec![body.into()]).await?.remove(0)))
}

/// Invites several addresses atomically.
#[utoipa::path(post, path = "/events/{eventId}/members/batch", request_body = NewInvitations,
    responses((status = CREATED, body = [Member])))]
pub async fn invite_members(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Json(body): Json<NewInvitations>,
) -> ApiResult<Created<Vec<Member>>> {
    let new_members = body.members.into_iter().map_into().collect();
    Ok(Created(create_invitations(&state, &organizer, new_members).await?))
}

/// Emails a pending or expired invitation again with a new code, which invalidates the old one.
#[utoipa::path(post, path = "/events/{eventId}/members/{memberId}/invitation",
    responses((status = OK, body = Member)))]
pub async fn resend_invitation(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Path((event_id, member_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<Member>> {
    let (mut transaction, event) = organizer.begin_write(&state).await?;
    let member = load_member(transaction.connection(), event_id, member_id).await?;
    require_invited(&member)?;
    let member = renew_invitation(&state, &mut transaction, &event, &organizer, member_id).await?;
    invalidate_resources(&mut transaction, event_id, &[Resource::Members], Audience::AllMembers)
        .await?;
    transaction.commit().await?;

    Ok(Json(member))
}

async fn create_invitations(
    state: &AppState,
    organizer: &EventMember,
    new_members: Vec<NewMember>,
) -> ApiResult<Vec<Member>> {
    let (mut transaction, event) = organizer.begin_write(state).await?;
    let mut members = load_members(transaction.connection(), event.id).await?;
    members.retain(|member| !member.is_removed());
    ensure_within_limit("members", members.len() + new_members.len(), MAX_MEMBER_COUNT)?;
    validate_new_emails(&members, new_members.iter().map(|member| member.email.as_str()))?;
    consume_invitation_quota(state, organizer, new_members.len())?;

    insert_members(transaction.connection(), &event, &new_members).await?;
    let mut invited_members = load_members(transaction.connection(), event.id).await?;
    invited_members
        .retain(|member| new_members.iter().any(|new_member| new_member.id == member.id));

    let vendor_ids = invited_members
        .iter()
        .filter(|member| member.is_current_vendor())
        .map(|member| member.id)
        .collect_vec();
    let requests = assign_common_requests(transaction.connection(), event.id, &vendor_ids).await?;
    let emails = invited_members
        .iter()
        .map(|member| create_invitation_email(organizer, member, &requests))
        .collect_vec();
    enqueue_member_emails(&mut transaction, &emails).await?;

    invalidate_resources(
        &mut transaction,
        event.id,
        &[Resource::Members, Resource::Event],
        Audience::AllMembers,
    )
    .await?;
    invalidate_resources(
        &mut transaction,
        event.id,
        &[Resource::Documents],
        Audience::OrganizersAnd(&[]),
    )
    .await?;
    invalidate_invitations(&mut transaction, event.id).await?;
    transaction.commit().await?;

    Ok(invited_members)
}

/// Issues a new code for `member_id`, emails it and returns the updated member.
pub async fn renew_invitation(
    state: &AppState,
    transaction: &mut WriteTransaction,
    event: &Event,
    organizer: &EventMember,
    member_id: Uuid,
) -> ApiResult<Member> {
    consume_invitation_quota(state, organizer, 1)?;
    renew_invite_code(transaction.connection(), member_id).await?;
    let member = load_member(transaction.connection(), event.id, member_id).await?;

    let submissions = load_submissions(transaction.connection(), event, Some(member_id)).await?;
    let mut requests = load_requests(transaction.connection(), event.id).await?;
    requests.retain(|request| {
        submissions.iter().any(|submission| {
            submission.request_id == request.id && submission.status.needs_upload()
        })
    });
    enqueue_member_emails(transaction, &[create_invitation_email(organizer, &member, &requests)])
        .await?;
    invalidate_invitations(transaction, event.id).await?;
    Ok(member)
}

pub fn require_invited(member: &Member) -> ApiResult<()> {
    if !member.is_invited() {
        return Err(ApiError::new(
            ErrorCode::InvalidState,
            format!("member {} has already accepted", member.id),
        ));
    }
    Ok(())
}

/// Fails if one of `new_emails` repeats or belongs to a member who has not been removed.
pub fn validate_new_emails<'a>(
    members: &'a [Member],
    new_emails: impl IntoIterator<Item = &'a str>,
) -> ApiResult<()> {
    let mut emails: HashSet<_> = members
        .iter()
        .filter(|member| !member.is_removed())
        .filter_map(|member| member.email.as_deref())
        .collect();
    match new_emails.into_iter().find(|email| !emails.insert(email)) {
        Some(email) => Err(ApiError::for_field(
            "email",
            ErrorCode::AlreadyMember,
            format!("{email} is already a member"),
        )),
        None => Ok(()),
    }
}

fn consume_invitation_quota(
    state: &AppState,
    organizer: &EventMember,
    invitation_count: usize,
) -> ApiResult<()> {
    state.rate_limits.invitations_per_user.consume(organizer.require_user_id()?, invitation_count)
}

/// `vendor_requests` are listed only if `member` is a vendor.
fn create_invitation_email(
    organizer: &EventMember,
    member: &Member,
    vendor_requests: &[DocumentRequest],
) -> MemberEmail {
    let requests = vendor_requests
        .iter()
        .filter(|_| member.role == Role::Vendor)
        .map(RequestSummary::from)
        .collect_vec();
    MemberEmail {
        recipient_id: member.id,
        sender_id: Some(organizer.id),
        template: "invitation",
        parameters: json!({ "code": member.invite_code, "requests": requests }),
    }
}
