use std::io::IsTerminal;
use std::net::TcpListener;
use std::process::ExitCode;

use anyhow::Context;
use clap::Parser;
use muster_server::config::Config;
use muster_server::email::SmtpClient;
use muster_server::state::create_state;
use muster_server::time::get_current_time;
use muster_server::{jobs, router, server};
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

const DEFAULT_LOG_FILTER: &str = "warn,muster_server=info";

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Applies pending migrations, then listens for requests.
    Serve(Config),
    /// Runs the reminder job once and delivers its email.
    SendReminders(Config),
    /// Prints the OpenAPI document.
    PrintOpenapi,
}

#[tokio::main]
async fn main() -> ExitCode {
    tracing_subscriber::fmt()
        .with_env_filter(
            EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into()),
        )
        .with_writer(std::io::stderr)
        .with_ansi(std::io::stderr().is_terminal())
        .init();

    let result = match Command::parse() {
        Command::Serve(config) => serve_requests(config).await,
        Command::SendReminders(config) => send_reminders(config).await,
        Command::PrintOpenapi => print_openapi(),
    };
    if let Err(error) = result {
        eprintln!("muster-server: {error:#}");
        return ExitCode::FAILURE;
    }
    ExitCode::SUCCESS
}

async fn serve_requests(config: Config) -> anyhow::Result<()> {
    let state = create_state(config).await?;
    let address = state.config.bind_address;
    let listener = TcpListener::bind(address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS {address}"))?;

    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let shutdown_signal = async move {
        tokio::select! {
            _ = terminate.recv() => {}
            _ = interrupt.recv() => {}
        }
    };

    let mut scheduler = jobs::start_scheduler(&state).await?;
    tracing::info!("listening on {}", listener.local_addr()?);
    server::run_server(state, listener, shutdown_signal).await?;
    Ok(scheduler.shutdown().await?)
}

async fn send_reminders(config: Config) -> anyhow::Result<()> {
    let state = create_state(config).await?;
    jobs::send_document_reminders(&state, get_current_time()).await?;
    jobs::deliver_due_emails(&state, &SmtpClient::new(&state.config)?)
        .await
        .context("undelivered email stays in the outbox")
}

fn print_openapi() -> anyhow::Result<()> {
    println!("{}", router::create_openapi_document().to_pretty_json()?);
    Ok(())
}
