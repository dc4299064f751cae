use axum::extract::State;
use axum::extract::multipart::Field;
use utoipa::ToSchema;

use super::columns::ImportField;
use super::preview::{ImportPreview, build_preview};
use super::source::read_source;
use super::vendors::VendorIndex;
use crate::error::{ApiError, ApiResult};
use crate::events::load_event;
use crate::extract::{Json, Multipart};
use crate::members::{EventOrganizer, load_members};
use crate::spreadsheet::{create_too_large_error, create_unreadable_error};
use crate::state::AppState;

const MAX_SPREADSHEET_BYTES: usize = 5 * 1024 * 1024;

#[derive(Default, ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct ImportForm {
    /// A CSV or XLSX file, or pasted text, of at most 5 MB.
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
    /// A JSON array with the field of each column, or null to ignore it.
    #[schema(value_type = Option<String>)]
    columns: Vec<Option<ImportField>>,
    sheet_name: Option<String>,
}

/// Reads a timeline from a file or text and returns a preview. Saves nothing.
#[utoipa::path(post, path = "/events/{eventId}/timeline-import",
    request_body(content = ImportForm, content_type = "multipart/form-data"),
    responses((status = OK, body = ImportPreview)))]
pub async fn preview_timeline_import(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    multipart: Multipart,
) -> ApiResult<Json<ImportPreview>> {
    let form = read_form(multipart).await?;
    let event = load_event(&state.pool, organizer.event_id).await?;
    let members = load_members(&state.pool, event.id).await?;

    let preview = state.run_conversion(move || {
        let sheet = read_source(&form.file, form.sheet_name.as_deref(), &event)?;
        build_preview(sheet, &form.columns, &event, &VendorIndex::new(&members))
    });
    Ok(Json(preview.await?))
}

async fn read_form(Multipart(mut multipart): Multipart) -> ApiResult<ImportForm> {
    let mut form = ImportForm::default();
    while let Some(field) = multipart.next_field().await? {
        match field.name() {
            Some("file") => form.file = read_field(field).await?,
            Some("sheetName") => form.sheet_name = String::from_utf8(read_field(field).await?).ok(),
            Some("columns") => {
                form.columns = serde_json::from_slice(&read_field(field).await?)
                    .map_err(|error| ApiError::invalid_value("columns", error))?;
            }
            _ => {}
        }
    }

    if form.file.trim_ascii().is_empty() {
        return Err(create_unreadable_error("content is empty"));
    }
    Ok(form)
}

async fn read_field(mut field: Field<'_>) -> ApiResult<Vec<u8>> {
    let mut bytes = Vec::new();
    while let Some(chunk) = field.chunk().await? {
        bytes.extend_from_slice(&chunk);
        if bytes.len() > MAX_SPREADSHEET_BYTES {
            return Err(create_too_large_error(format!(
                "content exceeds 5 MB ({MAX_SPREADSHEET_BYTES} bytes)"
            )));
        }
    }
    Ok(bytes)
}
