//! Selection of the members who are told to refetch a resource.

use itertools::Itertools;
use uuid::Uuid;

use crate::realtime::{Invalidation, Resource, Room};
use crate::transaction::WriteTransaction;

#[derive(Clone, Copy)]
pub enum Audience<'a> {
    AllMembers,
    /// The organizers and the vendors with these member ids.
    OrganizersAnd(&'a [Uuid]),
}

/// Emits `event:invalidate` for each of `resources` to `audience` after the commit.
pub async fn invalidate_resources(
    transaction: &mut WriteTransaction,
    event_id: Uuid,
    resources: &[Resource],
    audience: Audience<'_>,
) -> sqlx::Result<()> {
    let members = sqlx::query!(
        "SELECT id, role, user_id FROM members WHERE event_id = ? AND invite_state = 'accepted'",
        event_id,
    )
    .fetch_all(transaction.connection())
    .await?;

    let user_ids = members
        .into_iter()
        .filter(|member| match audience {
            Audience::AllMembers => true,
            Audience::OrganizersAnd(vendor_ids) => {
                member.role.is_organizer() || vendor_ids.contains(&member.id)
            }
        })
        .filter_map(|member| member.user_id)
        .collect_vec();
    invalidate_resources_for_users(transaction, event_id, resources, &user_ids);
    Ok(())
}

pub fn invalidate_resources_for_users(
    transaction: &mut WriteTransaction,
    event_id: Uuid,
    resources: &[Resource],
    user_ids: &[Uuid],
) {
    for &resource in resources {
        let rooms = user_ids.iter().copied().map(Room::User).collect();
        transaction.emit_after_commit(rooms, &Invalidation { event_id, resource });
    }
}
