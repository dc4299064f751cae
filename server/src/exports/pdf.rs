//! PDF rendering with the Typst templates in `templates/pdf`.

use std::sync::LazyLock;

use axum::response::Response;
use chrono::{DateTime, Utc};
use itertools::Itertools;
use serde::Serialize;
use serde_json::json;
use typst::foundations::dict;
use typst_as_lib::TypstEngine;

use crate::error::{ApiError, ApiResult};
use crate::events::{Event, EventStatus};
use crate::files::{create_download_response, sanitize_file_stem};
use crate::state::AppState;
use crate::text::collapse_whitespace;

static ENGINE: LazyLock<TypstEngine> = LazyLock::new(|| {
    TypstEngine::builder()
        .with_static_source_file_resolver([
            ("layout.typ", include_str!("../../templates/pdf/layout.typ")),
            ("timeline.typ", include_str!("../../templates/pdf/timeline.typ")),
            ("brief.typ", include_str!("../../templates/pdf/brief.typ")),
        ])
        .fonts([notosans::REGULAR_TTF, notosans::BOLD_TTF])
        .build()
});

pub struct PdfDocument<Section> {
    pub template: &'static str,
    pub title: String,
    pub as_of: DateTime<Utc>,
    pub sections: Vec<Section>,
}

pub async fn create_pdf_response(
    state: &AppState,
    event: &Event,
    document: PdfDocument<impl Serialize>,
) -> ApiResult<Response> {
    let zone = &event.time_zone;
    let status = if event.status == EventStatus::Cancelled { "CANCELLED" } else { "" };
    let subtitle_parts =
        [status, &zone.format_date(event.starts_at), &event.venue_name, &event.venue_address];
    let data = json!({
        "title": collapse_whitespace(&document.title),
        "eventName": collapse_whitespace(&event.name),
        "subtitle": subtitle_parts.iter().filter(|part| !part.is_empty()).join(" · "),
        "timeZone": zone,
        "paper": if zone.as_str().starts_with("America/") { "us-letter" } else { "a4" },
        "asOf": zone.format_date_time(document.as_of),
        "sections": document.sections,
    });

    let template = document.template;
    let pdf = state.run_conversion(move || render_pdf(template, data.to_string())).await?;
    let file_stem = sanitize_file_stem(&format!("{} - {}", event.name, document.title));
    Ok(create_download_response(&format!("{file_stem}.pdf"), "application/pdf", pdf))
}

fn render_pdf(template: &str, json: String) -> ApiResult<Vec<u8>> {
    let document = ENGINE
        .compile_with_input(template, dict! { "data" => json })
        .output
        .map_err(ApiError::internal)?;
    let options = typst_pdf::PdfOptions { tagged: false, ..Default::default() };
    typst_pdf::pdf(&document, &options).map_err(|errors| ApiError::internal(format!("{errors:?}")))
}
