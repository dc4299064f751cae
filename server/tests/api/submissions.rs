use crate::support::*;

async fn create_requested_coi(pool: MySqlPool) -> (TestEvent, TestMember) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    event.planner.create_request(json!({})).await;
    event.app.take_emails(&vendor.email).await;
    (event, vendor)
}

fn build_rejection() -> Value {
    json!({"status": "rejected", "rejectReason": "Limits too low"})
}

#[sqlx::test]
async fn coi_upload_needs_an_expiry_date(pool: MySqlPool) {
    let (_event, vendor) = create_requested_coi(pool).await;

    vendor
        .submit_upload(json!({"fileKey": vendor.upload_pdf().await}))
        .await
        .assert_invalid_field("expiresOn");
}

#[sqlx::test]
async fn only_the_uploader_can_submit_a_file(pool: MySqlPool) {
    let (event, vendor) = create_requested_coi(pool).await;
    let body = json!({"fileKey": event.planner.upload_pdf().await, "expiresOn": VALID_EXPIRY});

    vendor.submit_upload(body).await.assert_error(422, "unknown_file");
}

#[sqlx::test]
async fn vendor_cannot_upload_to_another_vendors_submission(pool: MySqlPool) {
    let (event, vendor) = create_requested_coi(pool).await;
    let other_vendor = event.add_member("Otto", "vendor").await;
    let path = format!("/submissions/{}/upload", get_id(&vendor.get_first_submission().await));
    let body = json!({"fileKey": other_vendor.upload_pdf().await, "expiresOn": VALID_EXPIRY});

    other_vendor.put(&path, body).await.assert_error(404, "not_found");
}

#[sqlx::test]
async fn repeated_upload_keeps_the_approval(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    let approved = event.create_approved_coi(&vendor, VALID_EXPIRY).await;

    let body = json!({"fileKey": approved["fileKey"], "expiresOn": VALID_EXPIRY});

    assert_eq!(vendor.submit_upload(body).await.expect_success(), approved);
}

#[sqlx::test]
async fn rejection_needs_a_reason(pool: MySqlPool) {
    let (event, vendor) = create_requested_coi(pool).await;
    let submission = vendor.submit_document(VALID_EXPIRY).await;
    let review = json!({"status": "rejected", "rejectReason": " "});

    event.planner.review_submission(&submission, review).await.assert_invalid_field("rejectReason");
}

#[sqlx::test]
async fn rejection_emails_the_reason(pool: MySqlPool) {
    let (event, vendor) = create_requested_coi(pool).await;
    let submission = vendor.submit_document(VALID_EXPIRY).await;

    event.planner.review_submission(&submission, build_rejection()).await.expect_success();

    assert_contains(&event.app.take_only_email(&vendor.email).await.text, "Limits too low");
}

#[sqlx::test]
async fn new_upload_clears_a_rejection(pool: MySqlPool) {
    let (event, vendor) = create_requested_coi(pool).await;
    let submission = vendor.submit_document(VALID_EXPIRY).await;
    event.planner.review_submission(&submission, build_rejection()).await.expect_success();

    let resubmission = vendor.submit_document(VALID_EXPIRY).await;

    assert_eq!(resubmission["status"], "submitted");
    assert_eq!(resubmission["rejectReason"], Value::Null);
}

#[sqlx::test]
async fn review_of_a_replaced_file_is_a_conflict(pool: MySqlPool) {
    let (event, vendor) = create_requested_coi(pool).await;
    let reviewed_submission = vendor.submit_document(VALID_EXPIRY).await;
    vendor.submit_document(VALID_EXPIRY).await;

    event
        .planner
        .review_submission(&reviewed_submission, json!({}))
        .await
        .assert_error(409, "stale_write");
}

#[sqlx::test]
async fn coi_expiring_on_the_event_day_does_not_count(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;

    let submission = event.create_approved_coi(&vendor, "2035-06-12").await;

    assert_eq!(submission["status"], "expired");
    assert_eq!(vendor.get_json("").await["compliance"]["approvedCount"], 0);
}

#[sqlx::test]
async fn earlier_event_date_restores_an_expired_coi(pool: MySqlPool) {
    let (event, vendor) = TestEvent::create_with_vendor(pool).await;
    event.create_approved_coi(&vendor, "2035-06-12").await;

    let dates = json!({"startsAt": "2035-06-11T17:00:00Z", "endsAt": "2035-06-11T23:00:00Z"});
    event.planner.patch("", dates).await.expect_success();

    assert_eq!(vendor.get_first_submission().await["status"], "approved");
}

#[sqlx::test]
async fn only_an_unexpired_file_of_another_event_is_reusable(pool: MySqlPool) {
    let (event, vendor) = create_requested_coi(pool).await;
    let other_planner = TestMember::create_event(&event.planner.account, json!({})).await;
    redeem_code(&vendor.account, &other_planner.invite_member(&vendor.email, "vendor").await)
        .await
        .expect_success();
    let path = format!("/events/{}/reusable-files", other_planner.event_id);

    for (expires_on, expected) in [("2020-01-01", json!([])), (VALID_EXPIRY, json!([VALID_EXPIRY]))]
    {
        vendor.submit_document(expires_on).await;

        assert_eq!(collect_field(&vendor.account.get_json(&path).await, "expiresOn"), expected);
    }
}
