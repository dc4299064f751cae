use axum::extract::State;
use axum::response::Response;
use uuid::Uuid;

use super::pdf::{PdfDocument, create_pdf_response};
use crate::briefs::{build_contact_section, build_sections, find_brief};
use crate::error::{ApiError, ApiResult};
use crate::events::load_event;
use crate::extract::Path;
use crate::members::{EventMember, load_member, load_visible_members};
use crate::state::AppState;

/// Renders a brief as a PDF. A vendor can render only their own sent versions.
#[utoipa::path(get, path = "/events/{eventId}/briefs/{briefId}/pdf",
    responses((status = OK, content_type = "application/pdf")))]
pub async fn export_brief_pdf(
    State(state): State<AppState>,
    member: EventMember,
    Path((event_id, brief_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Response> {
    let brief = find_brief(&state.pool, event_id, brief_id)
        .await?
        .filter(|brief| {
            member.role.is_organizer() || (brief.vendor_id == member.id && brief.sent_at.is_some())
        })
        .ok_or_else(|| ApiError::not_found("brief", brief_id))?;
    let event = load_event(&state.pool, event_id).await?;
    let vendor = load_member(&state.pool, event_id, brief.vendor_id).await?;
    let members = load_visible_members(&state.pool, &member).await?;

    let mut sections = build_sections(&brief.body);
    sections.push(build_contact_section(&brief.body, &members));
    let title = format!("Brief for {}, version {}", vendor.display_name, brief.version);
    create_pdf_response(
        &state,
        &event,
        PdfDocument { template: "brief.typ", title, as_of: brief.created_at, sections },
    )
    .await
}
