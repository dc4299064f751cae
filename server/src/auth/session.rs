use axum::extract::FromRequestParts;
use axum::http::HeaderName;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};
use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::secrets::hash_token;
use crate::state::AppState;
use crate::time::get_current_time;
use crate::transaction::{IdempotencyKey, WriteTransaction};

pub const IDEMPOTENCY_KEY_HEADER: HeaderName = HeaderName::from_static("idempotency-key");
pub const SESSION_IDLE_TIMEOUT: TimeDelta = TimeDelta::days(90);
/// Limits how often a read has to write `last_used_at`.
const SESSION_REFRESH_INTERVAL: TimeDelta = TimeDelta::hours(1);
const MAX_IDEMPOTENCY_KEY_BYTES: usize = 128;

/// What a request claims, before the database has verified it.
#[derive(Clone)]
pub struct Credentials {
    pub token_hash: Vec<u8>,
    idempotency_key: Option<Vec<u8>>,
}

pub struct SessionRow {
    pub user_id: Uuid,
    pub last_used_at: DateTime<Utc>,
}

/// Extractor for a signed-in user.
#[derive(Clone)]
pub struct Session {
    pub user_id: Uuid,
    pub token_hash: Vec<u8>,
    pub idempotency_key: Option<IdempotencyKey>,
}

impl Credentials {
    pub fn from_token(token: &str) -> Self {
        Self { token_hash: hash_token(token), idempotency_key: None }
    }

    pub fn from_request(parts: &Parts) -> ApiResult<Self> {
        let Some(bearer) = parts.headers.typed_get::<Authorization<Bearer>>() else {
            return Err(ApiError::new(
                ErrorCode::Unauthenticated,
                "Authorization header has no bearer token",
            ));
        };

        let idempotency_key = parts.headers.get(IDEMPOTENCY_KEY_HEADER);
        if idempotency_key
            .is_some_and(|key| key.is_empty() || key.len() > MAX_IDEMPOTENCY_KEY_BYTES)
        {
            let message = format!("expected 1 to {MAX_IDEMPOTENCY_KEY_BYTES} bytes");
            return Err(ApiError::invalid_value("Idempotency-Key", message));
        }

        Ok(Self {
            idempotency_key: idempotency_key.map(|key| key.as_bytes().to_vec()),
            ..Self::from_token(bearer.token())
        })
    }

    pub async fn authenticate(self, state: &AppState) -> ApiResult<Session> {
        let row = sqlx::query_as!(
            SessionRow,
            "SELECT user_id, last_used_at FROM sessions WHERE token_hash = ?",
            self.token_hash,
        )
        .fetch_optional(&state.pool)
        .await?;
        self.into_session(state, row).await
    }

    /// Completes authentication with the `sessions` row that matches the token, if any.
    pub async fn into_session(
        self,
        state: &AppState,
        row: Option<SessionRow>,
    ) -> ApiResult<Session> {
        let now = get_current_time();
        let Some(row) = row.filter(|row| now - row.last_used_at < SESSION_IDLE_TIMEOUT) else {
            return Err(ApiError::new(
                ErrorCode::Unauthenticated,
                "session token is invalid or expired",
            ));
        };

        if now - row.last_used_at > SESSION_REFRESH_INTERVAL {
            sqlx::query!(
                "UPDATE sessions SET last_used_at = ? WHERE token_hash = ?",
                now,
                self.token_hash
            )
            .execute(&state.pool)
            .await?;
        }

        let user_id = row.user_id;
        Ok(Session {
            user_id,
            token_hash: self.token_hash,
            idempotency_key: self.idempotency_key.map(|value| IdempotencyKey { user_id, value }),
        })
    }
}

impl Session {
    pub async fn begin_write(&self, state: &AppState) -> ApiResult<WriteTransaction> {
        WriteTransaction::begin(state, self.idempotency_key.as_ref()).await
    }
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Credentials::from_request(parts)?.authenticate(state).await
    }
}
