//! The listener, TLS, the email workers and graceful shutdown.

use std::net::{SocketAddr, TcpListener};
use std::path::PathBuf;
use std::time::Duration;

use anyhow::Context;
use axum_server::Handle;
use axum_server::accept::NoDelayAcceptor;
use axum_server::tls_rustls::{RustlsAcceptor, RustlsConfig};
use tokio::task::JoinSet;

use crate::email::SmtpClient;
use crate::jobs::run_email_worker;
use crate::router::create_router;
use crate::sockets::register_socket_handlers;
use crate::state::AppState;

const EMAIL_WORKER_COUNT: usize = 3;
/// Bounds the memory of each upload in progress.
const MAX_CONNECTION_BUFFER_BYTES: usize = 64 * 1024;
const FIRST_REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);
const CERTIFICATE_RELOAD_INTERVAL: Duration = Duration::from_hours(1);

/// Serves on `listener` until `shutdown_signal` resolves and the requests in flight have finished.
pub async fn run_server(
    state: AppState,
    listener: TcpListener,
    shutdown_signal: impl Future<Output = ()> + Send + 'static,
) -> anyhow::Result<()> {
    register_socket_handlers(&state);

    // Dropping the set aborts its tasks. An aborted delivery stays in the outbox.
    let mut background_tasks = JoinSet::new();
    let smtp_client = SmtpClient::new(&state.config)?;
    for _ in 0..EMAIL_WORKER_COUNT {
        background_tasks.spawn(run_email_worker(state.clone(), smtp_client.clone()));
    }

    let handle = Handle::new();
    background_tasks.spawn(shut_down_on_signal(state.clone(), handle.clone(), shutdown_signal));

    listener.set_nonblocking(true)?;
    let mut server = axum_server::from_tcp(listener)?
        .handle(handle)
        .first_request_timeout(FIRST_REQUEST_TIMEOUT);
    server.http_builder().http1().max_buf_size(MAX_CONNECTION_BUFFER_BYTES);
    let service = create_router(&state).into_make_service_with_connect_info::<SocketAddr>();
    match state.config.tls_certificate_path.clone().zip(state.config.tls_key_path.clone()) {
        Some((certificate_path, key_path)) => {
            let tls_config = RustlsConfig::from_pem_file(&certificate_path, &key_path)
                .await
                .context("cannot load TLS_CERTIFICATE_PATH and TLS_KEY_PATH")?;
            background_tasks.spawn(reload_certificate_periodically(
                tls_config.clone(),
                certificate_path,
                key_path,
            ));
            server
                .acceptor(RustlsAcceptor::new(tls_config).acceptor(NoDelayAcceptor))
                .serve(service)
                .await?;
        }
        None => server.acceptor(NoDelayAcceptor).serve(service).await?,
    }

    state.tasks.close();
    _ = tokio::time::timeout(SHUTDOWN_TIMEOUT, state.tasks.wait()).await;
    Ok(())
}

async fn shut_down_on_signal(
    state: AppState,
    handle: Handle<SocketAddr>,
    signal: impl Future<Output = ()>,
) {
    signal.await;
    handle.graceful_shutdown(Some(SHUTDOWN_TIMEOUT));
    state.realtime.io.close().await;
}

/// Picks up a renewed certificate without a restart.
async fn reload_certificate_periodically(
    tls_config: RustlsConfig,
    certificate_path: PathBuf,
    key_path: PathBuf,
) {
    loop {
        tokio::time::sleep(CERTIFICATE_RELOAD_INTERVAL).await;
        if let Err(error) = tls_config.reload_from_pem_file(&certificate_path, &key_path).await {
            tracing::error!("cannot reload TLS_CERTIFICATE_PATH and TLS_KEY_PATH: {error}");
        }
    }
}
