use axum::extract::State;
use axum::response::NoContent;
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use sqlx::MySqlConnection;
use sqlx::types::Json as JsonColumn;
use utoipa::ToSchema;
use uuid::Uuid;

use super::assignment::{assign_requests, load_request_vendor_ids, set_request_vendors};
use super::request::{
    CoiRequirements, DocumentRequest, DocumentType, insert_requests, load_request, load_requests,
    save_request,
};
use super::submission::invalidate_documents;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Created, Json, Path};
use crate::files::load_owned_file;
use crate::input::{Instant, Note, Title, to_optional_text};
use crate::members::{Audience, EventMember, EventOrganizer, load_vendor_ids, validate_vendor_ids};
use crate::state::AppState;
use crate::time::get_current_time;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssignedRequest {
    #[serde(flatten)]
    request: DocumentRequest,
    /// A vendor sees only their own id.
    vendor_ids: Vec<Uuid>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewDocumentRequest {
    id: Uuid,
    #[serde(rename = "type")]
    document_type: DocumentType,
    title: Title,
    due_at: Instant,
    /// Defaults to true.
    required: Option<bool>,
    /// Defaults to true.
    reminders_on: Option<bool>,
    #[serde(default)]
    applies_to_all_vendors: bool,
    /// Ignored if `appliesToAllVendors` is true.
    #[serde(default)]
    vendor_ids: Vec<Uuid>,
    instructions: Option<Note>,
    form_file_key: Option<Uuid>,
    coi_requirements: Option<CoiRequirements>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentRequestPatch {
    title: Option<Title>,
    due_at: Option<Instant>,
    required: Option<bool>,
    reminders_on: Option<bool>,
    /// Defaults to false if `vendorIds` is given.
    applies_to_all_vendors: Option<bool>,
    vendor_ids: Option<Vec<Uuid>>,
    #[serde(default, with = "double_option")]
    instructions: Option<Option<Note>>,
    #[serde(default, with = "double_option")]
    form_file_key: Option<Option<Uuid>>,
    #[serde(default, with = "double_option")]
    coi_requirements: Option<Option<CoiRequirements>>,
    /// Sets the approved submissions back to `submitted`.
    #[serde(default)]
    return_approved_to_review: bool,
}

/// Lists the document requests. A vendor gets those that apply to them.
#[utoipa::path(get, path = "/events/{eventId}/document-requests",
    responses((status = OK, body = [AssignedRequest])))]
pub async fn list_document_requests(
    State(state): State<AppState>,
    member: EventMember,
) -> ApiResult<Json<Vec<AssignedRequest>>> {
    let vendor_filter = member.get_vendor_filter();
    let requests = load_requests(&state.pool, member.event_id).await?;
    let pairs = sqlx::query!(
        "SELECT request_id, vendor_id
         FROM submissions
         WHERE event_id = ? AND (? IS NULL OR vendor_id = ?)",
        member.event_id,
        vendor_filter,
        vendor_filter,
    )
    .map(|row| (row.request_id, row.vendor_id))
    .fetch_all(&state.pool)
    .await?;

    let mut vendor_ids_by_request = pairs.into_iter().sorted().into_group_map();
    let visible_requests = requests
        .into_iter()
        .map(|request| AssignedRequest {
            vendor_ids: vendor_ids_by_request.remove(&request.id).unwrap_or_default(),
            request,
        })
        .filter(|assigned| member.role.is_organizer() || !assigned.vendor_ids.is_empty());
    Ok(Json(visible_requests.collect()))
}

/// Creates a document request and emails its vendors.
#[utoipa::path(post, path = "/events/{eventId}/document-requests", request_body = NewDocumentRequest,
    responses((status = CREATED, body = AssignedRequest)))]
pub async fn create_document_request(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Json(body): Json<NewDocumentRequest>,
) -> ApiResult<Created<AssignedRequest>> {
    if !body.applies_to_all_vendors && body.vendor_ids.is_empty() {
        return Err(ApiError::invalid_value(
            "vendorIds",
            "expected at least one id unless appliesToAllVendors is true",
        ));
    }

    let (mut transaction, event) = organizer.begin_write(&state).await?;
    let request = DocumentRequest {
        id: body.id,
        event_id: event.id,
        document_type: body.document_type,
        title: body.title.into(),
        due_at: body.due_at.into(),
        required: body.required.unwrap_or(true),
        reminders_on: body.reminders_on.unwrap_or(true),
        applies_to_all_vendors: body.applies_to_all_vendors,
        instructions: to_optional_text(body.instructions),
        form_file_key: body.form_file_key,
        form_file_name: load_form_file_name(
            transaction.connection(),
            &organizer,
            body.form_file_key,
        )
        .await?,
        coi_requirements: body.coi_requirements.map(JsonColumn),
    };
    let vendor_ids =
        resolve_vendor_ids(transaction.connection(), &request, &body.vendor_ids).await?;

    let requests = std::slice::from_ref(&request);
    insert_requests(transaction.connection(), event.id, requests).await?;
    assign_requests(&mut transaction, organizer.id, requests, &vendor_ids).await?;
    invalidate_documents(&mut transaction, event.id, Audience::OrganizersAnd(&vendor_ids)).await?;
    transaction.commit().await?;

    Ok(Created(AssignedRequest { request, vendor_ids }))
}

/// Changes the given fields of a document request. A removed vendor's submission is discarded.
#[utoipa::path(patch, path = "/events/{eventId}/document-requests/{requestId}",
    request_body = DocumentRequestPatch, responses((status = OK, body = AssignedRequest)))]
pub async fn update_document_request(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Path((event_id, request_id)): Path<(Uuid, Uuid)>,
    Json(patch): Json<DocumentRequestPatch>,
) -> ApiResult<Json<AssignedRequest>> {
    let (mut transaction, _) = organizer.begin_write(&state).await?;
    let current = load_request(transaction.connection(), event_id, request_id).await?;
    let keeps_all_vendors = current.applies_to_all_vendors && patch.vendor_ids.is_none();
    let mut request = DocumentRequest {
        title: patch.title.map_or(current.title, Into::into),
        due_at: patch.due_at.map_or(current.due_at, Into::into),
        required: patch.required.unwrap_or(current.required),
        reminders_on: patch.reminders_on.unwrap_or(current.reminders_on),
        applies_to_all_vendors: patch.applies_to_all_vendors.unwrap_or(keeps_all_vendors),
        instructions: patch.instructions.map_or(current.instructions, to_optional_text),
        coi_requirements: patch
            .coi_requirements
            .map_or(current.coi_requirements, |value| value.map(JsonColumn)),
        ..current
    };
    // An unchanged key needs no ownership check: another organizer may have uploaded that form.
    if let Some(form_file_key) = patch.form_file_key.filter(|key| *key != request.form_file_key) {
        request.form_file_key = form_file_key;
        request.form_file_name =
            load_form_file_name(transaction.connection(), &organizer, form_file_key).await?;
    }
    save_request(transaction.connection(), &request).await?;

    let chosen_ids = match patch.vendor_ids {
        Some(vendor_ids) => vendor_ids,
        None => load_request_vendor_ids(transaction.connection(), request_id).await?,
    };
    let vendor_ids = resolve_vendor_ids(transaction.connection(), &request, &chosen_ids).await?;
    set_request_vendors(&mut transaction, organizer.id, &request, &vendor_ids).await?;

    if patch.return_approved_to_review {
        sqlx::query!(
            "UPDATE submissions
             SET status = 'submitted', updated_at = ?
             WHERE request_id = ? AND status = 'approved'",
            get_current_time(),
            request_id,
        )
        .execute(transaction.connection())
        .await?;
    }
    invalidate_documents(&mut transaction, event_id, Audience::AllMembers).await?;
    transaction.commit().await?;

    Ok(Json(AssignedRequest { request, vendor_ids }))
}

/// Deletes a document request and its submissions.
#[utoipa::path(delete, path = "/events/{eventId}/document-requests/{requestId}",
    responses((status = NO_CONTENT)))]
pub async fn delete_document_request(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Path((event_id, request_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<NoContent> {
    let (mut transaction, _) = organizer.begin_write(&state).await?;
    let deletion = sqlx::query!(
        "DELETE FROM document_requests WHERE event_id = ? AND id = ?",
        event_id,
        request_id
    )
    .execute(transaction.connection())
    .await?;
    if deletion.rows_affected() == 0 {
        return Err(ApiError::not_found("document request", request_id));
    }
    invalidate_documents(&mut transaction, event_id, Audience::AllMembers).await?;
    transaction.commit().await?;

    Ok(NoContent)
}

async fn resolve_vendor_ids(
    connection: &mut MySqlConnection,
    request: &DocumentRequest,
    chosen_ids: &[Uuid],
) -> ApiResult<Vec<Uuid>> {
    let mut vendor_ids = load_vendor_ids(connection, request.event_id).await?;
    if !request.applies_to_all_vendors {
        validate_vendor_ids("vendorIds", chosen_ids, &vendor_ids)?;
        vendor_ids.retain(|id| chosen_ids.contains(id));
    }
    Ok(vendor_ids)
}

/// Returns the name of the blank form, which `organizer` must have uploaded.
async fn load_form_file_name(
    connection: &mut MySqlConnection,
    organizer: &EventMember,
    file_key: Option<Uuid>,
) -> ApiResult<Option<String>> {
    let Some(file_key) = file_key else {
        return Ok(None);
    };
    let file =
        load_owned_file(connection, file_key, organizer.to_file_owner(), "formFileKey").await?;
    Ok(Some(file.file_name))
}
