//! A brief as user-facing text, for its email, the vendor page and its PDF.

use itertools::Itertools;
use serde::Serialize;

use super::body::{BriefBody, BriefDocument, BriefMoment, BriefRequirement};
use crate::members::Member;
use crate::requirements::QuestionKey;
use crate::time::TimeZone;

#[derive(Serialize)]
pub struct BriefSection {
    pub title: &'static str,
    pub rows: Vec<BriefRow>,
}

#[derive(Serialize)]
pub struct BriefRow {
    label: String,
    details: Vec<String>,
}

impl BriefRow {
    /// Omits the absent and empty entries of `details`.
    pub fn new(
        label: impl Into<String>,
        details: impl IntoIterator<Item = Option<String>>,
    ) -> Self {
        let details = details.into_iter().flatten().filter(|detail| !detail.is_empty()).collect();
        Self { label: label.into(), details }
    }
}

pub fn build_sections(body: &BriefBody) -> Vec<BriefSection> {
    let zone = &body.time_zone;
    [
        ("Arrive", vec![build_arrival_row(body)]),
        (
            "Your moments",
            body.moments.iter().map(|moment| build_moment_row(moment, zone)).collect(),
        ),
        ("Logistics", body.requirements.iter().map(build_requirement_row).collect()),
        (
            "Documents",
            body.documents.iter().map(|document| build_document_row(document, zone)).collect_vec(),
        ),
    ]
    .into_iter()
    .filter(|(_, rows)| !rows.is_empty())
    .map(|(title, rows)| BriefSection { title, rows })
    .collect()
}

pub fn build_contact_section(body: &BriefBody, members: &[Member]) -> BriefSection {
    let rows = (members.iter())
        .filter(|member| body.contact_ids.contains(&member.id) && member.is_accepted_organizer())
        .cloned()
        .map(|member| {
            BriefRow::new(member.display_name, [member.company, member.phone, member.email])
        })
        .collect();
    BriefSection { title: "Contacts", rows }
}

fn build_arrival_row(body: &BriefBody) -> BriefRow {
    let zone = &body.time_zone;
    let label = match body.arrives_at {
        Some(arrives_at) => zone.format_date_time(arrives_at),
        None => zone.format_date(body.starts_at),
    };
    let load_in =
        body.requirements.iter().find(|requirement| requirement.key == QuestionKey::LoadIn);
    let dock = load_in.and_then(|requirement| requirement.venue_answer.clone());
    BriefRow::new(label, [Some(body.venue_name.clone()), Some(body.venue_address.clone()), dock])
}

fn build_moment_row(moment: &BriefMoment, zone: &TimeZone) -> BriefRow {
    let period = zone.format_period(moment.starts_at, moment.duration_min);
    let date = zone.format_date(moment.starts_at);
    BriefRow::new(&moment.title, [Some(format!("{period}, {date}")), moment.note.clone()])
}

fn build_requirement_row(requirement: &BriefRequirement) -> BriefRow {
    let label = match &requirement.vendor_answer {
        Some(value) => {
            format!("{}: {}", requirement.label, requirement.answer_type.format_value(value))
        }
        None => requirement.label.clone(),
    };
    BriefRow::new(label, [requirement.venue_answer.clone()])
}

fn build_document_row(document: &BriefDocument, zone: &TimeZone) -> BriefRow {
    let due_date = document
        .status
        .needs_upload()
        .then(|| format!("Due {}", zone.format_date(document.due_at)));
    BriefRow::new(&document.title, [Some(document.status.get_label().to_owned()), due_date])
}
