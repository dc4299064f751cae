//! Files and feeds for people outside the app: PDF, CSV, ZIP and iCalendar.

mod brief_pdf;
mod calendar;
mod compliance_zip;
mod pdf;
mod timeline_csv;
mod timeline_pdf;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use calendar::build_calendar_url;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(timeline_pdf::export_timeline_pdf))
        .routes(routes!(timeline_csv::export_timeline_csv))
        .routes(routes!(brief_pdf::export_brief_pdf))
        .routes(routes!(compliance_zip::export_compliance_zip))
        .routes(routes!(calendar::get_calendar_subscription))
        .routes(routes!(calendar::get_calendar_feed))
}
