use std::net::SocketAddr;

use axum::extract::{ConnectInfo, State};
use axum::response::NoContent;
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::session::Session;
use super::user::{User, load_user};
use crate::email::enqueue_sign_in_email;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Json;
use crate::input::EmailAddress;
use crate::realtime::{Room, SocketCommand};
use crate::secrets::{generate_sign_in_code, generate_token, hash_token, normalize_code};
use crate::state::AppState;
use crate::time::get_current_time;
use crate::transaction::WriteTransaction;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPT_COUNT: i32 = 5;

#[derive(Deserialize, ToSchema)]
pub struct SignInCodeRequest {
    email: EmailAddress,
}

#[derive(Deserialize, ToSchema)]
pub struct SignInRequest {
    email: EmailAddress,
    code: String,
}

#[derive(Serialize, ToSchema)]
pub struct SignInResponse {
    token: String,
    user: User,
}

/// Emails a sign-in code, which replaces any earlier code for the address.
#[utoipa::path(post, path = "/auth/code", security(()), request_body = SignInCodeRequest,
    responses((status = NO_CONTENT)))]
pub async fn request_sign_in_code(
    State(state): State<AppState>,
    ConnectInfo(peer_address): ConnectInfo<SocketAddr>,
    Json(body): Json<SignInCodeRequest>,
) -> ApiResult<NoContent> {
    let email = body.email.as_str();
    state.rate_limits.sign_in_codes_per_ip.consume(peer_address.ip(), 1)?;
    state.rate_limits.sign_in_codes_per_email.consume(email, 1)?;

    let code = generate_sign_in_code();
    let salt = rand::random::<[u8; 16]>().to_vec();
    let code_hash = state.code_hasher.hash_code(code.clone(), salt.clone()).await?;

    let mut transaction = WriteTransaction::begin(&state, None).await?;
    sqlx::query!(
        "REPLACE INTO sign_in_codes (email, salt, code_hash, expires_at) VALUES (?, ?, ?, ?)",
        email,
        salt,
        code_hash,
        get_current_time() + CODE_LIFETIME,
    )
    .execute(transaction.connection())
    .await?;
    enqueue_sign_in_email(&mut transaction, email, &code).await?;
    transaction.commit().await?;

    Ok(NoContent)
}

/// Exchanges a sign-in code for a session token, creating the account on first use.
#[utoipa::path(post, path = "/auth/verify", security(()), request_body = SignInRequest,
    responses((status = OK, body = SignInResponse)))]
pub async fn verify_sign_in_code(
    State(state): State<AppState>,
    Json(body): Json<SignInRequest>,
) -> ApiResult<Json<SignInResponse>> {
    let email = body.email.as_str();
    let code_hash = check_code(&state, email, normalize_code(&body.code)).await?;

    let mut transaction = WriteTransaction::begin(&state, None).await?;
    let deletion = sqlx::query!(
        "DELETE FROM sign_in_codes WHERE email = ? AND code_hash = ?",
        email,
        code_hash
    )
    .execute(transaction.connection())
    .await?;
    if deletion.rows_affected() == 0 {
        return Err(create_invalid_code_error());
    }

    let user = find_or_create_user(transaction.connection(), email).await?;
    let token = generate_token();
    sqlx::query!(
        "INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES (?, ?, ?)",
        hash_token(&token),
        user.id,
        get_current_time(),
    )
    .execute(transaction.connection())
    .await?;
    transaction.commit().await?;

    Ok(Json(SignInResponse { token, user }))
}

/// Revokes the session and closes its sockets.
#[utoipa::path(delete, path = "/auth/session", responses((status = NO_CONTENT)))]
pub async fn delete_session(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<NoContent> {
    let mut transaction = session.begin_write(&state).await?;
    let token_hash = session.token_hash;
    sqlx::query!("DELETE FROM sessions WHERE token_hash = ?", token_hash)
        .execute(transaction.connection())
        .await?;
    transaction.execute_after_commit(SocketCommand::Disconnect(Room::Session { token_hash }));
    transaction.commit().await?;

    Ok(NoContent)
}

/// Counts one attempt and returns the hash of `code` if it matches the stored hash.
async fn check_code(state: &AppState, email: &str, code: String) -> ApiResult<Vec<u8>> {
    let stored = sqlx::query!(
        "SELECT salt, code_hash, attempt_count
         FROM sign_in_codes
         WHERE email = ? AND expires_at > ?",
        email,
        get_current_time(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_invalid_code_error)?;

    // Counting before hashing keeps concurrent guesses within the limit.
    let increment = sqlx::query!(
        "UPDATE sign_in_codes
         SET attempt_count = attempt_count + 1
         WHERE email = ? AND salt = ? AND attempt_count < ?",
        email,
        stored.salt,
        MAX_ATTEMPT_COUNT,
    )
    .execute(&state.pool)
    .await?;
    if increment.rows_affected() == 0 {
        return Err(create_attempt_limit_error());
    }

    let code_hash = state.code_hasher.hash_code(code, stored.salt).await?;
    if code_hash == stored.code_hash {
        return Ok(code_hash);
    }
    if stored.attempt_count + 1 >= MAX_ATTEMPT_COUNT {
        return Err(create_attempt_limit_error());
    }
    Err(create_invalid_code_error())
}

async fn find_or_create_user(connection: &mut MySqlConnection, email: &str) -> ApiResult<User> {
    sqlx::query!(
        "INSERT INTO users (id, email, created_at) VALUES (?, ?, ?)
         ON DUPLICATE KEY UPDATE id = id",
        Uuid::now_v7(),
        email,
        get_current_time(),
    )
    .execute(&mut *connection)
    .await?;

    let user_id = sqlx::query_scalar!("SELECT id FROM users WHERE email = ?", email)
        .fetch_one(&mut *connection)
        .await?;
    load_user(connection, user_id).await
}

fn create_invalid_code_error() -> ApiError {
    ApiError::for_field("code", ErrorCode::InvalidSignInCode, "incorrect, expired or already used")
}

fn create_attempt_limit_error() -> ApiError {
    let message = format!("limit of {MAX_ATTEMPT_COUNT} attempts per sign-in code reached");
    ApiError::new(ErrorCode::RateLimited, message)
}
