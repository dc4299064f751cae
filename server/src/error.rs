//! The error type of every route and socket acknowledgement.

use std::collections::BTreeMap;
use std::fmt::{self, Display};
use std::io;

use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use sqlx::mysql::MySqlDatabaseError;
use utoipa::ToSchema;
use uuid::Uuid;

pub type ApiResult<T> = Result<T, ApiError>;

/// Too many connections, shutdown in progress, lock wait timeout, deadlock, query interrupted
/// and connection killed.
const TRANSIENT_MYSQL_ERROR_NUMBERS: [u16; 6] = [1040, 1053, 1205, 1213, 1317, 1927];

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    AlreadyApplied,
    MalformedRequest,
    Unauthenticated,
    Forbidden,
    InviteEmailMismatch,
    NotFound,
    MethodNotAllowed,
    AlreadyExists,
    AlreadyMember,
    BriefIncomplete,
    EventClosed,
    InvalidState,
    LastOrganizer,
    StaleWrite,
    FileTooLarge,
    PayloadTooLarge,
    SpreadsheetTooLarge,
    EndBeforeStart,
    InvalidInviteCode,
    InvalidSignInCode,
    InvalidValue,
    InviteExpired,
    LimitExceeded,
    MomentOutOfBounds,
    UnknownFile,
    UnknownVendor,
    UnreadableSpreadsheet,
    UnsupportedFileType,
    RateLimited,
    ReminderCooldown,
    Internal,
    Unavailable,
    StorageFull,
}

impl From<ErrorCode> for StatusCode {
    fn from(code: ErrorCode) -> Self {
        use ErrorCode::*;
        match code {
            AlreadyApplied => Self::NO_CONTENT,
            MalformedRequest => Self::BAD_REQUEST,
            Unauthenticated => Self::UNAUTHORIZED,
            Forbidden | InviteEmailMismatch => Self::FORBIDDEN,
            NotFound => Self::NOT_FOUND,
            MethodNotAllowed => Self::METHOD_NOT_ALLOWED,
            AlreadyExists | AlreadyMember | BriefIncomplete | EventClosed | InvalidState
            | LastOrganizer | StaleWrite => Self::CONFLICT,
            FileTooLarge | PayloadTooLarge | SpreadsheetTooLarge => Self::PAYLOAD_TOO_LARGE,
            EndBeforeStart
            | InvalidInviteCode
            | InvalidSignInCode
            | InvalidValue
            | InviteExpired
            | LimitExceeded
            | MomentOutOfBounds
            | UnknownFile
            | UnknownVendor
            | UnreadableSpreadsheet
            | UnsupportedFileType => Self::UNPROCESSABLE_ENTITY,
            RateLimited | ReminderCooldown => Self::TOO_MANY_REQUESTS,
            Internal => Self::INTERNAL_SERVER_ERROR,
            Unavailable => Self::SERVICE_UNAVAILABLE,
            StorageFull => Self::INSUFFICIENT_STORAGE,
        }
    }
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct ApiError {
    pub code: ErrorCode,
    /// Technical description. Clients derive user-facing text from `code` and `fields`.
    pub message: String,
    /// Maps the path of an invalid field, such as `moments[2].startsAt`, to its error code.
    #[serde(default, skip_serializing_if = "BTreeMap::is_empty")]
    pub fields: BTreeMap<String, ErrorCode>,
    /// The events that block an account deletion.
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub events: Vec<EventReference>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct EventReference {
    pub id: Uuid,
    pub name: String,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Display) -> Self {
        Self { code, message: message.to_string(), fields: BTreeMap::new(), events: Vec::new() }
    }

    pub fn for_field(field: &str, code: ErrorCode, message: impl Display) -> Self {
        Self {
            fields: BTreeMap::from([(field.to_owned(), code)]),
            ..Self::new(code, format!("{field}: {message}"))
        }
    }

    pub fn invalid_value(field: &str, message: impl Display) -> Self {
        Self::for_field(field, ErrorCode::InvalidValue, message)
    }

    pub fn not_found(resource: &str, id: Uuid) -> Self {
        Self::new(ErrorCode::NotFound, format!("{resource} {id} not found"))
    }

    /// Logs `cause` and returns an error that does not disclose it.
    pub fn internal(cause: impl Display) -> Self {
        tracing::error!("internal error: {cause:#}");
        Self::new(ErrorCode::Internal, "internal server error")
    }
}

/// Fails if an event would hold more than `max_count` rows of `resource`.
pub fn ensure_within_limit(resource: &str, row_count: usize, max_count: usize) -> ApiResult<()> {
    if row_count > max_count {
        let message = format!("{row_count} {resource} exceed the limit of {max_count} per event");
        return Err(ApiError::for_field(resource, ErrorCode::LimitExceeded, message));
    }
    Ok(())
}

impl Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.message)
    }
}

impl std::error::Error for ApiError {}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        match StatusCode::from(self.code) {
            StatusCode::NO_CONTENT => StatusCode::NO_CONTENT.into_response(),
            status => (status, axum::Json(self)).into_response(),
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_unique_violation(&error) {
            return Self::new(ErrorCode::AlreadyExists, "a row with this id already exists");
        }
        if is_transient(&error) {
            tracing::warn!("database unavailable: {error}");
            return Self::new(ErrorCode::Unavailable, "database unavailable");
        }
        Self::internal(error)
    }
}

impl From<io::Error> for ApiError {
    fn from(error: io::Error) -> Self {
        use io::ErrorKind::{FileTooLarge, QuotaExceeded, StorageFull};
        if matches!(error.kind(), StorageFull | QuotaExceeded | FileTooLarge) {
            tracing::error!("cannot write to UPLOAD_DIRECTORY: {error}");
            return Self::new(ErrorCode::StorageFull, "upload storage is full");
        }
        Self::internal(error)
    }
}

impl From<tokio::task::JoinError> for ApiError {
    fn from(error: tokio::task::JoinError) -> Self {
        Self::internal(error)
    }
}

impl From<minijinja::Error> for ApiError {
    fn from(error: minijinja::Error) -> Self {
        Self::internal(error)
    }
}

pub fn is_unique_violation(error: &sqlx::Error) -> bool {
    error.as_database_error().is_some_and(|error| error.is_unique_violation())
}

fn is_transient(error: &sqlx::Error) -> bool {
    use sqlx::Error::{Database, Io, PoolClosed, PoolTimedOut, Protocol, Tls};
    match error {
        Io(_) | Tls(_) | Protocol(_) | PoolTimedOut | PoolClosed => true,
        Database(error) => error
            .try_downcast_ref::<MySqlDatabaseError>()
            .is_some_and(|error| TRANSIENT_MYSQL_ERROR_NUMBERS.contains(&error.number())),
        _ => false,
    }
}
