use std::collections::HashMap;

use axum::extract::State;
use chrono::{DateTime, Utc};
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use sqlx::{MySqlConnection, MySqlExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::questions::{
    Question, find_question, insert_questions, load_questions, load_visible_questions,
};
use crate::database::insert_rows;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::input::Note;
use crate::members::{Audience, EventMember, invalidate_resources};
use crate::realtime::Resource;
use crate::state::AppState;
use crate::time::get_current_time;

/// Who gave an answer: `venue`, or the member id of a vendor.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Respondent {
    Venue,
    #[serde(untagged)]
    Vendor(Uuid),
}

impl Respondent {
    fn from_vendor_id(vendor_id: Option<Uuid>) -> Self {
        vendor_id.map_or(Self::Venue, Self::Vendor)
    }

    fn to_vendor_id(self) -> Option<Uuid> {
        match self {
            Self::Venue => None,
            Self::Vendor(vendor_id) => Some(vendor_id),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Answer {
    pub id: Uuid,
    pub question_id: Uuid,
    #[serde(rename = "vendorId")]
    pub respondent: Respondent,
    pub value: String,
    pub updated_at: DateTime<Utc>,
}

impl Answer {
    pub fn new(question_id: Uuid, respondent: Respondent, value: String) -> Self {
        Self { id: Uuid::now_v7(), question_id, respondent, value, updated_at: get_current_time() }
    }
}

#[derive(Deserialize, ToSchema)]
pub struct AnswerValue {
    /// Encoded as `AnswerType` describes; a venue answer is free text. Empty deletes the answer.
    value: Note,
}

/// Lists the answers. A vendor gets only their own; venue answers reach them in the brief.
#[utoipa::path(get, path = "/events/{eventId}/answers", responses((status = OK, body = [Answer])))]
pub async fn list_answers(
    State(state): State<AppState>,
    member: EventMember,
) -> ApiResult<Json<Vec<Answer>>> {
    Ok(Json(load_visible_answers(&state.pool, &member).await?))
}

/// Sets a vendor's own answer or, for an organizer, the venue answer.
#[utoipa::path(put, path = "/events/{eventId}/questions/{questionId}/answer",
    request_body = AnswerValue, responses((status = OK, body = Answer)))]
pub async fn set_answer(
    State(state): State<AppState>,
    member: EventMember,
    Path((_, question_id)): Path<(Uuid, Uuid)>,
    Json(body): Json<AnswerValue>,
) -> ApiResult<Json<Answer>> {
    let mut answers = apply_answers(&state, &member, vec![(question_id, body.value)]).await?;
    Ok(Json(answers.remove(0)))
}

/// Saves `values`, given as pairs of question id and value, in one transaction.
pub async fn apply_answers(
    state: &AppState,
    member: &EventMember,
    values: Vec<(Uuid, Note)>,
) -> ApiResult<Vec<Answer>> {
    let vendor_id = member.get_vendor_filter();
    let (mut transaction, event) = member.begin_write(state).await?;
    let questions = load_visible_questions(transaction.connection(), member).await?;

    let mut answers = Vec::new();
    for (question_id, value) in values {
        let question = find_question(&questions, question_id)?;
        let mut value = String::from(value);
        if vendor_id.is_some() && !value.is_empty() {
            value = question
                .answer_type
                .normalize_value(&value)
                .map_err(|message| ApiError::invalid_value("value", message))?;
        }

        sqlx::query!(
            "DELETE FROM answers WHERE question_id = ? AND vendor_id <=> ?",
            question_id,
            vendor_id
        )
        .execute(transaction.connection())
        .await?;
        answers.push(Answer::new(question_id, Respondent::from_vendor_id(vendor_id), value));
    }
    insert_answers(transaction.connection(), event.id, &answers).await?;

    invalidate_resources(
        &mut transaction,
        event.id,
        &[Resource::Requirements],
        Audience::OrganizersAnd(&[member.id]),
    )
    .await?;
    transaction.commit().await?;
    Ok(answers)
}

pub async fn load_visible_answers(
    executor: impl MySqlExecutor<'_>,
    reader: &EventMember,
) -> sqlx::Result<Vec<Answer>> {
    let mut answers = load_answers(executor, reader.event_id, reader.get_vendor_filter()).await?;
    answers.retain(|answer| reader.role.is_organizer() || answer.respondent != Respondent::Venue);
    Ok(answers)
}

/// Loads the venue answers with the answers of all vendors, or only with those of `vendor_id`.
pub async fn load_answers(
    executor: impl MySqlExecutor<'_>,
    event_id: Uuid,
    vendor_id: Option<Uuid>,
) -> sqlx::Result<Vec<Answer>> {
    sqlx::query!(
        "SELECT id, question_id, vendor_id, value, updated_at
         FROM answers
         WHERE event_id = ? AND (? IS NULL OR vendor_id IS NULL OR vendor_id = ?)
         ORDER BY id",
        event_id,
        vendor_id,
        vendor_id,
    )
    .map(|row| Answer {
        id: row.id,
        question_id: row.question_id,
        respondent: Respondent::from_vendor_id(row.vendor_id),
        value: row.value,
        updated_at: row.updated_at,
    })
    .fetch_all(executor)
    .await
}

/// Inserts the non-empty `answers`: an unanswered question has no row.
pub async fn insert_answers(
    connection: &mut MySqlConnection,
    event_id: Uuid,
    answers: &[Answer],
) -> sqlx::Result<()> {
    insert_rows(
        connection,
        "INSERT INTO answers (id, event_id, question_id, vendor_id, value, updated_at) {values}",
        &answers.iter().filter(|answer| !answer.value.is_empty()).collect_vec(),
        |values, answer| {
            values
                .push_bind(answer.id)
                .push_bind(event_id)
                .push_bind(answer.question_id)
                .push_bind(answer.respondent.to_vendor_id())
                .push_bind(&answer.value)
                .push_bind(answer.updated_at);
        },
    )
    .await
}

pub async fn delete_vendor_answers(
    connection: &mut MySqlConnection,
    vendor_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM answers WHERE vendor_id = ?", vendor_id).execute(connection).await?;
    Ok(())
}

/// Copies the questions and venue answers of `source_event_id` into the new event `event_id`.
pub async fn copy_requirements(
    connection: &mut MySqlConnection,
    source_event_id: Uuid,
    event_id: Uuid,
) -> sqlx::Result<()> {
    let mut venue_values: HashMap<_, _> = load_answers(&mut *connection, source_event_id, None)
        .await?
        .into_iter()
        .filter(|answer| answer.respondent == Respondent::Venue)
        .map(|answer| (answer.question_id, answer.value))
        .collect();

    let mut questions = Vec::new();
    let mut answers = Vec::new();
    for source in load_questions(&mut *connection, source_event_id).await? {
        let id = Uuid::now_v7();
        answers.extend(
            venue_values.remove(&source.id).map(|value| Answer::new(id, Respondent::Venue, value)),
        );
        questions.push(Question { id, event_id, ..source });
    }
    insert_questions(connection, &questions).await?;
    insert_answers(connection, event_id, &answers).await
}
