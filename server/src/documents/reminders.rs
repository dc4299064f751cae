//! Reminder records and "Remind now".

use axum::extract::State;
use chrono::{DateTime, Utc};
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use sqlx::QueryBuilder;
use utoipa::ToSchema;
use uuid::Uuid;

use super::emails::{Assignment, create_vendor_emails};
use super::request::{load_request, load_requests};
use super::submission::{Submission, load_submission, load_submissions};
use crate::database::{execute_for_ids, insert_rows};
use crate::email::enqueue_member_emails;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::{Event, load_event};
use crate::extract::{Created, Json, Path};
use crate::members::{Audience, EventOrganizer, invalidate_resources};
use crate::realtime::Resource;
use crate::state::AppState;
use crate::time::get_current_time;
use crate::transaction::WriteTransaction;

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ReminderKind {
    Auto,
    Manual,
}

/// The server sends only email; the app derives its local notification from the submission.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReminderChannel {
    Email,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reminder {
    id: Uuid,
    submission_id: Uuid,
    sent_at: DateTime<Utc>,
    channel: ReminderChannel,
    kind: ReminderKind,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReminderScope {
    /// Restricts the reminders to one document request.
    request_id: Option<Uuid>,
}

/// Identifies a submission that an email is about.
#[derive(Clone, Copy)]
pub struct ReminderTarget {
    pub submission_id: Uuid,
    pub request_id: Uuid,
    pub vendor_id: Uuid,
}

/// Lists the reminders of a submission, newest first.
#[utoipa::path(get, path = "/events/{eventId}/submissions/{submissionId}/reminders",
    responses((status = OK, body = [Reminder])))]
pub async fn list_reminders(
    State(state): State<AppState>,
    _: EventOrganizer,
    Path((event_id, submission_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<Vec<Reminder>>> {
    let mut connection = state.pool.acquire().await?;
    let event = load_event(&mut *connection, event_id).await?;
    let submission = load_submission(&mut connection, &event, None, submission_id).await?;

    let reminders = sqlx::query!(
        "SELECT id, sent_at, kind FROM reminders WHERE submission_id = ? ORDER BY sent_at DESC",
        submission.id
    )
    .map(|row| Reminder {
        id: row.id,
        submission_id,
        sent_at: row.sent_at,
        channel: ReminderChannel::Email,
        kind: row.kind,
    })
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(reminders))
}

/// Reminds one vendor of one document, at most once in 12 hours.
#[utoipa::path(post, path = "/events/{eventId}/submissions/{submissionId}/reminders",
    responses((status = CREATED, body = Reminder)))]
pub async fn remind_vendor(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Path((_, submission_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Created<Reminder>> {
    let (mut transaction, event) = organizer.begin_write(&state).await?;
    let submission = load_submission(transaction.connection(), &event, None, submission_id).await?;
    let mut reminders =
        send_manual_reminders(&mut transaction, &event, organizer.id, vec![submission]).await?;
    transaction.commit().await?;

    Ok(Created(reminders.remove(0)))
}

/// Reminds every vendor who owes a document and was not reminded of it in the last 12 hours.
#[utoipa::path(post, path = "/events/{eventId}/reminders", request_body = ReminderScope,
    responses((status = CREATED, body = [Reminder])))]
pub async fn remind_vendors(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Json(scope): Json<ReminderScope>,
) -> ApiResult<Created<Vec<Reminder>>> {
    let (mut transaction, event) = organizer.begin_write(&state).await?;
    let mut submissions = load_submissions(transaction.connection(), &event, None).await?;
    if let Some(request_id) = scope.request_id {
        let request = load_request(transaction.connection(), event.id, request_id).await?;
        submissions.retain(|submission| submission.request_id == request.id);
    }
    let reminders =
        send_manual_reminders(&mut transaction, &event, organizer.id, submissions).await?;
    transaction.commit().await?;

    Ok(Created(reminders))
}

/// Sends a reminder for each eligible submission. Fails with the cause if there is none.
async fn send_manual_reminders(
    transaction: &mut WriteTransaction,
    event: &Event,
    sender_id: Uuid,
    mut submissions: Vec<Submission>,
) -> ApiResult<Vec<Reminder>> {
    let now = get_current_time();
    if event.is_closed(now) {
        return Err(ApiError::new(
            ErrorCode::EventClosed,
            format!("event {} is cancelled or has ended", event.id),
        ));
    }

    submissions.retain(|submission| submission.status.needs_upload());
    if submissions.is_empty() {
        return Err(ApiError::new(
            ErrorCode::InvalidState,
            "no submission is missing, rejected or expired",
        ));
    }

    let targets = submissions
        .iter()
        .filter(|submission| submission.remindable_at.is_none_or(|time| time <= now))
        .map(|submission| ReminderTarget {
            submission_id: submission.id,
            request_id: submission.request_id,
            vendor_id: submission.vendor_id,
        })
        .collect_vec();
    if targets.is_empty() {
        return Err(ApiError::new(
            ErrorCode::ReminderCooldown,
            "limit of 1 manual reminder per submission in 12 hours reached",
        ));
    }
    send_reminders(transaction, event.id, Some(sender_id), &targets, now).await
}

/// Records one reminder per target and emails each vendor once. `sender_id` is `None` for the job.
pub async fn send_reminders(
    transaction: &mut WriteTransaction,
    event_id: Uuid,
    sender_id: Option<Uuid>,
    targets: &[ReminderTarget],
    now: DateTime<Utc>,
) -> ApiResult<Vec<Reminder>> {
    let (kind, statement) = match sender_id {
        Some(_) => (ReminderKind::Manual, "UPDATE submissions SET manually_reminded_at = "),
        None => (ReminderKind::Auto, "UPDATE submissions SET auto_reminded_at = "),
    };
    let submission_ids = targets.iter().map(|target| target.submission_id).collect_vec();
    let mut update = QueryBuilder::new(statement);
    update.push_bind(now).push(" WHERE id IN");
    execute_for_ids(transaction.connection(), update, &submission_ids).await?;

    let reminders = submission_ids
        .into_iter()
        .map(|submission_id| Reminder {
            id: Uuid::now_v7(),
            submission_id,
            sent_at: now,
            channel: ReminderChannel::Email,
            kind,
        })
        .collect_vec();
    insert_rows(
        transaction.connection(),
        "INSERT INTO reminders (id, submission_id, kind, sent_at) {values}",
        &reminders,
        |values, reminder| {
            values
                .push_bind(reminder.id)
                .push_bind(reminder.submission_id)
                .push_bind(kind)
                .push_bind(now);
        },
    )
    .await?;

    enqueue_target_emails(transaction, event_id, "document_reminder", sender_id, targets).await?;
    let vendor_ids = targets.iter().map(|target| target.vendor_id).unique().collect_vec();
    invalidate_resources(
        transaction,
        event_id,
        &[Resource::Documents],
        Audience::OrganizersAnd(&vendor_ids),
    )
    .await?;
    Ok(reminders)
}

pub async fn enqueue_target_emails(
    transaction: &mut WriteTransaction,
    event_id: Uuid,
    template: &'static str,
    sender_id: Option<Uuid>,
    targets: &[ReminderTarget],
) -> ApiResult<()> {
    let requests = load_requests(transaction.connection(), event_id).await?;
    let assignments = targets
        .iter()
        .filter_map(|target| {
            let request = requests.iter().find(|request| request.id == target.request_id)?;
            Some(Assignment { vendor_id: target.vendor_id, request })
        })
        .collect_vec();
    enqueue_member_emails(transaction, &create_vendor_emails(template, sender_id, &assignments))
        .await
}
