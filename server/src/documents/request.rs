use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use sqlx::{MySqlConnection, MySqlExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::insert_rows;
use crate::error::{ApiError, ApiResult, ensure_within_limit};
use crate::input::{CoverageAmount, Note, to_optional_text};
use crate::time::ScheduleOffset;

pub const MAX_REQUEST_COUNT: usize = 100;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum DocumentType {
    Coi,
    VenueDoc,
    Other,
}

/// What the venue requires of a certificate of insurance.
#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CoiRequirements {
    certificate_holder: Option<Note>,
    additional_insured: Option<Note>,
    min_per_occurrence: Option<CoverageAmount>,
    min_aggregate: Option<CoverageAmount>,
    #[serde(default)]
    requires_liquor_liability: bool,
}

impl CoiRequirements {
    /// Returns one line of user-facing text for each requirement that is set.
    fn format_lines(&self) -> Vec<String> {
        let format_limit = |limit: Option<CoverageAmount>| {
            Some(format!("at least ${}", format_amount(limit?.into())))
        };
        [
            ("Certificate holder", to_optional_text(self.certificate_holder.clone())),
            ("Additional insured", to_optional_text(self.additional_insured.clone())),
            ("Each occurrence", format_limit(self.min_per_occurrence)),
            ("General aggregate", format_limit(self.min_aggregate)),
            ("Liquor liability", self.requires_liquor_liability.then(|| "required".to_owned())),
        ]
        .into_iter()
        .filter_map(|(label, value)| Some(format!("{label}: {}", value?)))
        .collect()
    }
}

fn format_amount(amount: i32) -> String {
    match amount {
        ..1000 => amount.to_string(),
        _ => format!("{},{:03}", format_amount(amount / 1000), amount % 1000),
    }
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentRequest {
    pub id: Uuid,
    pub event_id: Uuid,
    #[serde(rename = "type")]
    pub document_type: DocumentType,
    pub title: String,
    pub due_at: DateTime<Utc>,
    pub required: bool,
    pub reminders_on: bool,
    /// Includes vendors who are invited later.
    pub applies_to_all_vendors: bool,
    pub instructions: Option<String>,
    /// A blank form for vendors to download.
    pub form_file_key: Option<Uuid>,
    pub form_file_name: Option<String>,
    #[schema(value_type = Option<CoiRequirements>)]
    pub coi_requirements: Option<Json<CoiRequirements>>,
}

impl DocumentRequest {
    pub fn format_requirements(&self) -> Vec<String> {
        self.coi_requirements.as_deref().map(CoiRequirements::format_lines).unwrap_or_default()
    }
}

/// Loads the requests of an event, ordered by due date.
pub async fn load_requests(
    executor: impl MySqlExecutor<'_>,
    event_id: Uuid,
) -> sqlx::Result<Vec<DocumentRequest>> {
    let mut requests = sqlx::query_as!(
        DocumentRequest,
        "SELECT id, event_id, document_type, title, due_at, required, reminders_on,
                applies_to_all_vendors, instructions, form_file_key,
                files.file_name AS form_file_name, coi_requirements
         FROM document_requests
         LEFT JOIN files ON files.file_key = document_requests.form_file_key
         WHERE event_id = ?",
        event_id,
    )
    .fetch_all(executor)
    .await?;
    requests.sort_by_key(|request| (request.due_at, request.id));
    Ok(requests)
}

pub async fn load_request(
    connection: &mut MySqlConnection,
    event_id: Uuid,
    request_id: Uuid,
) -> ApiResult<DocumentRequest> {
    load_requests(connection, event_id)
        .await?
        .into_iter()
        .find(|request| request.id == request_id)
        .ok_or_else(|| ApiError::not_found("document request", request_id))
}

pub async fn insert_requests(
    connection: &mut MySqlConnection,
    event_id: Uuid,
    requests: &[DocumentRequest],
) -> ApiResult<()> {
    let request_count =
        sqlx::query_scalar!("SELECT COUNT(*) FROM document_requests WHERE event_id = ?", event_id)
            .fetch_one(&mut *connection)
            .await?;
    ensure_within_limit(
        "documentRequests",
        request_count as usize + requests.len(),
        MAX_REQUEST_COUNT,
    )?;

    insert_rows(
        connection,
        "INSERT INTO document_requests (id, event_id, document_type, title, due_at, required,
                                        reminders_on, applies_to_all_vendors, instructions,
                                        form_file_key, coi_requirements) {values}",
        requests,
        |values, request| {
            values
                .push_bind(request.id)
                .push_bind(event_id)
                .push_bind(request.document_type)
                .push_bind(&request.title)
                .push_bind(request.due_at.naive_utc())
                .push_bind(request.required)
                .push_bind(request.reminders_on)
                .push_bind(request.applies_to_all_vendors)
                .push_bind(&request.instructions)
                .push_bind(request.form_file_key)
                .push_bind(&request.coi_requirements);
        },
    )
    .await?;
    Ok(())
}

pub async fn save_request(
    connection: &mut MySqlConnection,
    request: &DocumentRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE document_requests
         SET title = ?, due_at = ?, required = ?, reminders_on = ?, applies_to_all_vendors = ?,
             instructions = ?, form_file_key = ?, coi_requirements = ?
         WHERE event_id = ? AND id = ?",
        request.title,
        request.due_at.naive_utc(),
        request.required,
        request.reminders_on,
        request.applies_to_all_vendors,
        request.instructions,
        request.form_file_key,
        request.coi_requirements,
        request.event_id,
        request.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn reschedule_requests(
    connection: &mut MySqlConnection,
    event_id: Uuid,
    offset: &ScheduleOffset,
) -> sqlx::Result<()> {
    for request in load_requests(&mut *connection, event_id).await? {
        save_request(
            connection,
            &DocumentRequest { due_at: offset.apply(request.due_at), ..request },
        )
        .await?;
    }
    Ok(())
}

/// Copies the requests of `source_event_id`, without their vendors, into the new event `event_id`.
pub async fn copy_requests(
    connection: &mut MySqlConnection,
    source_event_id: Uuid,
    event_id: Uuid,
    offset: &ScheduleOffset,
) -> ApiResult<()> {
    let copies: Vec<_> = load_requests(&mut *connection, source_event_id)
        .await?
        .into_iter()
        .map(|request| DocumentRequest {
            id: Uuid::now_v7(),
            event_id,
            due_at: offset.apply(request.due_at),
            ..request
        })
        .collect();
    insert_requests(connection, event_id, &copies).await
}
