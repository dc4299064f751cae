use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::MySqlExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, Serialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Role {
    Planner,
    Venue,
    Vendor,
}

impl Role {
    pub fn is_organizer(self) -> bool {
        self != Self::Vendor
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Trade {
    Catering,
    Av,
    Photo,
    Florist,
    Rentals,
    Music,
    Other,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    /// Null until the profile is complete. Decides only who may create events.
    pub role: Option<Role>,
    pub name: String,
    pub company: String,
    pub trade: Option<Trade>,
    pub phone: Option<String>,
    pub message_emails_on: bool,
    pub timeline_emails_on: bool,
    pub created_at: DateTime<Utc>,
}

pub async fn load_user(executor: impl MySqlExecutor<'_>, user_id: Uuid) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        "SELECT id, email, role, name, company, trade, phone, message_emails_on,
                timeline_emails_on, created_at
         FROM users
         WHERE id = ?",
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::new(ErrorCode::Unauthenticated, format!("user {user_id} is deleted")))
}
