//! The content of a brief and its generation.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::documents::{DocumentRequest, SubmissionStatus, load_requests, load_submissions};
use crate::events::Event;
use crate::members::{Member, load_members};
use crate::requirements::{
    AnswerType, Question, QuestionKey, Respondent, load_answers, load_questions,
};
use crate::time::TimeZone;
use crate::timeline::{Moment, Phase, load_moments};

/// Refers to people only by member id, so that contact details are never stale or left behind.
#[derive(Clone, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BriefBody {
    pub event_name: String,
    pub starts_at: DateTime<Utc>,
    pub time_zone: TimeZone,
    pub venue_name: String,
    pub venue_address: String,
    /// The start of the vendor's first moment outside the booking phase.
    pub arrives_at: Option<DateTime<Utc>>,
    pub moments: Vec<BriefMoment>,
    pub requirements: Vec<BriefRequirement>,
    pub documents: Vec<BriefDocument>,
    pub contact_ids: Vec<Uuid>,
}

#[derive(Clone, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BriefMoment {
    pub id: Uuid,
    pub phase: Phase,
    pub starts_at: DateTime<Utc>,
    pub duration_min: i32,
    pub title: String,
    pub note: Option<String>,
}

#[derive(Clone, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BriefRequirement {
    /// The question id.
    pub id: Uuid,
    pub key: QuestionKey,
    pub label: String,
    pub answer_type: AnswerType,
    pub vendor_answer: Option<String>,
    pub venue_answer: Option<String>,
}

#[derive(Clone, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BriefDocument {
    /// The document request id.
    pub id: Uuid,
    pub title: String,
    pub due_at: DateTime<Utc>,
    pub status: SubmissionStatus,
}

impl BriefBody {
    pub fn is_incomplete(&self) -> bool {
        self.moments.is_empty()
            && self.requirements.iter().all(|requirement| requirement.vendor_answer.is_none())
    }
}

/// Everything that briefs are generated from, loaded with a constant number of queries.
pub struct BriefSources<'a> {
    event: &'a Event,
    pub vendors: Vec<Member>,
    contact_ids: Vec<Uuid>,
    moments: Vec<Moment>,
    questions: Vec<Question>,
    answer_values: HashMap<(Uuid, Respondent), String>,
    requests: Vec<DocumentRequest>,
    /// Keyed by request id and vendor id.
    statuses: HashMap<(Uuid, Uuid), SubmissionStatus>,
}

impl<'a> BriefSources<'a> {
    /// Loads the sources for all vendors, or only for `vendor_id`.
    pub async fn load(
        connection: &mut MySqlConnection,
        event: &'a Event,
        vendor_id: Option<Uuid>,
    ) -> sqlx::Result<Self> {
        let members = load_members(&mut *connection, event.id).await?;
        let answers = load_answers(&mut *connection, event.id, vendor_id).await?;
        let submissions = load_submissions(&mut *connection, event, vendor_id).await?;
        Ok(Self {
            event,
            moments: load_moments(&mut *connection, event.id).await?,
            questions: load_questions(&mut *connection, event.id).await?,
            requests: load_requests(&mut *connection, event.id).await?,
            contact_ids: members
                .iter()
                .filter(|member| member.is_accepted_organizer())
                .map(|member| member.id)
                .collect(),
            vendors: members.into_iter().filter(Member::is_current_vendor).collect(),
            answer_values: answers
                .into_iter()
                .map(|answer| ((answer.question_id, answer.respondent), answer.value))
                .collect(),
            statuses: submissions
                .into_iter()
                .map(|row| ((row.request_id, row.vendor_id), row.status))
                .collect(),
        })
    }

    pub fn build_body(&self, vendor: &Member) -> BriefBody {
        let moments = self.build_moments(vendor.id);
        BriefBody {
            event_name: self.event.name.clone(),
            starts_at: self.event.starts_at,
            time_zone: self.event.time_zone.clone(),
            venue_name: self.event.venue_name.clone(),
            venue_address: self.event.venue_address.clone(),
            arrives_at: moments
                .iter()
                .find(|moment| moment.phase != Phase::Booking)
                .map(|moment| moment.starts_at),
            moments,
            requirements: self
                .questions
                .iter()
                .filter_map(|question| self.build_requirement(question, vendor))
                .collect(),
            documents: self
                .requests
                .iter()
                .filter_map(|request| self.build_document(request, vendor.id))
                .collect(),
            contact_ids: self.contact_ids.clone(),
        }
    }

    fn build_moments(&self, vendor_id: Uuid) -> Vec<BriefMoment> {
        self.moments
            .iter()
            .filter(|moment| moment.content.is_tagged(vendor_id))
            .sorted_by_key(|moment| moment.content.starts_at)
            .map(|Moment { id, content, .. }| BriefMoment {
                id: *id,
                phase: content.phase,
                starts_at: content.starts_at,
                duration_min: content.duration_min,
                title: content.title.clone(),
                note: content.note.clone(),
            })
            .collect()
    }

    /// Returns `None` if `question` is for another trade or has no answer to show.
    fn build_requirement(&self, question: &Question, vendor: &Member) -> Option<BriefRequirement> {
        let vendor_answer = self.answer_values.get(&(question.id, Respondent::Vendor(vendor.id)));
        let has_declined = question.key != QuestionKey::Custom
            && vendor_answer.is_some_and(|value| question.answer_type.is_negative_value(value));
        let venue_answer =
            self.answer_values.get(&(question.id, Respondent::Venue)).filter(|_| !has_declined);

        let is_included =
            question.applies_to_trade(vendor.trade) && vendor_answer.or(venue_answer).is_some();
        is_included.then(|| BriefRequirement {
            id: question.id,
            key: question.key,
            label: question.label.clone(),
            answer_type: question.answer_type,
            vendor_answer: vendor_answer.cloned(),
            venue_answer: venue_answer.cloned(),
        })
    }

    /// Returns `None` if `request` does not apply to `vendor_id`.
    fn build_document(&self, request: &DocumentRequest, vendor_id: Uuid) -> Option<BriefDocument> {
        let status = *self.statuses.get(&(request.id, vendor_id))?;
        Some(BriefDocument {
            id: request.id,
            title: request.title.clone(),
            due_at: request.due_at,
            status,
        })
    }
}
