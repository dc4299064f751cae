use muster_server::jobs::send_document_reminders;

use crate::support::*;

/// 09:00 local time, three days before the due date.
const REMINDER_TIME: &str = "2035-06-02T16:00:00Z";

async fn create_missing_document(pool: MySqlPool, overrides: Value) -> (TestEvent, TestMember) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    event.planner.create_request(overrides).await;
    event.app.take_emails(&vendor.email).await;
    (event, vendor)
}

async fn run_job(event: &TestEvent, now: &str) {
    send_document_reminders(&event.app.state, parse_instant(now)).await.unwrap();
}

async fn get_reminders_path(vendor: &TestMember) -> String {
    format!("/submissions/{}/reminders", get_id(&vendor.get_first_submission().await))
}

async fn list_reminder_kinds(event: &TestEvent, vendor: &TestMember) -> Value {
    collect_field(&event.planner.get_json(&get_reminders_path(vendor).await).await, "kind")
}

async fn remind_vendor(event: &TestEvent, vendor: &TestMember) -> TestResponse {
    event.planner.post(&get_reminders_path(vendor).await, json!({})).await
}

#[sqlx::test]
async fn email_states_the_due_date_in_the_event_zone(pool: MySqlPool) {
    let (event, vendor) = create_missing_document(pool, json!({})).await;

    run_job(&event, REMINDER_TIME).await;

    assert_contains(
        &event.app.take_only_email(&vendor.email).await.text,
        "Liability COI\n  Due Tue, Jun 5, 2035",
    );
}

#[sqlx::test]
async fn concurrent_and_repeated_runs_send_one_reminder_a_day(pool: MySqlPool) {
    let (event, vendor) = create_missing_document(pool, json!({})).await;

    tokio::join!(run_job(&event, REMINDER_TIME), run_job(&event, REMINDER_TIME));
    run_job(&event, "2035-06-03T06:00:00Z").await;

    assert_eq!(list_reminder_kinds(&event, &vendor).await, json!(["auto"]));
}

#[sqlx::test]
async fn first_reminder_is_sent_7_days_before_the_due_date(pool: MySqlPool) {
    let (event, vendor) = create_missing_document(pool, json!({})).await;

    run_job(&event, "2035-05-29T16:00:00Z").await;

    assert_eq!(list_reminder_kinds(&event, &vendor).await, json!(["auto"]));
}

#[sqlx::test]
async fn several_documents_share_one_email(pool: MySqlPool) {
    let (event, vendor) = create_missing_document(pool, json!({})).await;
    event.planner.create_request(json!({"title": "W-9", "type": "other"})).await;
    event.app.take_emails(&vendor.email).await;

    run_job(&event, REMINDER_TIME).await;

    let email = event.app.take_only_email(&vendor.email).await;
    assert_eq!(email.subject, "Reminder: 2 documents still needed for Summer Gala");
}

#[sqlx::test]
async fn request_with_reminders_off_sends_none(pool: MySqlPool) {
    let (event, vendor) = create_missing_document(pool, json!({"remindersOn": false})).await;

    run_job(&event, REMINDER_TIME).await;

    event.app.assert_no_email(&vendor.email).await;
}

#[sqlx::test]
async fn submitted_document_sends_none(pool: MySqlPool) {
    let (event, vendor) = create_missing_document(pool, json!({})).await;
    vendor.submit_document(VALID_EXPIRY).await;

    run_job(&event, REMINDER_TIME).await;

    event.app.assert_no_email(&vendor.email).await;
}

#[sqlx::test]
async fn rejected_document_is_reminded(pool: MySqlPool) {
    let (event, vendor) = create_missing_document(pool, json!({})).await;
    let rejection = json!({"status": "rejected", "rejectReason": "Unreadable"});
    event
        .planner
        .review_submission(&vendor.submit_document(VALID_EXPIRY).await, rejection)
        .await
        .expect_success();

    run_job(&event, REMINDER_TIME).await;

    assert_eq!(list_reminder_kinds(&event, &vendor).await, json!(["auto"]));
}

#[sqlx::test]
async fn event_without_organizers_sends_none(pool: MySqlPool) {
    let (event, vendor) = create_missing_document(pool, json!({})).await;
    event.planner.patch("", json!({"status": "draft"})).await.expect_success();
    event.planner.account.delete("/me").await.expect_success();

    run_job(&event, REMINDER_TIME).await;

    event.app.assert_no_email(&vendor.email).await;
}

#[sqlx::test]
async fn renewal_email_is_sent_once_on_the_expiry_date(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    event.create_approved_coi(&vendor, "2035-03-01").await;
    event.app.take_emails(&vendor.email).await;

    for (date, expected_count) in [("2035-02-28", 0), ("2035-03-01", 1), ("2035-03-02", 0)] {
        run_job(&event, &format!("{date}T18:00:00Z")).await;

        assert_eq!(event.app.take_emails(&vendor.email).await.len(), expected_count, "{date}");
    }
}

#[sqlx::test]
async fn manual_reminder_is_limited_to_one_in_12_hours(pool: MySqlPool) {
    let (event, vendor) = create_missing_document(pool, json!({})).await;
    let advance_six_hours =
        "UPDATE submissions SET manually_reminded_at = manually_reminded_at - INTERVAL 6 HOUR";

    for expected_status in [201, 429, 201] {
        assert_eq!(remind_vendor(&event, &vendor).await.status, expected_status);

        event.app.execute_sql(advance_six_hours).await;
    }
}

#[sqlx::test]
async fn expired_coi_accepts_a_manual_reminder(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    event.create_approved_coi(&vendor, "2035-03-01").await;

    remind_vendor(&event, &vendor).await.expect_success();

    assert_eq!(list_reminder_kinds(&event, &vendor).await, json!(["manual"]));
}

#[sqlx::test]
async fn cancelled_event_refuses_a_manual_reminder(pool: MySqlPool) {
    let (event, vendor) = create_missing_document(pool, json!({})).await;
    event.planner.patch("", json!({"status": "cancelled"})).await.expect_success();

    remind_vendor(&event, &vendor).await.assert_error(409, "event_closed");
}

#[sqlx::test]
async fn reminding_everyone_skips_recently_reminded_vendors(pool: MySqlPool) {
    let (event, vendor) = create_missing_document(pool, json!({})).await;
    event.invite_link_vendor("pending@example.com").await;
    remind_vendor(&event, &vendor).await.expect_success();

    event.planner.post("/reminders", json!({})).await.expect_success();

    assert_eq!(event.app.take_emails(&vendor.email).await.len(), 1);
    assert_eq!(event.app.take_emails("pending@example.com").await.len(), 1);
}
