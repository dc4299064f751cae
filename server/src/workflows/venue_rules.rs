//! A venue manager's standing document requests and logistics answers.

use std::collections::BTreeMap;

use axum::extract::State;
use chrono::TimeDelta;
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use sqlx::MySqlConnection;
use sqlx::types::Json as JsonColumn;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::accounts::{lock_user, require_organizer_role};
use crate::auth::Session;
use crate::database::insert_rows;
use crate::documents::{
    CoiRequirements, DocumentRequest, DocumentType, MAX_REQUEST_COUNT, assign_requests,
    insert_requests, invalidate_documents, load_requests,
};
use crate::error::{ApiError, ApiResult, ensure_within_limit};
use crate::events::Event;
use crate::extract::Json;
use crate::files::{FileOwner, load_owned_file};
use crate::input::{DayCount, Note, Title, to_optional_text};
use crate::members::{
    Audience, EventMember, EventOrganizer, invalidate_resources, load_vendor_ids,
};
use crate::realtime::Resource;
use crate::requirements::{
    Answer, QuestionKey, Respondent, insert_answers, load_answers, load_questions,
};
use crate::state::AppState;
use crate::transaction::WriteTransaction;

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VenueRules {
    document_rules: Vec<DocumentRule>,
    /// Venue answers by the key of a standard question.
    answers: BTreeMap<QuestionKey, Note>,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentRule {
    #[serde(rename = "type")]
    document_type: DocumentType,
    title: Title,
    due_days_before: DayCount,
    required: bool,
    instructions: Option<Note>,
    form_file_key: Option<Uuid>,
    #[schema(read_only)]
    form_file_name: Option<String>,
    #[schema(value_type = Option<CoiRequirements>)]
    coi_requirements: Option<JsonColumn<CoiRequirements>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AppliedVenueRules {
    added_request_count: usize,
    added_answer_count: usize,
}

impl DocumentRule {
    fn into_request(self, event: &Event) -> DocumentRequest {
        let zone = &event.time_zone;
        let due_date =
            zone.to_date(event.starts_at) - TimeDelta::days(i32::from(self.due_days_before).into());
        DocumentRequest {
            id: Uuid::now_v7(),
            event_id: event.id,
            document_type: self.document_type,
            title: self.title.into(),
            due_at: zone.get_end_of_day(due_date),
            required: self.required,
            reminders_on: true,
            applies_to_all_vendors: true,
            instructions: to_optional_text(self.instructions),
            form_file_key: self.form_file_key,
            form_file_name: self.form_file_name,
            coi_requirements: self.coi_requirements,
        }
    }
}

/// Returns the user's venue rules.
#[utoipa::path(get, path = "/me/venue-rules", responses((status = OK, body = VenueRules)))]
pub async fn get_venue_rules(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<VenueRules>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_rules(&mut connection, session.user_id).await?))
}

/// Replaces the user's venue rules.
#[utoipa::path(put, path = "/me/venue-rules", request_body = VenueRules,
    responses((status = OK, body = VenueRules)))]
pub async fn set_venue_rules(
    State(state): State<AppState>,
    session: Session,
    Json(rules): Json<VenueRules>,
) -> ApiResult<Json<VenueRules>> {
    ensure_within_limit("documentRules", rules.document_rules.len(), MAX_REQUEST_COUNT)?;
    if rules.answers.contains_key(&QuestionKey::Custom) {
        return Err(ApiError::invalid_value("answers", "the key custom identifies no question"));
    }

    let mut transaction = session.begin_write(&state).await?;
    let user = lock_user(&mut transaction, session.user_id).await?;
    require_organizer_role(&user)?;
    let owner = FileOwner { user_id: Some(user.id), member_id: None };
    for file_key in rules.document_rules.iter().filter_map(|rule| rule.form_file_key) {
        load_owned_file(transaction.connection(), file_key, owner, "formFileKey").await?;
    }
    save_rules(transaction.connection(), user.id, rules).await?;
    let saved_rules = load_rules(transaction.connection(), user.id).await?;
    transaction.commit().await?;

    Ok(Json(saved_rules))
}

/// Applies the user's venue rules to an event, keeping its equal requests and its venue answers.
#[utoipa::path(post, path = "/events/{eventId}/venue-rules", responses((status = OK, body = AppliedVenueRules)))]
pub async fn apply_venue_rules(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
) -> ApiResult<Json<AppliedVenueRules>> {
    let (mut transaction, event) = organizer.begin_write(&state).await?;
    let applied = apply_rules(&mut transaction, &event, &organizer).await?;
    invalidate_documents(&mut transaction, event.id, Audience::AllMembers).await?;
    invalidate_resources(
        &mut transaction,
        event.id,
        &[Resource::Requirements],
        Audience::OrganizersAnd(&[]),
    )
    .await?;
    transaction.commit().await?;

    Ok(Json(applied))
}

pub async fn apply_rules(
    transaction: &mut WriteTransaction,
    event: &Event,
    organizer: &EventMember,
) -> ApiResult<AppliedVenueRules> {
    let rules = load_rules(transaction.connection(), organizer.require_user_id()?).await?;

    let existing_requests = load_requests(transaction.connection(), event.id).await?;
    let requests = (rules.document_rules.into_iter())
        .map(|rule| rule.into_request(event))
        .filter(|request| {
            !existing_requests.iter().any(|existing| is_same_request(existing, request))
        })
        .collect_vec();
    insert_requests(transaction.connection(), event.id, &requests).await?;
    let vendor_ids = load_vendor_ids(transaction.connection(), event.id).await?;
    assign_requests(transaction, organizer.id, &requests, &vendor_ids).await?;

    let mut venue_answers = load_answers(transaction.connection(), event.id, None).await?;
    venue_answers.retain(|answer| answer.respondent == Respondent::Venue);
    let answers = load_questions(transaction.connection(), event.id)
        .await?
        .into_iter()
        .filter(|question| venue_answers.iter().all(|answer| answer.question_id != question.id))
        .filter_map(|question| {
            let value = to_optional_text(rules.answers.get(&question.key).cloned())?;
            Some(Answer::new(question.id, Respondent::Venue, value))
        })
        .collect_vec();
    insert_answers(transaction.connection(), event.id, &answers).await?;

    Ok(AppliedVenueRules { added_request_count: requests.len(), added_answer_count: answers.len() })
}

/// Compares the requirements too: a COI approved for the planner may not name the venue.
fn is_same_request(left: &DocumentRequest, right: &DocumentRequest) -> bool {
    left.document_type == right.document_type
        && left.title.to_lowercase() == right.title.to_lowercase()
        && left.format_requirements() == right.format_requirements()
}

async fn load_rules(connection: &mut MySqlConnection, user_id: Uuid) -> sqlx::Result<VenueRules> {
    let document_rules = sqlx::query_as!(
        DocumentRule,
        "SELECT document_type, title, due_days_before, required, instructions, form_file_key,
                files.file_name AS form_file_name, coi_requirements
         FROM venue_document_rules
         LEFT JOIN files ON files.file_key = venue_document_rules.form_file_key
         WHERE user_id = ?
         ORDER BY id",
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let answers = sqlx::query!(
        "SELECT question_key, value FROM venue_answer_rules WHERE user_id = ?",
        user_id
    )
    .map(|row| (row.question_key, row.value))
    .fetch_all(connection)
    .await?;
    Ok(VenueRules { document_rules, answers: answers.into_iter().collect() })
}

async fn save_rules(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    rules: VenueRules,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM venue_document_rules WHERE user_id = ?", user_id)
        .execute(&mut *connection)
        .await?;
    insert_rows(
        connection,
        "INSERT INTO venue_document_rules (user_id, document_type, title, due_days_before, required,
                                           instructions, form_file_key, coi_requirements) {values}",
        &rules.document_rules,
        |values, rule| {
            values
                .push_bind(user_id)
                .push_bind(rule.document_type)
                .push_bind(&rule.title)
                .push_bind(rule.due_days_before)
                .push_bind(rule.required)
                .push_bind(&rule.instructions)
                .push_bind(rule.form_file_key)
                .push_bind(&rule.coi_requirements);
        },
    )
    .await?;

    sqlx::query!("DELETE FROM venue_answer_rules WHERE user_id = ?", user_id)
        .execute(&mut *connection)
        .await?;
    insert_rows(
        connection,
        "INSERT INTO venue_answer_rules (user_id, question_key, value) {values}",
        &Vec::from_iter(rules.answers),
        |values, (key, value)| {
            values.push_bind(user_id).push_bind(key).push_bind(value);
        },
    )
    .await
}
