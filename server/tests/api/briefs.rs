use crate::support::*;

async fn send_brief(event: &TestEvent, brief: &Value, body: Value) -> TestResponse {
    event.planner.post(&format!("/briefs/{}/send", get_id(brief)), body).await
}

#[sqlx::test]
async fn brief_holds_only_the_vendors_own_moments_and_answers(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    let other_vendor = event.add_member("Otto", "vendor").await;
    for (member, title, meal_count) in
        [(&vendor, "Flowers", "4"), (&other_vendor, "Sound check", "7")]
    {
        event.planner.create_moment(json!({"title": title, "taggedVendorIds": [member.id]})).await;
        member.answer_question("meals", meal_count).await.expect_success();
    }

    let body = &event.planner.generate_brief(&vendor.id).await["body"];

    assert_eq!(collect_field(&body["moments"], "title"), json!(["Flowers"]));
    assert_eq!(collect_field(&body["requirements"], "vendorAnswer"), json!(["4"]));
}

#[sqlx::test]
async fn venue_answer_is_omitted_only_if_the_vendor_declined(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    event.planner.answer_question("wifi", "Guest").await.expect_success();

    for (value, expected) in
        [("", json!("Guest")), ("true", json!("Guest")), ("false", Value::Null)]
    {
        vendor.answer_question("wifi", value).await.expect_success();

        let brief = event.planner.generate_brief(&vendor.id).await;

        assert_eq!(brief["body"]["requirements"][0]["venueAnswer"], expected);
    }
}

#[sqlx::test]
async fn arrival_ignores_booking_moments(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    for (phase, starts_at) in [("booking", "2035-06-01T18:00:00Z"), ("event", MOMENT_START)] {
        let moment = json!({"phase": phase, "startsAt": starts_at, "taggedVendorIds": [vendor.id]});
        event.planner.create_moment(moment).await;
    }

    assert_eq!(event.planner.generate_brief(&vendor.id).await["body"]["arrivesAt"], MOMENT_START);
}

#[sqlx::test]
async fn vendor_gets_no_unsent_version(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    event.planner.generate_and_send_brief(&vendor.id).await;

    event.planner.generate_brief(&vendor.id).await;

    assert_eq!(collect_field(&event.planner.get_json("/briefs").await, "version"), json!([2]));
    assert_eq!(collect_field(&vendor.get_json("/briefs").await, "version"), json!([1]));
}

#[sqlx::test]
async fn vendor_gets_no_brief_of_another_vendor(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    let other_vendor = event.add_member("Otto", "vendor").await;

    let brief = event.planner.generate_and_send_brief(&other_vendor.id).await;

    assert_eq!(vendor.get_json("/briefs").await, json!([]));
    assert_eq!(vendor.get(&format!("/briefs/{}/pdf", get_id(&brief))).await.status, 404);
}

#[sqlx::test]
async fn previous_body_is_that_of_the_previous_sent_version(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    let first_brief = event.planner.generate_and_send_brief(&vendor.id).await;
    event.planner.answer_question("wifi", "Guest").await.expect_success();
    event.planner.generate_brief(&vendor.id).await;

    event.planner.generate_and_send_brief(&vendor.id).await;

    assert_eq!(vendor.get_json("/briefs").await[0]["previousBody"], first_brief["body"]);
}

#[sqlx::test]
async fn incomplete_brief_needs_confirmation(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    let brief = event.planner.generate_brief(&vendor.id).await;

    send_brief(&event, &brief, json!({})).await.assert_error(409, "brief_incomplete");
}

#[sqlx::test]
async fn superseded_version_cannot_be_sent(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    let first_brief = event.planner.generate_brief(&vendor.id).await;
    event.planner.generate_brief(&vendor.id).await;

    send_brief(&event, &first_brief, json!({"confirmIncomplete": true}))
        .await
        .assert_error(409, "stale_write");
}

#[sqlx::test]
async fn only_the_affected_brief_becomes_out_of_date(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    event.add_member("Otto", "vendor").await;
    event.planner.post("/briefs", json!({})).await.expect_success();

    event.planner.create_moment(json!({"taggedVendorIds": [vendor.id]})).await;

    assert_eq!(
        collect_field(&event.planner.get_json("/briefs").await, "isOutOfDate"),
        json!([true, false])
    );
}

#[sqlx::test]
async fn sending_twice_emails_the_content_once(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    vendor.answer_question("meals", "4").await.expect_success();
    event.planner.create_moment(json!({"taggedVendorIds": [vendor.id]})).await;

    let brief = event.planner.generate_and_send_brief(&vendor.id).await;
    send_brief(&event, &brief, json!({})).await.expect_success();

    let email = event.app.take_only_email(&vendor.email).await;
    for expected in ["Meals: 4", "Ceremony\n  11:00 AM – 11:30 AM", "paula@example.com"] {
        assert_contains(&email.text, expected);
    }
}
