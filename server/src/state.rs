//! State shared by all requests, sockets and jobs of one process.

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use axum::body::Bytes;
use moka::sync::Cache;
use sqlx::MySqlPool;
use tokio::sync::{Notify, Semaphore};
use tokio_util::task::TaskTracker;
use uuid::Uuid;

use crate::config::Config;
use crate::database;
use crate::error::{ApiError, ApiResult};
use crate::rate_limit::RateLimits;
use crate::realtime::Realtime;
use crate::secrets::CodeHasher;

const TIMELINE_CACHE_BYTES: u64 = 16 * 1024 * 1024;
const TIMELINE_CACHE_IDLE_TIMEOUT: Duration = Duration::from_mins(10);
/// Rendering a PDF of 1,000 moments takes about 100 MiB.
const MAX_CONCURRENT_CONVERSIONS: usize = 2;

pub type AppState = Arc<SharedState>;

pub struct SharedState {
    pub config: Config,
    pub pool: MySqlPool,
    pub realtime: Realtime,
    pub rate_limits: RateLimits,
    pub code_hasher: CodeHasher,
    /// Wakes the email workers after a commit that inserted into the outbox.
    pub outbox_signal: Notify,
    /// Maps an event id to a revision and the serialized timeline at that revision.
    pub timeline_cache: Cache<Uuid, (i64, Bytes)>,
    conversion_permits: Semaphore,
    /// The request tasks that a graceful shutdown waits for.
    pub tasks: TaskTracker,
}

impl SharedState {
    /// Runs PDF, spreadsheet or image processing on a blocking thread, with bounded concurrency.
    pub async fn run_conversion<Output: Send + 'static>(
        &self,
        convert: impl FnOnce() -> ApiResult<Output> + Send + 'static,
    ) -> ApiResult<Output> {
        let _permit = self.conversion_permits.acquire().await.map_err(ApiError::internal)?;
        tokio::task::spawn_blocking(convert).await?
    }
}

/// Validates `config`, connects to the database and applies pending migrations.
pub async fn create_state(config: Config) -> anyhow::Result<AppState> {
    config.validate()?;
    std::fs::create_dir_all(config.get_temporary_directory())
        .context("cannot create UPLOAD_DIRECTORY")?;
    let pool = database::create_pool(config.parse_database_url()?)
        .await
        .context("cannot connect to the database at DATABASE_URL")?;
    database::MIGRATOR.run(&pool).await.context("cannot apply database migrations")?;

    let timeline_cache = Cache::builder()
        .weigher(|_, (_, json): &(i64, Bytes)| json.len().try_into().unwrap_or(u32::MAX))
        .max_capacity(TIMELINE_CACHE_BYTES)
        .time_to_idle(TIMELINE_CACHE_IDLE_TIMEOUT)
        .build();

    Ok(Arc::new(SharedState {
        config,
        pool,
        realtime: Realtime::default(),
        rate_limits: RateLimits::default(),
        code_hasher: CodeHasher::default(),
        outbox_signal: Notify::new(),
        timeline_cache,
        conversion_permits: Semaphore::new(MAX_CONCURRENT_CONVERSIONS),
        tasks: TaskTracker::new(),
    }))
}
