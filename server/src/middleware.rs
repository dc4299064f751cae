//! Middleware that applies to every route.

use std::sync::Arc;
use std::time::Duration;

use axum::body::Body;
use axum::extract::{MatchedPath, Request, State};
use axum::http::{HeaderValue, header};
use axum::middleware::Next;
use axum::response::Response;
use futures_util::{StreamExt, stream};
use tokio::sync::Mutex;
use tracing::Instrument;

use crate::error::ApiResult;
use crate::state::AppState;

const DRAIN_TIMEOUT: Duration = Duration::from_secs(3);

/// Runs the handler in its own task, so that a client disconnect cannot cancel it.
///
/// Cancelling SQLx during `BEGIN` returns the connection to the pool inside a transaction, and
/// cancelling after `COMMIT` would skip the socket events.
pub async fn run_to_completion(
    State(state): State<AppState>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    // Logs name the route pattern, never the path, which may hold a token.
    let route = request.extensions().get::<MatchedPath>().map(MatchedPath::as_str);
    let span = tracing::error_span!("request", method = %request.method(), route);
    Ok(state.tasks.spawn(next.run(request).instrument(span)).await?)
}

/// Reads the rest of the request body before an error response is sent.
///
/// Android reports a response that arrives during an upload as a network error, which the write
/// queue would retry forever.
pub async fn drain_body_on_error(request: Request, next: Next) -> Response {
    let (parts, body) = request.into_parts();
    let chunks = Arc::new(Mutex::new(body.into_data_stream().fuse()));
    let handler_chunks = stream::unfold(chunks.clone(), |chunks| async move {
        let chunk = chunks.lock().await.next().await?;
        Some((chunk, chunks))
    });

    let response =
        next.run(Request::from_parts(parts, Body::from_stream(handler_chunks.fuse()))).await;

    if !response.status().is_success() {
        let drain = async { while let Some(Ok(_)) = chunks.lock().await.next().await {} };
        _ = tokio::time::timeout(DRAIN_TIMEOUT, drain).await;
    }
    response
}

/// Keeps responses out of caches and frames, and tokens in URLs out of `Referer` headers.
pub async fn add_security_headers(mut response: Response) -> Response {
    const CONTENT_SECURITY_POLICY: &str =
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

    response.headers_mut().extend([
        (header::CACHE_CONTROL, HeaderValue::from_static("no-store")),
        (header::CONTENT_SECURITY_POLICY, HeaderValue::from_static(CONTENT_SECURITY_POLICY)),
        (header::REFERRER_POLICY, HeaderValue::from_static("no-referrer")),
        (header::X_CONTENT_TYPE_OPTIONS, HeaderValue::from_static("nosniff")),
    ]);
    response
}
