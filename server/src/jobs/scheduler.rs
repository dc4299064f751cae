use std::time::Instant;

use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

use super::cleanup::delete_expired_data;
use super::notifications::{
    send_document_reminders, send_timeline_digests, send_unread_message_emails,
};
use crate::error::ApiResult;
use crate::state::AppState;
use crate::time::get_current_time;

// Cron expressions in UTC, seconds first.
const EVERY_HOUR: &str = "0 0 * * * *";
const EVERY_MINUTE: &str = "0 * * * * *";

/// Schedules the jobs and runs them once now, since ticks during downtime are lost.
pub async fn start_scheduler(state: &AppState) -> Result<JobScheduler, JobSchedulerError> {
    let scheduler = JobScheduler::new().await?;

    let hourly_state = state.clone();
    let hourly_job =
        Job::new_async(EVERY_HOUR, move |_, _| Box::pin(run_hourly_jobs(hourly_state.clone())))?;
    scheduler.add(hourly_job).await?;

    let minutely_state = state.clone();
    let minutely_job = Job::new_async(EVERY_MINUTE, move |_, _| {
        Box::pin(run_minutely_jobs(minutely_state.clone()))
    })?;
    scheduler.add(minutely_job).await?;

    scheduler.start().await?;
    tokio::spawn(run_hourly_jobs(state.clone()));
    tokio::spawn(run_minutely_jobs(state.clone()));
    Ok(scheduler)
}

async fn run_hourly_jobs(state: AppState) {
    let now = get_current_time();
    run_job("send_document_reminders", send_document_reminders(&state, now)).await;
    run_job("delete_expired_data", delete_expired_data(&state, now)).await;
}

async fn run_minutely_jobs(state: AppState) {
    let now = get_current_time();
    run_job("send_timeline_digests", send_timeline_digests(&state, now)).await;
    run_job("send_unread_message_emails", send_unread_message_emails(&state, now)).await;
}

async fn run_job(job_name: &str, job: impl Future<Output = ApiResult<()>>) {
    let start = Instant::now();
    match job.await {
        Ok(()) => tracing::debug!("job {job_name} finished in {} ms", start.elapsed().as_millis()),
        Err(error) => tracing::error!("job {job_name} failed: {error}"),
    }
}
