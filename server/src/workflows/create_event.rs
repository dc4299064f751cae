use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::list_events::{EventSummary, load_event_summary};
use super::venue_rules::apply_rules;
use crate::accounts::require_organizer_role;
use crate::auth::{Role, Session, load_user};
use crate::error::ApiResult;
use crate::events::{Event, EventStatus, insert_event};
use crate::extract::{Created, Json};
use crate::input::{Address, Instant, Label, Title};
use crate::members::{EventMember, NewMember, insert_members, invalidate_resources_for_users};
use crate::messages::{create_broadcast_channel, join_broadcast_channel};
use crate::realtime::Resource;
use crate::requirements::insert_standard_questions;
use crate::state::AppState;
use crate::time::TimeZone;
use crate::transaction::WriteTransaction;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewEvent {
    id: Uuid,
    name: Title,
    starts_at: Instant,
    ends_at: Instant,
    time_zone: TimeZone,
    venue_name: Option<Label>,
    venue_address: Option<Address>,
    #[serde(default)]
    status: EventStatus,
}

/// Creates an event with the standard questions and, for a venue manager, the venue rules.
#[utoipa::path(post, path = "/events", request_body = NewEvent,
    responses((status = CREATED, body = EventSummary)))]
pub async fn create_event(
    State(state): State<AppState>,
    session: Session,
    Json(body): Json<NewEvent>,
) -> ApiResult<Created<EventSummary>> {
    let event = Event {
        id: body.id,
        name: body.name.into(),
        starts_at: body.starts_at.into(),
        ends_at: body.ends_at.into(),
        time_zone: body.time_zone,
        venue_name: body.venue_name.map(Into::into).unwrap_or_default(),
        venue_address: body.venue_address.map(Into::into).unwrap_or_default(),
        status: body.status,
        created_by: Some(session.user_id),
        timeline_revision: 0,
    };

    let mut transaction = session.begin_write(&state).await?;
    let creator = insert_event_with_creator(&mut transaction, &event, session.user_id).await?;
    insert_standard_questions(transaction.connection(), event.id).await?;
    if creator.role == Role::Venue {
        apply_rules(&mut transaction, &event, &creator).await?;
    }
    let summary = load_event_summary(transaction.connection(), creator.id).await?;
    transaction.commit().await?;

    Ok(Created(summary))
}

/// Inserts `event`, its broadcast channel and the membership of `user_id`, which it returns.
pub async fn insert_event_with_creator(
    transaction: &mut WriteTransaction,
    event: &Event,
    user_id: Uuid,
) -> ApiResult<EventMember> {
    let user = load_user(transaction.connection(), user_id).await?;
    let role = require_organizer_role(&user)?;
    let id = Uuid::now_v7();
    let member = NewMember {
        id,
        user_id: Some(user_id),
        email: user.email,
        role,
        company: None,
        trade: None,
    };

    insert_event(transaction.connection(), event).await?;
    insert_members(transaction.connection(), event, &[member]).await?;
    create_broadcast_channel(transaction.connection(), event.id).await?;
    join_broadcast_channel(transaction.connection(), event.id, id).await?;
    invalidate_resources_for_users(transaction, event.id, &[Resource::Event], &[user_id]);

    Ok(EventMember { id, event_id: event.id, role, user_id: Some(user_id), idempotency_key: None })
}
