use std::collections::HashMap;

use axum::extract::State;
use axum::response::Response;
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::IntoParams;
use uuid::Uuid;

use super::pdf::{PdfDocument, create_pdf_response};
use crate::error::{ApiError, ApiResult};
use crate::events::load_event;
use crate::extract::Query;
use crate::members::{EventMember, load_visible_members};
use crate::state::AppState;
use crate::time::{TimeZone, get_current_time};
use crate::timeline::{Moment, MomentContent, load_moments};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TimelineFilter {
    /// Restricts the document to the moments of one vendor.
    vendor_id: Option<Uuid>,
}

#[derive(Serialize)]
struct Section {
    title: String,
    rows: Vec<Row>,
}

#[derive(Serialize)]
struct Row {
    period: String,
    title: String,
    note: String,
    vendors: String,
}

/// Renders the run-of-show as a PDF.
#[utoipa::path(get, path = "/events/{eventId}/exports/timeline.pdf", params(TimelineFilter),
    responses((status = OK, content_type = "application/pdf")))]
pub async fn export_timeline_pdf(
    State(state): State<AppState>,
    member: EventMember,
    Query(filter): Query<TimelineFilter>,
) -> ApiResult<Response> {
    let event = load_event(&state.pool, member.event_id).await?;
    let mut moments = load_moments(&state.pool, event.id).await?;
    let members = load_visible_members(&state.pool, &member).await?;
    let names_by_id: HashMap<_, _> =
        members.into_iter().map(|member| (member.id, member.display_name)).collect();

    let mut title = "Run-of-show".to_owned();
    if let Some(vendor_id) = filter.vendor_id {
        let name =
            names_by_id.get(&vendor_id).ok_or_else(|| ApiError::not_found("member", vendor_id))?;
        title = format!("Run-of-show for {name}");
        moments.retain(|moment| moment.content.is_tagged(vendor_id));
    }

    let sections = build_sections(moments, &event.time_zone, &names_by_id);
    create_pdf_response(
        &state,
        &event,
        PdfDocument { template: "timeline.typ", title, as_of: get_current_time(), sections },
    )
    .await
}

/// Groups `moments` by phase and day.
fn build_sections(
    moments: Vec<Moment>,
    zone: &TimeZone,
    names_by_id: &HashMap<Uuid, String>,
) -> Vec<Section> {
    let build_row = |content: MomentContent| Row {
        period: zone.format_period(content.starts_at, content.duration_min),
        title: content.title,
        note: content.note.unwrap_or_default(),
        vendors: content.tagged_vendor_ids.iter().filter_map(|id| names_by_id.get(id)).join(", "),
    };

    moments
        .into_iter()
        .map(|moment| moment.content)
        .chunk_by(|content| {
            format!("{} · {}", content.phase.get_label(), zone.format_date(content.starts_at))
        })
        .into_iter()
        .map(|(title, contents)| Section { title, rows: contents.map(build_row).collect() })
        .collect()
}
