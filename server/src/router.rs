//! All routes and their middleware.

use std::time::Duration;

use axum::extract::{DefaultBodyLimit, State};
use axum::http::header;
use axum::{Router, middleware};
use serde::Serialize;
use tower_http::CompressionLevel;
use tower_http::compression::predicate::{NotForContentType, SizeAbove};
use tower_http::compression::{CompressionLayer, Predicate};
use tower_http::cors::{Any, CorsLayer};
use tower_http::timeout::RequestBodyTimeoutLayer;
use utoipa::ToSchema;
use utoipa::openapi::OpenApi;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, MAX_JSON_BODY_BYTES};
use crate::middleware::{add_security_headers, drain_body_on_error, run_to_completion};
use crate::state::AppState;
use crate::{
    accounts, auth, briefs, documents, exports, files, members, messages, openapi, requirements,
    timeline, timeline_import, vendor_page, workflows,
};

const BODY_IDLE_TIMEOUT: Duration = Duration::from_secs(30);
const MIN_COMPRESSED_BYTES: u64 = 1024;
const CORS_MAX_AGE: Duration = Duration::from_hours(2);

pub fn create_router(state: &AppState) -> Router {
    let is_compressible = SizeAbove::new(MIN_COMPRESSED_BYTES)
        .and(NotForContentType::IMAGES)
        .and(NotForContentType::const_new("application/pdf"))
        .and(NotForContentType::const_new("application/zip"));
    // Any origin is safe, because requests authenticate with a bearer token and never a cookie.
    let cors = CorsLayer::new()
        .allow_origin(Any)
        .allow_methods(Any)
        .allow_headers([
            header::AUTHORIZATION,
            header::CONTENT_TYPE,
            header::IF_NONE_MATCH,
            auth::IDEMPOTENCY_KEY_HEADER,
        ])
        .max_age(CORS_MAX_AGE);

    Router::from(create_api_router())
        .merge(vendor_page::create_router())
        .fallback(async || ApiError::new(ErrorCode::NotFound, "no route matches this path"))
        .method_not_allowed_fallback(async || {
            ApiError::new(ErrorCode::MethodNotAllowed, "this path does not support the method")
        })
        .layer(DefaultBodyLimit::max(MAX_JSON_BODY_BYTES))
        .layer(middleware::from_fn_with_state(state.clone(), run_to_completion))
        .layer(middleware::from_fn(drain_body_on_error))
        .layer(middleware::map_response(add_security_headers))
        .layer(RequestBodyTimeoutLayer::new(BODY_IDLE_TIMEOUT))
        .layer(
            CompressionLayer::new()
                .quality(CompressionLevel::Fastest)
                .compress_when(is_compressible),
        )
        .layer(state.realtime.layer.clone())
        .layer(cors)
        .with_state(state.clone())
}

pub fn create_openapi_document() -> OpenApi {
    openapi::complete_document(create_api_router().into_openapi())
}

fn create_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(check_health))
        .merge(auth::create_router())
        .merge(accounts::create_router())
        .merge(files::create_router())
        .merge(members::create_router())
        .merge(documents::create_router())
        .merge(timeline::create_router())
        .merge(requirements::create_router())
        .merge(briefs::create_router())
        .merge(messages::create_router())
        .merge(timeline_import::create_router())
        .merge(exports::create_router())
        .merge(workflows::create_router())
}

#[derive(Serialize, ToSchema)]
struct Health {
    version: &'static str,
}

/// Responds with 200 if the database is reachable and with 503 otherwise.
#[utoipa::path(get, path = "/health", security(()), responses((status = OK, body = Health)))]
async fn check_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    sqlx::query!("DO 1").execute(&state.pool).await?;
    Ok(Json(Health { version: env!("CARGO_PKG_VERSION") }))
}
