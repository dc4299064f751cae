use axum::extract::State;

use crate::accounts::{ProfilePatch, apply_profile_patch};
use crate::auth::{Session, User};
use crate::error::ApiResult;
use crate::extract::Json;
use crate::members::invalidate_resources_for_users;
use crate::realtime::{Invalidation, Resource, Room};
use crate::state::AppState;

/// Changes the given fields of the profile.
#[utoipa::path(patch, path = "/me", request_body = ProfilePatch, responses((status = OK, body = User)))]
pub async fn update_profile(
    State(state): State<AppState>,
    session: Session,
    Json(patch): Json<ProfilePatch>,
) -> ApiResult<Json<User>> {
    let mut transaction = session.begin_write(&state).await?;
    let user = apply_profile_patch(&mut transaction, session.user_id, patch).await?;

    let event_ids = sqlx::query_scalar!(
        "SELECT event_id FROM members WHERE user_id = ? AND invite_state = 'accepted'",
        user.id
    )
    .fetch_all(transaction.connection())
    .await?;
    for event_id in event_ids {
        transaction.emit_after_commit(
            vec![Room::Event(event_id)],
            &Invalidation { event_id, resource: Resource::Members },
        );
        // The trade decides which questions the user is asked.
        invalidate_resources_for_users(
            &mut transaction,
            event_id,
            &[Resource::Requirements],
            &[user.id],
        );
    }
    transaction.commit().await?;

    Ok(Json(user))
}
