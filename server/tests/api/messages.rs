use muster_server::jobs::send_unread_message_emails;

use crate::support::*;

async fn message_vendor(event: &TestEvent, vendor: &TestMember, text: &str) -> Value {
    event
        .planner
        .send_message(&event.app, json!({"recipientMemberId": vendor.id, "text": text}))
        .await
}

fn build_conversation_path(message: &Value, suffix: &str) -> String {
    format!("/conversations/{}/{suffix}", message["conversationId"].as_str().unwrap())
}

/// Runs the job `delay_min` from now and returns the texts of the emails to `vendor`.
async fn run_email_job(event: &TestEvent, vendor: &TestMember, delay_min: i64) -> Vec<String> {
    send_unread_message_emails(&event.app.state, Utc::now() + TimeDelta::minutes(delay_min))
        .await
        .unwrap();
    event.app.take_emails(&vendor.email).await.into_iter().map(|email| email.text).collect()
}

#[sqlx::test]
async fn two_members_share_one_direct_thread(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;

    let (message, reply) = tokio::join!(
        message_vendor(&event, &vendor, "Hi"),
        vendor.send_message(&event.app, json!({"recipientMemberId": event.planner.id})),
    );

    assert_eq!(message["conversationId"], reply["conversationId"]);
}

#[sqlx::test]
async fn older_messages_are_paged_without_overlap(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    let message = message_vendor(&event, &vendor, "First").await;
    for _ in 0..51 {
        message_vendor(&event, &vendor, "More").await;
    }

    let latest_page = vendor.get_json(&build_conversation_path(&message, "messages")).await;
    let older_page = vendor.get_json(&build_conversation_path(&message, "messages?before=3")).await;

    assert_eq!(collect_field(&latest_page, "sequence"), Value::from_iter(3..=52));
    assert_eq!(collect_field(&older_page, "sequence"), json!([1, 2]));
}

#[sqlx::test]
async fn messages_after_the_read_position_stay_unread(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    let message = message_vendor(&event, &vendor, "First").await;
    message_vendor(&event, &vendor, "Second").await;
    vendor.send_message(&event.app, json!({"recipientMemberId": event.planner.id})).await;

    vendor
        .put(&build_conversation_path(&message, "read?sequence=1"), json!({}))
        .await
        .expect_success();

    assert_eq!(vendor.get_json("").await["unreadCount"], 1);
}

#[sqlx::test]
async fn only_organizers_see_who_read_a_broadcast(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    let channel = &event.planner.get_json("/conversations").await[0];
    let message =
        event.planner.send_message(&event.app, json!({"conversationId": channel["id"]})).await;
    let later_vendor = event.add_member("Otto", "vendor").await;

    vendor.put(&build_conversation_path(&message, "read"), json!({})).await.expect_success();

    let path = build_conversation_path(&message, "messages");
    assert_eq!(event.planner.get_json(&path).await[0]["readBy"], json!([vendor.id]));
    assert_eq!(later_vendor.get_json(&path).await[0]["readBy"], json!([]));
}

#[sqlx::test]
async fn broadcast_is_emailed_to_invited_members_on_request(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    event.invite_link_vendor("pending@example.com").await;
    let channel = &event.planner.get_json("/conversations").await[0];

    let fields = json!({"conversationId": channel["id"], "emailInvitedMembers": true});
    event.planner.send_message(&event.app, fields).await;

    assert_contains(&event.app.take_only_email("pending@example.com").await.text, "Paula\n  Hello");
    event.app.assert_no_email(&vendor.email).await;
}

#[sqlx::test]
async fn message_unread_for_15_minutes_is_emailed_once(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    message_vendor(&event, &vendor, "Use dock B").await;

    for (delay_min, expected_count) in [(14, 0), (15, 1), (200, 0)] {
        assert_eq!(run_email_job(&event, &vendor, delay_min).await.len(), expected_count);
    }
}

#[sqlx::test]
async fn unread_emails_are_limited_to_one_an_hour_across_events(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    let other_planner = TestMember::create_event(&event.planner.account, json!({})).await;
    let membership = other_planner.invite_member(&vendor.email, "vendor").await;
    redeem_code(&vendor.account, &membership).await.expect_success();
    message_vendor(&event, &vendor, "First").await;
    run_email_job(&event, &vendor, 15).await;

    let fields = json!({"recipientMemberId": membership["id"], "text": "Second"});
    other_planner.send_message(&event.app, fields).await;

    assert!(run_email_job(&event, &vendor, 70).await.is_empty());
    assert_contains(&run_email_job(&event, &vendor, 75).await[0], "Paula\n  Second");
}

#[sqlx::test]
async fn read_message_is_not_emailed(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    let message = message_vendor(&event, &vendor, "Use dock B").await;

    vendor.put(&build_conversation_path(&message, "read"), json!({})).await.expect_success();

    assert!(run_email_job(&event, &vendor, 15).await.is_empty());
}

#[sqlx::test]
async fn unread_email_respects_the_preference(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    vendor.account.patch("/me", json!({"messageEmailsOn": false})).await.expect_success();

    message_vendor(&event, &vendor, "Use dock B").await;

    assert!(run_email_job(&event, &vendor, 15).await.is_empty());
}
