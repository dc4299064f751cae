//! Which vendors a request applies to. A submission row exists for each such pair.

use itertools::{Itertools, iproduct};
use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::emails::{Assignment, create_vendor_emails};
use super::request::{DocumentRequest, load_requests};
use crate::database::{execute_for_ids, insert_rows};
use crate::email::enqueue_member_emails;
use crate::error::ApiResult;
use crate::time::get_current_time;
use crate::transaction::WriteTransaction;

/// Assigns each of `requests` to each of `vendor_ids` and emails those vendors once.
pub async fn assign_requests(
    transaction: &mut WriteTransaction,
    sender_id: Uuid,
    requests: &[DocumentRequest],
    vendor_ids: &[Uuid],
) -> ApiResult<()> {
    let assignments = insert_submissions(transaction.connection(), requests, vendor_ids).await?;
    let emails = create_vendor_emails("documents_requested", Some(sender_id), &assignments);
    enqueue_member_emails(transaction, &emails).await
}

/// Assigns the requests that apply to all vendors to new `vendor_ids`, and returns those requests.
pub async fn assign_common_requests(
    connection: &mut MySqlConnection,
    event_id: Uuid,
    vendor_ids: &[Uuid],
) -> sqlx::Result<Vec<DocumentRequest>> {
    let mut requests = load_requests(&mut *connection, event_id).await?;
    requests.retain(|request| request.applies_to_all_vendors);
    insert_submissions(connection, &requests, vendor_ids).await?;
    Ok(requests)
}

/// Makes `vendor_ids` the vendors of `request`, discarding the submissions of all others.
pub async fn set_request_vendors(
    transaction: &mut WriteTransaction,
    sender_id: Uuid,
    request: &DocumentRequest,
    vendor_ids: &[Uuid],
) -> ApiResult<()> {
    let current_ids = load_request_vendor_ids(transaction.connection(), request.id).await?;

    let removed_ids =
        current_ids.iter().copied().filter(|id| !vendor_ids.contains(id)).collect_vec();
    let mut deletion = QueryBuilder::new("DELETE FROM submissions WHERE request_id = ");
    deletion.push_bind(request.id).push(" AND vendor_id IN");
    execute_for_ids(transaction.connection(), deletion, &removed_ids).await?;

    let added_ids = vendor_ids.iter().copied().filter(|id| !current_ids.contains(id)).collect_vec();
    assign_requests(transaction, sender_id, std::slice::from_ref(request), &added_ids).await
}

pub async fn load_request_vendor_ids(
    connection: &mut MySqlConnection,
    request_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT vendor_id FROM submissions WHERE request_id = ? ORDER BY vendor_id",
        request_id
    )
    .fetch_all(connection)
    .await
}

/// Deletes the submissions of `vendor_id`, passing the requests to `replacement_id` if given.
pub async fn reassign_requests(
    transaction: &mut WriteTransaction,
    event_id: Uuid,
    sender_id: Uuid,
    vendor_id: Uuid,
    replacement_id: Option<Uuid>,
) -> ApiResult<()> {
    if let Some(replacement_id) = replacement_id {
        let request_ids = sqlx::query_scalar!(
            "SELECT request_id
             FROM submissions
             WHERE vendor_id = ?
               AND request_id NOT IN (SELECT request_id FROM submissions WHERE vendor_id = ?)",
            vendor_id,
            replacement_id,
        )
        .fetch_all(transaction.connection())
        .await?;
        let mut requests = load_requests(transaction.connection(), event_id).await?;
        requests.retain(|request| request_ids.contains(&request.id));
        assign_requests(transaction, sender_id, &requests, &[replacement_id]).await?;
    }

    sqlx::query!(
        "DELETE FROM submissions WHERE event_id = ? AND vendor_id = ?",
        event_id,
        vendor_id
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

async fn insert_submissions<'a>(
    connection: &mut MySqlConnection,
    requests: &'a [DocumentRequest],
    vendor_ids: &[Uuid],
) -> sqlx::Result<Vec<Assignment<'a>>> {
    let now = get_current_time();
    let assignments = iproduct!(requests, vendor_ids)
        .map(|(request, &vendor_id)| Assignment { vendor_id, request })
        .collect_vec();
    insert_rows(
        connection,
        "INSERT INTO submissions (id, event_id, request_id, vendor_id, updated_at) {values}",
        &assignments,
        |values, Assignment { vendor_id, request }| {
            values
                .push_bind(Uuid::now_v7())
                .push_bind(request.event_id)
                .push_bind(request.id)
                .push_bind(vendor_id)
                .push_bind(now);
        },
    )
    .await?;
    Ok(assignments)
}
