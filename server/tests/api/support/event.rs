use std::ops::Deref;

use muster_server::auth::Credentials;
use muster_server::members::EventMember;
use muster_server::messages::send_message;

use super::*;

/// 10:00 to 16:00 on Tuesday, June 12, 2035 in America/Los_Angeles.
pub const EVENT_START: &str = "2035-06-12T17:00:00Z";
pub const EVENT_END: &str = "2035-06-12T23:00:00Z";
/// 11:00 local time.
pub const MOMENT_START: &str = "2035-06-12T18:00:00Z";
pub const LATER_START: &str = "2035-06-12T18:30:00Z";
/// The end of June 5 local time.
pub const DUE_AT: &str = "2035-06-06T06:59:59Z";
pub const VALID_EXPIRY: &str = "2036-01-01";

pub struct TestEvent {
    pub app: TestApp,
    pub planner: TestMember,
}

/// Dereferences to a client whose paths are relative to `/events/{eventId}`.
pub struct TestMember {
    pub id: String,
    pub event_id: String,
    pub email: String,
    /// The same user's client for paths outside the event.
    pub account: TestClient,
    client: TestClient,
}

impl Deref for TestMember {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}

pub fn build_event_body(overrides: Value) -> Value {
    let defaults = json!({
        "id": Uuid::now_v7(),
        "name": "Summer Gala",
        "startsAt": EVENT_START,
        "endsAt": EVENT_END,
        "timeZone": "America/Los_Angeles",
        "venueName": "Harvest Hall",
        "venueAddress": "1200 Main St, Napa",
    });
    merge_json(defaults, overrides)
}

pub fn build_moment_body(overrides: Value) -> Value {
    let defaults = json!({
        "id": Uuid::now_v7(),
        "phase": "event",
        "startsAt": MOMENT_START,
        "durationMin": 30,
        "title": "Ceremony",
    });
    merge_json(defaults, overrides)
}

pub fn build_request_body(overrides: Value) -> Value {
    let defaults = json!({
        "id": Uuid::now_v7(),
        "type": "coi",
        "title": "Liability COI",
        "dueAt": DUE_AT,
        "appliesToAllVendors": overrides.get("vendorIds").is_none(),
    });
    merge_json(defaults, overrides)
}

pub fn build_invitation_body(email: &str, role: &str) -> Value {
    json!({"id": Uuid::now_v7(), "email": email, "role": role})
}

pub fn build_question_body(trade: &str) -> Value {
    json!({"id": Uuid::now_v7(), "trade": trade, "label": "Power circuits", "answerType": "number"})
}

impl TestEvent {
    pub async fn create(pool: MySqlPool) -> Self {
        Self::create_with(pool, json!({})).await
    }

    pub async fn create_with(pool: MySqlPool, overrides: Value) -> Self {
        let app = TestApp::start(pool).await;
        let account = app.create_user("Paula", "planner").await;
        Self { planner: TestMember::create_event(&account, overrides).await, app }
    }

    pub async fn create_with_vendor(pool: MySqlPool) -> (Self, TestMember) {
        let event = Self::create(pool).await;
        let vendor = event.add_member("Vera", "vendor").await;
        (event, vendor)
    }

    pub async fn add_member(&self, name: &str, role: &str) -> TestMember {
        let account = self.app.create_user(name, role).await;
        let invitation = self.planner.invite_member(&to_email_address(name), role).await;
        self.app.take_emails(&to_email_address(name)).await;
        TestMember::from_summary(
            &account,
            redeem_code(&account, &invitation).await.expect_success(),
        )
        .await
    }

    /// Invites a vendor who has no account, and returns the member and a client for the link.
    pub async fn invite_link_vendor(&self, email: &str) -> (Value, TestClient) {
        let member = self.planner.invite_member(email, "vendor").await;
        (member, TestClient::new(self.app.take_only_email(email).await.get_first_link()))
    }

    /// Creates a COI request and has `vendor` submit a file, which the planner approves.
    pub async fn create_approved_coi(&self, vendor: &TestMember, expires_on: &str) -> Value {
        self.planner.create_request(json!({})).await;
        let submission = vendor.submit_document(expires_on).await;
        self.planner.review_submission(&submission, json!({})).await.expect_success()
    }
}

pub async fn redeem_code(account: &TestClient, invitation: &Value) -> TestResponse {
    account.post("/invitations/accept", json!({"code": invitation["inviteCode"]})).await
}

impl TestMember {
    pub async fn from_summary(account: &TestClient, summary: Value) -> Self {
        let base_url = format!("{}/events/{}", account.base_url, get_id(&summary));
        Self {
            id: summary["memberId"].as_str().unwrap().to_owned(),
            event_id: get_id(&summary).to_owned(),
            email: account.get_json("/me").await["email"].as_str().unwrap().to_owned(),
            account: account.clone(),
            client: TestClient { base_url, ..account.clone() },
        }
    }

    pub async fn create_event(account: &TestClient, overrides: Value) -> Self {
        let summary = account.post("/events", build_event_body(overrides)).await.expect_success();
        Self::from_summary(account, summary).await
    }

    pub async fn invite_member(&self, email: &str, role: &str) -> Value {
        self.post("/members", build_invitation_body(email, role)).await.expect_success()
    }

    pub async fn get_member(&self, member_id: &str) -> Value {
        let members = self.get_json("/members").await;
        members.as_array().unwrap().iter().find(|member| member["id"] == member_id).unwrap().clone()
    }

    pub async fn update_member(&self, member_id: &str, patch: Value) -> TestResponse {
        self.patch(&format!("/members/{member_id}"), patch).await
    }

    pub async fn remove_member(&self, member_id: &str) -> TestResponse {
        self.delete(&format!("/members/{member_id}")).await
    }

    pub async fn create_moment(&self, overrides: Value) -> Value {
        self.post("/moments", build_moment_body(overrides)).await.expect_success()
    }

    pub async fn update_moment(&self, moment: &Value, patch: Value) -> Value {
        self.patch(&format!("/moments/{}", get_id(moment)), patch).await.expect_success()
    }

    pub async fn confirm_moment(&self, moment: &Value) -> TestResponse {
        let path = format!("/moments/{}/confirmation", get_id(moment));
        self.put(&path, json!({"startsAt": moment["startsAt"]})).await
    }

    pub async fn list_moments(&self) -> Value {
        self.get_json("/moments").await["moments"].take()
    }

    pub async fn create_request(&self, overrides: Value) -> Value {
        self.post("/document-requests", build_request_body(overrides)).await.expect_success()
    }

    /// Returns the file key.
    pub async fn upload_pdf(&self) -> Value {
        self.account
            .post_multipart("/files", create_file_form(create_pdf_bytes(100)))
            .await
            .expect_success()["fileKey"]
            .take()
    }

    pub async fn download_file(&self, file_key: &Value) -> TestResponse {
        self.account.get(&format!("/files/{}", file_key.as_str().unwrap())).await
    }

    pub async fn get_first_submission(&self) -> Value {
        self.get_json("/submissions").await[0].take()
    }

    /// Sends `body` as the upload for this member's first submission.
    pub async fn submit_upload(&self, body: Value) -> TestResponse {
        self.put(
            &format!("/submissions/{}/upload", get_id(&self.get_first_submission().await)),
            body,
        )
        .await
    }

    pub async fn submit_document(&self, expires_on: &str) -> Value {
        let body = json!({"fileKey": self.upload_pdf().await, "expiresOn": expires_on});
        self.submit_upload(body).await.expect_success()
    }

    pub async fn review_submission(&self, submission: &Value, overrides: Value) -> TestResponse {
        let defaults = json!({"fileKey": submission["fileKey"], "status": "approved"});
        self.put(
            &format!("/submissions/{}/review", get_id(submission)),
            merge_json(defaults, overrides),
        )
        .await
    }

    pub async fn get_question_id(&self, key: &str) -> String {
        let questions = self.get_json("/questions").await;
        get_id(
            questions.as_array().unwrap().iter().find(|question| question["key"] == key).unwrap(),
        )
        .to_owned()
    }

    pub async fn answer_question(&self, key: &str, value: &str) -> TestResponse {
        self.put(
            &format!("/questions/{}/answer", self.get_question_id(key).await),
            json!({"value": value}),
        )
        .await
    }

    pub async fn generate_brief(&self, vendor_id: &str) -> Value {
        self.post("/briefs", json!({"vendorIds": [vendor_id]})).await.expect_success()[0].take()
    }

    pub async fn generate_and_send_brief(&self, vendor_id: &str) -> Value {
        let path = format!("/briefs/{}/send", get_id(&self.generate_brief(vendor_id).await));
        self.post(&path, json!({"confirmIncomplete": true})).await.expect_success()
    }

    pub async fn subscribe_to_calendar(&self) -> TestClient {
        TestClient::new(self.get_json("/calendar-subscription").await["url"].as_str().unwrap())
    }

    /// Calls the function behind `message:send`. The JavaScript tests cover the socket itself.
    pub async fn send_message(&self, app: &TestApp, fields: Value) -> Value {
        let credentials = Credentials::from_token(self.token.as_ref().unwrap());
        let sender =
            EventMember::authorize(&app.state, credentials, self.event_id.parse().unwrap())
                .await
                .unwrap();
        let defaults = json!({"id": Uuid::now_v7(), "eventId": self.event_id, "text": "Hello"});
        let new_message = serde_json::from_value(merge_json(defaults, fields)).unwrap();
        json!(send_message(&app.state, &sender, new_message).await.unwrap())
    }
}
