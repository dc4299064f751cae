//! Renders outbox entries and delivers them, each at least once.

use std::collections::HashMap;
use std::time::Duration;

use minijinja::context;
use minijinja::value::{Serde, Value};
use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::auth::Role;
use crate::email::{
    Delivery, OutboxEntry, OutgoingEmail, SmtpClient, claim_outbox_entry, delete_outbox_entry,
    render_email, schedule_retry,
};
use crate::error::ApiResult;
use crate::events::load_event;
use crate::members::{Audience, Member, invalidate_resources, load_members};
use crate::realtime::Resource;
use crate::state::AppState;
use crate::time::get_current_time;
use crate::transaction::WriteTransaction;

/// Picks up retries and the entries that another process inserted.
const POLL_INTERVAL: Duration = Duration::from_secs(1);

/// Delivers email until the task is aborted.
pub async fn run_email_worker(state: AppState, smtp_client: SmtpClient) {
    loop {
        // Created before the query, so that a commit during the query is not missed.
        let signal = state.outbox_signal.notified();
        if let Err(error) = deliver_due_emails(&state, &smtp_client).await {
            tracing::warn!("email delivery postponed: {error}");
        }
        _ = tokio::time::timeout(POLL_INTERVAL, signal).await;
    }
}

/// Delivers entries until none is due or one fails. A failed entry stays in the outbox.
pub async fn deliver_due_emails(state: &AppState, smtp_client: &SmtpClient) -> ApiResult<()> {
    loop {
        let mut transaction = WriteTransaction::begin(state, None).await?;
        let Some(entry) = claim_outbox_entry(transaction.connection(), get_current_time()).await?
        else {
            return transaction.commit().await;
        };

        let result = match entry.recipient_member_id {
            Some(member_id) => {
                deliver_to_member(state, smtp_client, &mut transaction, &entry, member_id).await
            }
            None => deliver_to_address(smtp_client, &entry).await,
        };
        match result {
            Ok(()) => delete_outbox_entry(transaction.connection(), &entry).await?,
            Err(_) => schedule_retry(transaction.connection(), &entry, get_current_time()).await?,
        }
        transaction.commit().await?;
        result?;
    }
}

async fn deliver_to_address(smtp_client: &SmtpClient, entry: &OutboxEntry) -> ApiResult<()> {
    let email = OutgoingEmail {
        recipient: entry.recipient_email.clone().unwrap_or_default(),
        reply_to: None,
        content: render_email(&entry.template, Serde(&entry.parameters).into())?,
    };
    smtp_client.send_email(email).await?;
    Ok(())
}

async fn deliver_to_member(
    state: &AppState,
    smtp_client: &SmtpClient,
    transaction: &mut WriteTransaction,
    entry: &OutboxEntry,
    member_id: Uuid,
) -> ApiResult<()> {
    let Some((recipient, email)) =
        build_member_email(state, transaction.connection(), entry, member_id).await?
    else {
        return Ok(());
    };

    let is_rejected = smtp_client.send_email(email).await? == Delivery::RecipientRejected;
    if is_rejected != recipient.is_email_rejected {
        sqlx::query!(
            "UPDATE members SET is_email_rejected = ? WHERE id = ?",
            is_rejected,
            member_id
        )
        .execute(transaction.connection())
        .await?;
        invalidate_resources(
            transaction,
            recipient.event_id,
            &[Resource::Members],
            Audience::OrganizersAnd(&[]),
        )
        .await?;
    }
    Ok(())
}

/// Returns `None` if the recipient has been removed from the event.
async fn build_member_email(
    state: &AppState,
    connection: &mut MySqlConnection,
    entry: &OutboxEntry,
    member_id: Uuid,
) -> ApiResult<Option<(Member, OutgoingEmail)>> {
    let membership =
        sqlx::query!("SELECT event_id, link_token FROM members WHERE id = ?", member_id)
            .fetch_one(&mut *connection)
            .await?;
    let event = load_event(&mut *connection, membership.event_id).await?;
    let members = load_members(connection, event.id).await?;
    let members_by_id: HashMap<_, _> = members.iter().map(|member| (member.id, member)).collect();

    let recipient = members_by_id[&member_id];
    let Some(address) = recipient.email.clone().filter(|_| !recipient.is_removed()) else {
        return Ok(None);
    };
    let sender = entry.sender_member_id.map(|id| members_by_id[&id]);
    let reply_organizer =
        sender.into_iter().chain(&members).find(|member| member.is_accepted_organizer());
    let vendor_link = (recipient.role == Role::Vendor)
        .then(|| state.config.build_public_url(&format!("/v/{}", membership.link_token)));

    let variables = context! {
        event => Serde(&event),
        members => Serde(&members_by_id),
        recipient => Serde(recipient),
        sender => Serde(sender),
        vendor_link,
        ..Value::from(Serde(&entry.parameters))
    };
    let email = OutgoingEmail {
        recipient: address,
        reply_to: reply_organizer.and_then(|organizer| organizer.email.clone()),
        content: render_email(&entry.template, variables)?,
    };
    Ok(Some((recipient.clone(), email)))
}
