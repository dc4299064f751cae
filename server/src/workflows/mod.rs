//! Operations that span features. Each passes one transaction to the features' functions.

mod accept_invitation;
mod create_event;
mod delete_account;
mod download_file;
mod duplicate_event;
mod invite_members;
mod list_events;
mod remove_member;
mod update_event;
mod update_member;
mod update_profile;
mod venue_rules;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(update_profile::update_profile, delete_account::delete_account))
        .routes(routes!(list_events::list_events, create_event::create_event))
        .routes(routes!(list_events::get_event, update_event::update_event))
        .routes(routes!(duplicate_event::duplicate_event))
        .routes(routes!(invite_members::invite_member))
        .routes(routes!(invite_members::invite_members))
        .routes(routes!(invite_members::resend_invitation))
        .routes(routes!(accept_invitation::accept_invitation))
        .routes(routes!(update_member::update_member, remove_member::remove_member))
        .routes(routes!(download_file::download_file))
        .routes(routes!(venue_rules::get_venue_rules, venue_rules::set_venue_rules))
        .routes(routes!(venue_rules::apply_venue_rules))
}
