//! The page's form handlers. They call the same functions as the API.

use std::collections::HashMap;

use axum::extract::State;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Redirect, Response};
use itertools::Itertools;
use uuid::Uuid;

use super::link::{ErrorPage, VendorLink};
use super::page::{Feedback, render_page};
use crate::documents::{Upload, apply_upload};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Form, Multipart, Path};
use crate::files::store_upload;
use crate::input::{Instant, Note, to_optional_text};
use crate::members::EventMember;
use crate::requirements::apply_answers;
use crate::state::AppState;
use crate::timeline::{MomentConfirmation, apply_confirmations};

pub async fn submit_document(
    State(state): State<AppState>,
    link: VendorLink,
    Path((_, submission_id)): Path<(String, Uuid)>,
    multipart: Multipart,
) -> Result<Response, ErrorPage> {
    let error = upload_document(&state, &link.vendor, submission_id, multipart).await.err();
    respond_to_form(&state, &link, "documents", Feedback { error, ..Feedback::default() }).await
}

/// Each field is named after a question id. A time range has two fields of that name.
pub async fn submit_answers(
    State(state): State<AppState>,
    link: VendorLink,
    Form(fields): Form<Vec<(Uuid, String)>>,
) -> Result<Response, ErrorPage> {
    let values: HashMap<_, _> = fields
        .into_iter()
        .into_group_map()
        .into_iter()
        .map(|(question_id, parts)| {
            let is_unanswered = parts.iter().all(String::is_empty);
            (question_id, if is_unanswered { String::new() } else { parts.join("-") })
        })
        .collect();

    let error = save_answers(&state, &link.vendor, &values).await.err();
    respond_to_form(
        &state,
        &link,
        "answers",
        Feedback { error, saved: None, unsaved_answers: values },
    )
    .await
}

/// Each field maps a moment id to the start that the page showed.
pub async fn submit_confirmations(
    State(state): State<AppState>,
    link: VendorLink,
    Form(fields): Form<Vec<(Uuid, Instant)>>,
) -> Result<Response, ErrorPage> {
    let confirmations = fields
        .into_iter()
        .map(|(id, starts_at)| MomentConfirmation { id, starts_at })
        .collect_vec();
    let error = apply_confirmations(&state, &link.vendor, &confirmations).await.err();
    respond_to_form(&state, &link, "moments", Feedback { error, ..Feedback::default() }).await
}

async fn upload_document(
    state: &AppState,
    vendor: &EventMember,
    submission_id: Uuid,
    Multipart(mut multipart): Multipart,
) -> ApiResult<()> {
    let mut file = None;
    let mut expiry_text = None;
    while let Some(field) = multipart.next_field().await? {
        match field.name() {
            Some("file") if file.is_none() => {
                file = Some(store_upload(state, vendor.to_file_owner(), field).await?)
            }
            Some("expiresOn") => expiry_text = Some(field.text().await?),
            _ => {}
        }
    }

    let upload = Upload {
        file_key: file
            .ok_or_else(|| ApiError::invalid_value("file", "missing multipart field"))?
            .file_key,
        expires_on: serde_json::from_value(to_optional_text(expiry_text).into())
            .map_err(|error| ApiError::invalid_value("expiresOn", error))?,
    };
    apply_upload(state, vendor, submission_id, upload).await?;
    Ok(())
}

async fn save_answers(
    state: &AppState,
    vendor: &EventMember,
    values: &HashMap<Uuid, String>,
) -> ApiResult<()> {
    let notes = values
        .iter()
        // Browsers submit a line break as CRLF but count it as one character for `maxlength`.
        .map(|(question_id, value)| {
            Note::try_from(value.replace("\r\n", "\n")).map(|note| (*question_id, note))
        })
        .try_collect()
        .map_err(|message| ApiError::invalid_value("value", message))?;
    apply_answers(state, vendor, notes).await?;
    Ok(())
}

/// Redirects after a success, so that a reload does not repeat the submission.
async fn respond_to_form(
    state: &AppState,
    link: &VendorLink,
    form_name: &str,
    feedback: Feedback,
) -> Result<Response, ErrorPage> {
    let Some(error) = &feedback.error else {
        return Ok(Redirect::to(&format!("{}?saved={form_name}#{form_name}", link.page_path))
            .into_response());
    };
    Ok((StatusCode::from(error.code), render_page(state, link, feedback).await?).into_response())
}
