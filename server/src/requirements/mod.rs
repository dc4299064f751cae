//! Requirement questions per trade, with the vendors' answers and the venue answers.

mod answers;
mod questions;
mod value;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use answers::*;
pub use questions::*;
pub use value::*;

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(questions::list_questions, questions::create_question))
        .routes(routes!(questions::update_question, questions::delete_question))
        .routes(routes!(answers::list_answers))
        .routes(routes!(answers::set_answer))
}
