use axum::extract::State;
use axum::response::Response;
use itertools::Itertools;

use crate::error::ApiResult;
use crate::events::load_event;
use crate::files::{create_download_response, sanitize_file_stem};
use crate::members::{EventMember, load_visible_members};
use crate::spreadsheet::write_csv;
use crate::state::AppState;
use crate::timeline::{Moment, load_moments};
use crate::timeline_import::{VendorIndex, format_start_cell};

const HEADER: [&str; 8] =
    ["Date", "Start", "Duration (min)", "Title", "Note", "Phase", "Vendors", "Fixed"];

/// Exports the timeline as a CSV file that the import reads back as the same moments.
#[utoipa::path(get, path = "/events/{eventId}/exports/timeline.csv",
    responses((status = OK, content_type = "text/csv")))]
pub async fn export_timeline_csv(
    State(state): State<AppState>,
    member: EventMember,
) -> ApiResult<Response> {
    let event = load_event(&state.pool, member.event_id).await?;
    let moments = load_moments(&state.pool, event.id).await?;
    let members = load_visible_members(&state.pool, &member).await?;
    let labels_by_id = VendorIndex::new(&members).create_unique_labels(&members);

    let zone = &event.time_zone;
    let rows = moments.into_iter().map(|Moment { content, .. }| {
        [
            zone.to_date(content.starts_at).to_string(),
            format_start_cell(content.starts_at, zone),
            content.duration_min.to_string(),
            content.title,
            content.note.unwrap_or_default(),
            content.phase.get_label().to_owned(),
            content.tagged_vendor_ids.iter().filter_map(|id| labels_by_id.get(id)).join("; "),
            if content.is_fixed { "Yes" } else { "" }.to_owned(),
        ]
    });

    let file_name = format!("{} - Run-of-show.csv", sanitize_file_stem(&event.name));
    Ok(create_download_response(&file_name, "text/csv; charset=utf-8", write_csv(HEADER, rows)?))
}
