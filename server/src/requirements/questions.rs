use axum::extract::State;
use axum::response::NoContent;
use serde::{Deserialize, Serialize};
use sqlx::{MySqlConnection, MySqlExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::value::AnswerType;
use crate::auth::Trade;
use crate::database::insert_rows;
use crate::error::{ApiError, ApiResult, ensure_within_limit};
use crate::extract::{Created, Json, Path};
use crate::input::Title;
use crate::members::{Audience, EventMember, EventOrganizer, invalidate_resources, load_member};
use crate::realtime::Resource;
use crate::state::AppState;
use crate::transaction::WriteTransaction;

const MAX_QUESTION_COUNT: usize = 200;
const STANDARD_QUESTIONS: [(QuestionKey, &str, AnswerType); 4] = [
    (QuestionKey::Meals, "Meals", AnswerType::Number),
    (QuestionKey::Wifi, "Wi-Fi", AnswerType::Boolean),
    (QuestionKey::Parking, "Parking spaces", AnswerType::Number),
    (QuestionKey::LoadIn, "Load-in window", AnswerType::TimeRange),
];

#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Deserialize,
    Serialize,
    ToSchema,
    sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum QuestionKey {
    Meals,
    Wifi,
    Parking,
    LoadIn,
    #[default]
    Custom,
}

/// The vendors who are asked a question: `all`, or the name of one trade.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TradeScope {
    All,
    #[serde(untagged)]
    Only(Trade),
}

impl TradeScope {
    fn to_trade(self) -> Option<Trade> {
        match self {
            Self::All => None,
            Self::Only(trade) => Some(trade),
        }
    }
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Question {
    pub id: Uuid,
    pub event_id: Uuid,
    pub trade: TradeScope,
    pub key: QuestionKey,
    pub label: String,
    pub answer_type: AnswerType,
}

impl Question {
    pub fn applies_to_trade(&self, trade: Option<Trade>) -> bool {
        self.trade == TradeScope::All || self.trade.to_trade() == trade
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewQuestion {
    id: Uuid,
    trade: TradeScope,
    #[serde(default)]
    key: QuestionKey,
    label: Title,
    answer_type: AnswerType,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuestionPatch {
    trade: Option<TradeScope>,
    label: Option<Title>,
    /// A new type deletes the vendors' answers.
    answer_type: Option<AnswerType>,
}

/// Lists the questions. A vendor gets those for their trade.
#[utoipa::path(get, path = "/events/{eventId}/questions", responses((status = OK, body = [Question])))]
pub async fn list_questions(
    State(state): State<AppState>,
    member: EventMember,
) -> ApiResult<Json<Vec<Question>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_visible_questions(&mut connection, &member).await?))
}

/// Adds a question.
#[utoipa::path(post, path = "/events/{eventId}/questions", request_body = NewQuestion,
    responses((status = CREATED, body = Question)))]
pub async fn create_question(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Json(body): Json<NewQuestion>,
) -> ApiResult<Created<Question>> {
    let NewQuestion { id, trade, key, label, answer_type } = body;
    let event_id = organizer.event_id;
    let question = Question { id, event_id, trade, key, label: label.into(), answer_type };

    let (mut transaction, _) = organizer.begin_write(&state).await?;
    let question_count = load_questions(transaction.connection(), event_id).await?.len();
    ensure_within_limit("questions", question_count + 1, MAX_QUESTION_COUNT)?;
    insert_questions(transaction.connection(), std::slice::from_ref(&question)).await?;
    commit_questions(transaction, event_id).await?;

    Ok(Created(question))
}

/// Changes the given fields of a question.
#[utoipa::path(patch, path = "/events/{eventId}/questions/{questionId}", request_body = QuestionPatch,
    responses((status = OK, body = Question)))]
pub async fn update_question(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Path((event_id, question_id)): Path<(Uuid, Uuid)>,
    Json(patch): Json<QuestionPatch>,
) -> ApiResult<Json<Question>> {
    let (mut transaction, _) = organizer.begin_write(&state).await?;
    let questions = load_questions(transaction.connection(), event_id).await?;
    let current = find_question(&questions, question_id)?.clone();
    let question = Question {
        trade: patch.trade.unwrap_or(current.trade),
        label: patch.label.map_or(current.label, Into::into),
        answer_type: patch.answer_type.unwrap_or(current.answer_type),
        ..current
    };

    sqlx::query!(
        "UPDATE questions SET trade = ?, label = ?, answer_type = ? WHERE event_id = ? AND id = ?",
        question.trade.to_trade(),
        question.label,
        question.answer_type,
        event_id,
        question_id,
    )
    .execute(transaction.connection())
    .await?;
    if question.answer_type != current.answer_type {
        sqlx::query!(
            "DELETE FROM answers WHERE question_id = ? AND vendor_id IS NOT NULL",
            question_id
        )
        .execute(transaction.connection())
        .await?;
    }
    commit_questions(transaction, event_id).await?;

    Ok(Json(question))
}

/// Deletes a question and its answers.
#[utoipa::path(delete, path = "/events/{eventId}/questions/{questionId}", responses((status = NO_CONTENT)))]
pub async fn delete_question(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
    Path((event_id, question_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<NoContent> {
    let (mut transaction, _) = organizer.begin_write(&state).await?;
    let deletion =
        sqlx::query!("DELETE FROM questions WHERE event_id = ? AND id = ?", event_id, question_id)
            .execute(transaction.connection())
            .await?;
    if deletion.rows_affected() == 0 {
        return Err(ApiError::not_found("question", question_id));
    }
    commit_questions(transaction, event_id).await?;

    Ok(NoContent)
}

async fn commit_questions(mut transaction: WriteTransaction, event_id: Uuid) -> ApiResult<()> {
    invalidate_resources(
        &mut transaction,
        event_id,
        &[Resource::Requirements],
        Audience::AllMembers,
    )
    .await?;
    transaction.commit().await
}

pub fn find_question(questions: &[Question], question_id: Uuid) -> ApiResult<&Question> {
    questions
        .iter()
        .find(|question| question.id == question_id)
        .ok_or_else(|| ApiError::not_found("question", question_id))
}

/// Loads the questions of an event in creation order.
pub async fn load_questions(
    executor: impl MySqlExecutor<'_>,
    event_id: Uuid,
) -> sqlx::Result<Vec<Question>> {
    sqlx::query!(
        "SELECT id, trade, question_key, label, answer_type
         FROM questions
         WHERE event_id = ?
         ORDER BY sort_index",
        event_id,
    )
    .map(|row| Question {
        id: row.id,
        event_id,
        trade: row.trade.map_or(TradeScope::All, TradeScope::Only),
        key: row.question_key,
        label: row.label,
        answer_type: row.answer_type,
    })
    .fetch_all(executor)
    .await
}

pub async fn load_visible_questions(
    connection: &mut MySqlConnection,
    reader: &EventMember,
) -> ApiResult<Vec<Question>> {
    let mut questions = load_questions(&mut *connection, reader.event_id).await?;
    if !reader.role.is_organizer() {
        let vendor = load_member(connection, reader.event_id, reader.id).await?;
        questions.retain(|question| question.applies_to_trade(vendor.trade));
    }
    Ok(questions)
}

pub async fn insert_standard_questions(
    connection: &mut MySqlConnection,
    event_id: Uuid,
) -> sqlx::Result<()> {
    let questions = STANDARD_QUESTIONS.map(|(key, label, answer_type)| Question {
        id: Uuid::now_v7(),
        event_id,
        trade: TradeScope::All,
        key,
        label: label.to_owned(),
        answer_type,
    });
    insert_questions(connection, &questions).await
}

pub async fn insert_questions(
    connection: &mut MySqlConnection,
    questions: &[Question],
) -> sqlx::Result<()> {
    insert_rows(
        connection,
        "INSERT INTO questions (id, event_id, trade, question_key, label, answer_type) {values}",
        questions,
        |values, question| {
            values
                .push_bind(question.id)
                .push_bind(question.event_id)
                .push_bind(question.trade.to_trade())
                .push_bind(question.key)
                .push_bind(&question.label)
                .push_bind(question.answer_type);
        },
    )
    .await
}
