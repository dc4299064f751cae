//! axum's extractors, with rejections converted to [`ApiError`].

use std::error::Error;

use axum::extract::multipart::{MultipartError, MultipartRejection};
use axum::extract::rejection::{FormRejection, JsonRejection, PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde::Serialize;

use crate::error::{ApiError, ApiResult, ErrorCode};

pub const MAX_JSON_BODY_BYTES: usize = 2 * 1024 * 1024;

type DeserializationError = serde_path_to_error::Error<serde_json::Error>;

#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(ApiError))]
pub struct Json<T>(pub T);

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

/// A JSON response with status 201.
pub struct Created<T>(pub T);

impl<T: Serialize> IntoResponse for Created<T> {
    fn into_response(self) -> Response {
        (StatusCode::CREATED, Json(self.0)).into_response()
    }
}

#[derive(FromRequest)]
#[from_request(via(axum::Form), rejection(ApiError))]
pub struct Form<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

pub struct Multipart(pub axum::extract::Multipart);

impl<S: Send + Sync> FromRequest<S> for Multipart {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        Ok(Self(axum::extract::Multipart::from_request(request, state).await?))
    }
}

impl From<DeserializationError> for ApiError {
    fn from(error: DeserializationError) -> Self {
        to_field_error(&error)
    }
}

fn to_field_error(error: &DeserializationError) -> ApiError {
    let path = error.path().to_string();
    let message = error.inner().to_string();

    // serde reports a missing field at the path of its parent and names it only in the message.
    let missing_field =
        message.strip_prefix("missing field `").and_then(|rest| rest.split('`').next());
    let field = match (path.as_str(), missing_field) {
        (".", None) => "body".to_owned(),
        (".", Some(name)) => name.to_owned(),
        (_, Some(name)) => format!("{path}.{name}"),
        (_, None) => path,
    };
    ApiError::invalid_value(&field, message)
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
            let message = format!("JSON body exceeds 2 MB ({MAX_JSON_BODY_BYTES} bytes)");
            return Self::new(ErrorCode::PayloadTooLarge, message);
        }

        let data_error = std::iter::successors(rejection.source(), |&error| error.source())
            .find_map(|error| error.downcast_ref::<DeserializationError>())
            .filter(|error| error.inner().is_data());
        match data_error {
            Some(error) => to_field_error(error),
            None => Self::new(ErrorCode::MalformedRequest, rejection.body_text()),
        }
    }
}

impl From<FormRejection> for ApiError {
    fn from(rejection: FormRejection) -> Self {
        Self::new(ErrorCode::MalformedRequest, rejection.body_text())
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        Self::new(ErrorCode::NotFound, rejection.body_text())
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::new(ErrorCode::InvalidValue, rejection.body_text())
    }
}

impl From<MultipartRejection> for ApiError {
    fn from(rejection: MultipartRejection) -> Self {
        Self::new(ErrorCode::MalformedRequest, rejection.body_text())
    }
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        let code = match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::PayloadTooLarge,
            StatusCode::BAD_REQUEST => ErrorCode::MalformedRequest,
            // The body stream failed, for example on a stalled connection: the client may retry.
            _ => ErrorCode::Unavailable,
        };
        Self::new(code, error.body_text())
    }
}
