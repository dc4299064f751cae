use std::collections::HashMap;

use axum::extract::State;
use axum::response::{Html, Response};
use itertools::Itertools;
use minijinja::value::Serde;
use minijinja::{Value, context};
use serde::{Deserialize, Serialize};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::link::{ErrorPage, VendorLink};
use crate::briefs::{build_contact_section, build_sections, load_sent_briefs};
use crate::documents::{
    SubmissionStatus, compute_status, load_request, load_requests, load_submission,
    load_submissions,
};
use crate::error::{ApiError, ApiResult};
use crate::events::{Event, load_event};
use crate::exports::build_calendar_url;
use crate::extract::{Path, Query};
use crate::files::stream_file;
use crate::members::{EventMember, load_member, load_visible_members};
use crate::requirements::{load_visible_answers, load_visible_questions};
use crate::state::AppState;
use crate::templates::HTML_TEMPLATES;
use crate::time::get_current_time;
use crate::timeline::{Moment, load_moments};

/// The result of a form submission, which the page reports.
#[derive(Default, Deserialize, Serialize)]
pub struct Feedback {
    /// The name of the form that was saved.
    pub saved: Option<String>,
    #[serde(skip_deserializing)]
    pub error: Option<ApiError>,
    /// The refused answers by question id, so that the form keeps them.
    #[serde(skip)]
    pub unsaved_answers: HashMap<Uuid, String>,
}

pub async fn get_page(
    State(state): State<AppState>,
    link: VendorLink,
    Query(feedback): Query<Feedback>,
) -> Result<Html<String>, ErrorPage> {
    Ok(render_page(&state, &link, feedback).await?)
}

pub async fn download_blank_form(
    State(state): State<AppState>,
    link: VendorLink,
    Path((_, submission_id)): Path<(String, Uuid)>,
) -> Result<Response, ErrorPage> {
    let mut connection = state.pool.acquire().await?;
    let event = load_event(&mut *connection, link.vendor.event_id).await?;
    let submission =
        load_submission(&mut connection, &event, Some(link.vendor.id), submission_id).await?;
    let request = load_request(&mut connection, event.id, submission.request_id).await?;
    drop(connection);

    let file_key =
        request.form_file_key.ok_or_else(|| ApiError::not_found("form of request", request.id))?;
    Ok(stream_file(&state, file_key).await?)
}

pub async fn render_page(
    state: &AppState,
    link: &VendorLink,
    feedback: Feedback,
) -> ApiResult<Html<String>> {
    let vendor = &link.vendor;
    let mut connection = state.pool.acquire().await?;
    let event = load_event(&mut *connection, vendor.event_id).await?;
    let member = load_member(&mut *connection, event.id, vendor.id).await?;
    let questions = load_visible_questions(&mut connection, vendor).await?;
    let answers: HashMap<_, _> = load_visible_answers(&mut *connection, vendor)
        .await?
        .into_iter()
        .map(|answer| (answer.question_id, answer.value))
        .chain(feedback.unsaved_answers.clone())
        .collect();

    let mut moments = load_moments(&mut *connection, event.id).await?;
    moments.retain(|moment| moment.content.is_tagged(vendor.id));
    moments.sort_by_key(|moment| moment.content.starts_at);
    let documents = load_document_variables(&mut connection, &event, vendor).await?;
    let brief = load_brief_variables(&mut connection, vendor, &moments).await?;

    let html = HTML_TEMPLATES.get_template("page/vendor.html")?.render(context! {
        page_path => &link.page_path,
        calendar_url => build_calendar_url(&state.config, &link.calendar_token),
        event => Serde(&event),
        member => Serde(member),
        documents,
        questions => Serde(questions),
        answers => Serde(answers),
        moments => Serde(moments),
        brief,
        feedback => Serde(feedback),
    })?;
    Ok(Html(html))
}

async fn load_document_variables(
    connection: &mut MySqlConnection,
    event: &Event,
    vendor: &EventMember,
) -> sqlx::Result<Vec<Value>> {
    let requests = load_requests(&mut *connection, event.id).await?;
    let submissions = load_submissions(connection, event, Some(vendor.id)).await?;
    let now = get_current_time();

    let documents = requests.iter().filter_map(|request| {
        let submission =
            submissions.iter().find(|submission| submission.request_id == request.id)?;
        let status_if_approved =
            compute_status(SubmissionStatus::Approved, submission.expires_on, event, now);
        Some(context! {
            request => Serde(request),
            submission => Serde(submission),
            requirements => request.format_requirements(),
            status_label => submission.get_status_label(event, now),
            needs_upload => submission.status.needs_upload(),
            expires_too_early => status_if_approved == SubmissionStatus::Expired,
        })
    });
    Ok(documents.collect())
}

async fn load_brief_variables(
    connection: &mut MySqlConnection,
    vendor: &EventMember,
    moments: &[Moment],
) -> sqlx::Result<Option<Value>> {
    let briefs = load_sent_briefs(&mut *connection, vendor.event_id, vendor.id).await?;
    let Some(brief) = briefs.first() else {
        return Ok(None);
    };
    let members = load_visible_members(connection, vendor).await?;
    let mut sections = build_sections(&brief.body);
    sections.push(build_contact_section(&brief.body, &members));

    let sent_times =
        brief.body.moments.iter().map(|moment| (moment.id, moment.starts_at, moment.duration_min));
    let current_times = moments
        .iter()
        .map(|Moment { id, content, .. }| (*id, content.starts_at, content.duration_min));
    Ok(Some(context! {
        version => brief.version,
        sections => Serde(sections),
        has_stale_times => sent_times.sorted().ne(current_times.sorted()),
    }))
}
