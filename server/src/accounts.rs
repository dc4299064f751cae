//! The signed-in user's profile and email preferences.

use axum::extract::State;
use serde::Deserialize;
use serde_with::rust::double_option;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::auth::{Role, Session, Trade, User, load_user};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Json;
use crate::input::{Label, PhoneNumber, Title, to_optional_text};
use crate::state::AppState;
use crate::transaction::WriteTransaction;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_profile))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfilePatch {
    role: Option<Role>,
    name: Option<Title>,
    company: Option<Label>,
    #[serde(default, with = "double_option")]
    trade: Option<Option<Trade>>,
    #[serde(default, with = "double_option")]
    phone: Option<Option<PhoneNumber>>,
    message_emails_on: Option<bool>,
    timeline_emails_on: Option<bool>,
}

/// Returns the signed-in user.
#[utoipa::path(get, path = "/me", responses((status = OK, body = User)))]
async fn get_profile(State(state): State<AppState>, session: Session) -> ApiResult<Json<User>> {
    Ok(Json(load_user(&state.pool, session.user_id).await?))
}

/// Locks and returns a user. A transaction locks its user before any event.
pub async fn lock_user(transaction: &mut WriteTransaction, user_id: Uuid) -> ApiResult<User> {
    sqlx::query!("SELECT id FROM users WHERE id = ? FOR UPDATE", user_id)
        .fetch_optional(transaction.connection())
        .await?;
    load_user(transaction.connection(), user_id).await
}

pub async fn apply_profile_patch(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    patch: ProfilePatch,
) -> ApiResult<User> {
    let current = lock_user(transaction, user_id).await?;
    let role = patch.role.or(current.role);
    let is_organizer = role.is_some_and(Role::is_organizer);
    let user = User {
        role,
        name: patch.name.map_or(current.name, String::from),
        company: patch.company.map_or(current.company, String::from),
        trade: patch.trade.unwrap_or(current.trade).filter(|_| !is_organizer),
        phone: patch.phone.map_or(current.phone, to_optional_text),
        message_emails_on: patch.message_emails_on.unwrap_or(current.message_emails_on),
        timeline_emails_on: patch.timeline_emails_on.unwrap_or(current.timeline_emails_on),
        ..current
    };

    sqlx::query!(
        "UPDATE users
         SET role = ?, name = ?, company = ?, trade = ?, phone = ?, message_emails_on = ?,
             timeline_emails_on = ?
         WHERE id = ?",
        user.role,
        user.name,
        user.company,
        user.trade,
        user.phone,
        user.message_emails_on,
        user.timeline_emails_on,
        user.id,
    )
    .execute(transaction.connection())
    .await?;
    Ok(user)
}

/// Returns the account role of `user` if that role may create events.
pub fn require_organizer_role(user: &User) -> ApiResult<Role> {
    user.role
        .filter(|role| role.is_organizer())
        .ok_or_else(|| ApiError::new(ErrorCode::Forbidden, "account role must be planner or venue"))
}
