use axum::extract::FromRequestParts;
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum::response::{Html, IntoResponse, Response};
use chrono::TimeDelta;
use minijinja::context;
use serde::Deserialize;

use crate::error::{ApiError, ErrorCode};
use crate::extract::Path;
use crate::members::EventMember;
use crate::state::AppState;
use crate::templates::HTML_TEMPLATES;
use crate::time::get_current_time;

const LIFETIME_AFTER_EVENT: TimeDelta = TimeDelta::days(30);

/// Extractor for the vendor whose link token is in the path.
pub struct VendorLink {
    pub vendor: EventMember,
    pub page_path: String,
    pub calendar_token: String,
}

/// An [`ApiError`] rendered as a page.
pub struct ErrorPage(ApiError);

impl<Cause: Into<ApiError>> From<Cause> for ErrorPage {
    fn from(cause: Cause) -> Self {
        Self(cause.into())
    }
}

impl IntoResponse for ErrorPage {
    fn into_response(self) -> Response {
        let status = StatusCode::from(self.0.code);
        let variables = context! { is_not_found => status == StatusCode::NOT_FOUND };
        match HTML_TEMPLATES
            .get_template("page/error.html")
            .and_then(|template| template.render(variables))
        {
            Ok(html) => (status, Html(html)).into_response(),
            Err(error) => ApiError::from(error).into_response(),
        }
    }
}

#[derive(Deserialize)]
struct LinkPath {
    token: String,
}

impl FromRequestParts<AppState> for VendorLink {
    type Rejection = ErrorPage;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ErrorPage> {
        let Path(LinkPath { token }) = Path::from_request_parts(parts, state).await?;
        let row = sqlx::query!(
            "SELECT members.id, event_id, role, user_id, calendar_token
             FROM members
             JOIN events ON events.id = members.event_id
             WHERE link_token = ? AND role = 'vendor' AND invite_state <> 'removed'
               AND events.ends_at > ?",
            token,
            get_current_time() - LIFETIME_AFTER_EVENT,
        )
        .fetch_optional(&state.pool)
        .await?
        .ok_or_else(|| ApiError::new(ErrorCode::NotFound, "link token is invalid or expired"))?;

        Ok(Self {
            vendor: EventMember {
                id: row.id,
                event_id: row.event_id,
                role: row.role,
                user_id: row.user_id,
                idempotency_key: None,
            },
            page_path: format!("/v/{token}"),
            calendar_token: row.calendar_token,
        })
    }
}
