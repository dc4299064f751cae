//! The extractors that authorize every route below `/events/{eventId}`.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use serde::Deserialize;
use uuid::Uuid;

use crate::auth::{Credentials, Role, SessionRow};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::{Event, lock_event};
use crate::extract::Path;
use crate::files::FileOwner;
use crate::state::AppState;
use crate::transaction::{IdempotencyKey, WriteTransaction};

/// The member who makes a request. As an extractor it responds with 404 to a non-member.
#[derive(Clone)]
pub struct EventMember {
    pub id: Uuid,
    pub event_id: Uuid,
    pub role: Role,
    /// `None` for a vendor without an account, who uses the vendor link.
    pub user_id: Option<Uuid>,
    pub idempotency_key: Option<IdempotencyKey>,
}

/// Extractor for a planner or venue member. It responds with 403 to a vendor.
pub struct EventOrganizer(pub EventMember);

impl EventMember {
    /// Verifies the session and the membership with one query.
    pub async fn authorize(
        state: &AppState,
        credentials: Credentials,
        event_id: Uuid,
    ) -> ApiResult<Self> {
        let row = sqlx::query!(
            "SELECT sessions.user_id, sessions.last_used_at, members.id, members.role
             FROM sessions
             LEFT JOIN members ON members.user_id = sessions.user_id
                              AND members.event_id = ?
                              AND members.invite_state = 'accepted'
             WHERE sessions.token_hash = ?",
            event_id,
            credentials.token_hash,
        )
        .fetch_optional(&state.pool)
        .await?;

        let session_row = row
            .as_ref()
            .map(|row| SessionRow { user_id: row.user_id, last_used_at: row.last_used_at });
        let session = credentials.into_session(state, session_row).await?;
        let (id, role) = row
            .and_then(|row| row.id.zip(row.role))
            .ok_or_else(|| ApiError::not_found("event", event_id))?;

        Ok(Self {
            id,
            event_id,
            role,
            user_id: Some(session.user_id),
            idempotency_key: session.idempotency_key,
        })
    }

    /// Opens a write transaction and locks the event.
    pub async fn begin_write(&self, state: &AppState) -> ApiResult<(WriteTransaction, Event)> {
        let mut transaction = WriteTransaction::begin(state, self.idempotency_key.as_ref()).await?;
        let event = lock_event(&mut transaction, self.event_id).await?;
        Ok((transaction, event))
    }

    /// Returns the vendor id to which this member's reads are restricted; `None` for an organizer.
    pub fn get_vendor_filter(&self) -> Option<Uuid> {
        (self.role == Role::Vendor).then_some(self.id)
    }

    pub fn to_file_owner(&self) -> FileOwner {
        FileOwner { user_id: self.user_id, member_id: Some(self.id) }
    }

    pub fn require_user_id(&self) -> ApiResult<Uuid> {
        self.user_id.ok_or_else(|| {
            ApiError::new(ErrorCode::Forbidden, format!("member {} has no account", self.id))
        })
    }

    pub fn require_organizer(&self) -> ApiResult<()> {
        if !self.role.is_organizer() {
            return Err(ApiError::new(
                ErrorCode::Forbidden,
                "member role must be planner or venue",
            ));
        }
        Ok(())
    }

    pub fn require_self_or_organizer(&self, member_id: Uuid) -> ApiResult<()> {
        if self.id == member_id {
            return Ok(());
        }
        self.require_organizer()
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct EventPath {
    event_id: Uuid,
}

impl FromRequestParts<AppState> for EventMember {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let credentials = Credentials::from_request(parts)?;
        let Path(EventPath { event_id }) = Path::from_request_parts(parts, state).await?;
        Self::authorize(state, credentials, event_id).await
    }
}

impl FromRequestParts<AppState> for EventOrganizer {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let member = EventMember::from_request_parts(parts, state).await?;
        member.require_organizer()?;
        Ok(Self(member))
    }
}
