use axum::extract::State;
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::MySqlExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::authorization::EventMember;
use crate::auth::{Role, Trade};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Json;
use crate::input::to_optional_text;
use crate::state::AppState;
use crate::time::get_current_time;

pub const INVITE_LIFETIME: TimeDelta = TimeDelta::days(14);
const DELETED_USER_NAME: &str = "Deleted user";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum InviteState {
    Pending,
    Accepted,
    Expired,
    Removed,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub id: Uuid,
    pub event_id: Uuid,
    pub user_id: Option<Uuid>,
    pub role: Role,
    /// A vendor's company or an organizer's name, or else the best identifier that the reader may see.
    pub display_name: String,
    /// Null until the invitation is accepted.
    pub name: Option<String>,
    pub company: Option<String>,
    pub trade: Option<Trade>,
    /// The address that receives this member's email: the account's once accepted.
    pub email: Option<String>,
    pub phone: Option<String>,
    pub invited_email: Option<String>,
    pub invite_code: Option<String>,
    pub invite_state: InviteState,
    pub invited_at: DateTime<Utc>,
    pub arrived_at: Option<DateTime<Utc>>,
    /// Whether the SMTP server permanently rejected the last email to this member.
    pub is_email_rejected: bool,
}

impl Member {
    pub fn is_removed(&self) -> bool {
        self.invite_state == InviteState::Removed
    }

    /// Returns whether the invitation is pending or expired.
    pub fn is_invited(&self) -> bool {
        matches!(self.invite_state, InviteState::Pending | InviteState::Expired)
    }

    pub fn is_current_vendor(&self) -> bool {
        self.role == Role::Vendor && !self.is_removed()
    }

    pub fn is_accepted_organizer(&self) -> bool {
        self.role.is_organizer() && self.invite_state == InviteState::Accepted
    }

    /// Removes the fields that a vendor may not read about another member.
    pub fn redact(self) -> Self {
        let is_contact = self.is_accepted_organizer();
        let redacted = Self {
            user_id: None,
            email: self.email.filter(|_| is_contact),
            phone: self.phone.filter(|_| is_contact),
            invited_email: None,
            invite_code: None,
            arrived_at: None,
            is_email_rejected: false,
            ..self
        };
        redacted.with_display_name()
    }

    fn with_display_name(self) -> Self {
        let (candidates, default_name) = match self.role {
            Role::Vendor => ([&self.company, &self.name, &self.email], "Vendor"),
            Role::Planner | Role::Venue => ([&self.name, &self.company, &self.email], "Organizer"),
        };
        let display_name =
            candidates.into_iter().find_map(Option::as_deref).unwrap_or(default_name);
        Self { display_name: display_name.to_owned(), ..self }
    }
}

/// Lists the members, including removed ones, whose names past messages still show.
#[utoipa::path(get, path = "/events/{eventId}/members", responses((status = OK, body = [Member])))]
pub async fn list_members(
    State(state): State<AppState>,
    reader: EventMember,
) -> ApiResult<Json<Vec<Member>>> {
    Ok(Json(load_visible_members(&state.pool, &reader).await?))
}

/// Loads all members with only the fields that `reader` may see.
pub async fn load_visible_members(
    executor: impl MySqlExecutor<'_>,
    reader: &EventMember,
) -> sqlx::Result<Vec<Member>> {
    let members = load_members(executor, reader.event_id).await?;
    let to_visible_member = |member: Member| {
        if reader.role.is_organizer() || member.id == reader.id { member } else { member.redact() }
    };
    Ok(members.into_iter().map(to_visible_member).collect())
}

/// Loads all members, ordered by role and id.
pub async fn load_members(
    executor: impl MySqlExecutor<'_>,
    event_id: Uuid,
) -> sqlx::Result<Vec<Member>> {
    let mut members = query_members(executor, event_id, None).await?;
    members.sort_by_key(|member| (member.role, member.id));
    Ok(members)
}

/// Loads a member who has not been removed.
pub async fn load_member(
    executor: impl MySqlExecutor<'_>,
    event_id: Uuid,
    member_id: Uuid,
) -> ApiResult<Member> {
    query_members(executor, event_id, Some(member_id))
        .await?
        .pop()
        .filter(|member| !member.is_removed())
        .ok_or_else(|| ApiError::not_found("member", member_id))
}

async fn query_members(
    executor: impl MySqlExecutor<'_>,
    event_id: Uuid,
    member_id: Option<Uuid>,
) -> sqlx::Result<Vec<Member>> {
    let now = get_current_time();
    sqlx::query!(
        "SELECT members.id, members.user_id, members.role, members.invited_email, members.company,
                members.trade, members.invite_code, members.invite_state, members.invited_at,
                members.arrived_at, members.is_email_rejected, members.is_account_deleted,
                users.name, users.company AS user_company, users.trade AS user_trade, users.email,
                users.phone
         FROM members
         LEFT JOIN users ON users.id = members.user_id
         WHERE members.event_id = ? AND (? IS NULL OR members.id = ?)",
        event_id,
        member_id,
        member_id,
    )
    .map(|row| {
        let is_expired =
            row.invite_state == InviteState::Pending && now - row.invited_at >= INVITE_LIFETIME;
        let member = Member {
            id: row.id,
            event_id,
            user_id: row.user_id,
            role: row.role,
            display_name: String::new(),
            name: to_optional_text(row.name)
                .or(row.is_account_deleted.then(|| DELETED_USER_NAME.to_owned())),
            company: to_optional_text(row.user_company).or(row.company),
            trade: row.trade.or(row.user_trade).filter(|_| row.role == Role::Vendor),
            email: row.email.or(row.invited_email.clone()),
            phone: row.phone,
            invited_email: row.invited_email,
            invite_code: row.invite_code,
            invite_state: if is_expired { InviteState::Expired } else { row.invite_state },
            invited_at: row.invited_at,
            arrived_at: row.arrived_at,
            is_email_rejected: row.is_email_rejected,
        };
        member.with_display_name()
    })
    .fetch_all(executor)
    .await
}

/// Loads the ids of the invited and accepted vendors.
pub async fn load_vendor_ids(
    executor: impl MySqlExecutor<'_>,
    event_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id
         FROM members
         WHERE event_id = ? AND role = 'vendor' AND invite_state <> 'removed'
         ORDER BY id",
        event_id,
    )
    .fetch_all(executor)
    .await
}

/// Fails, naming `field`, if `requested_ids` holds an id that is not in `vendor_ids`.
pub fn validate_vendor_ids(
    field: &str,
    requested_ids: &[Uuid],
    vendor_ids: &[Uuid],
) -> ApiResult<()> {
    match requested_ids.iter().find(|id| !vendor_ids.contains(id)) {
        Some(id) => Err(ApiError::for_field(
            field,
            ErrorCode::UnknownVendor,
            format!("{id} is not a vendor of this event"),
        )),
        None => Ok(()),
    }
}

/// Returns whether `member_id` is the only accepted organizer in `members`.
pub fn is_last_organizer(members: &[Member], member_id: Uuid) -> bool {
    members
        .iter()
        .filter(|member| member.is_accepted_organizer())
        .map(|member| member.id)
        .eq([member_id])
}
