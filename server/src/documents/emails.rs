//! Emails that list document requests.

use chrono::{DateTime, Utc};
use itertools::Itertools;
use serde::Serialize;
use serde_json::json;
use uuid::Uuid;

use super::request::DocumentRequest;
use crate::email::MemberEmail;

/// The part of a request that an email shows.
#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct RequestSummary<'a> {
    title: &'a str,
    due_at: DateTime<Utc>,
    instructions: Option<&'a str>,
    requirements: Vec<String>,
}

impl<'a> From<&'a DocumentRequest> for RequestSummary<'a> {
    fn from(request: &'a DocumentRequest) -> Self {
        Self {
            title: &request.title,
            due_at: request.due_at,
            instructions: request.instructions.as_deref(),
            requirements: request.format_requirements(),
        }
    }
}

/// One request as it applies to one vendor.
#[derive(Clone, Copy)]
pub struct Assignment<'a> {
    pub vendor_id: Uuid,
    pub request: &'a DocumentRequest,
}

/// Creates one email per vendor, which lists all of that vendor's `assignments`.
pub fn create_vendor_emails(
    template: &'static str,
    sender_id: Option<Uuid>,
    assignments: &[Assignment],
) -> Vec<MemberEmail> {
    assignments
        .iter()
        .sorted_by_key(|assignment| assignment.request.due_at)
        .map(|assignment| (assignment.vendor_id, RequestSummary::from(assignment.request)))
        .into_group_map()
        .into_iter()
        .map(|(recipient_id, requests)| MemberEmail {
            recipient_id,
            sender_id,
            template,
            parameters: json!({ "requests": requests }),
        })
        .collect()
}
