use crate::support::*;

const EMAIL: &str = "ana@example.com";

async fn verify_code(app: &TestApp, code: &str) -> TestResponse {
    app.anonymous.post("/auth/verify", json!({"email": EMAIL, "code": code})).await
}

#[sqlx::test]
async fn first_sign_in_creates_a_user_without_a_role(pool: MySqlPool) {
    let app = TestApp::start(pool).await;

    let user = app.sign_in(EMAIL).await.get_json("/me").await;

    assert_eq!(user["email"], EMAIL);
    assert_eq!(user["role"], Value::Null);
}

#[sqlx::test]
async fn pasted_code_and_address_are_normalized(pool: MySqlPool) {
    let app = TestApp::start(pool).await;
    let code = app.request_code(EMAIL).await;
    let pasted_code = format!(" {}-{} ", &code[..3], &code[3..]);

    let body = json!({"email": " Ana@Example.com", "code": pasted_code});
    let session = app.anonymous.post("/auth/verify", body).await.expect_success();

    assert_eq!(session["user"]["email"], EMAIL);
}

#[sqlx::test]
async fn code_does_not_work_for_an_accented_variant_of_the_address(pool: MySqlPool) {
    let app = TestApp::start(pool).await;
    let body = json!({"email": "ana@exámple.com", "code": app.request_code(EMAIL).await});

    app.anonymous.post("/auth/verify", body).await.assert_error(422, "invalid_sign_in_code");
}

#[sqlx::test]
async fn code_is_single_use(pool: MySqlPool) {
    let app = TestApp::start(pool).await;
    let code = app.request_code(EMAIL).await;
    verify_code(&app, &code).await.expect_success();

    verify_code(&app, &code).await.assert_error(422, "invalid_sign_in_code");
}

#[sqlx::test]
async fn code_expires_after_10_minutes(pool: MySqlPool) {
    let app = TestApp::start(pool).await;
    let code = app.request_code(EMAIL).await;

    app.execute_sql("UPDATE sign_in_codes SET expires_at = expires_at - INTERVAL 10 MINUTE").await;

    verify_code(&app, &code).await.assert_error(422, "invalid_sign_in_code");
}

#[sqlx::test]
async fn five_incorrect_attempts_invalidate_the_code(pool: MySqlPool) {
    let app = TestApp::start(pool).await;
    let code = app.request_code(EMAIL).await;
    for _ in 0..4 {
        verify_code(&app, "1").await.assert_invalid_field("code");
    }

    verify_code(&app, "1").await.assert_error(429, "rate_limited");
    verify_code(&app, &code).await.assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn code_requests_are_limited_per_address(pool: MySqlPool) {
    let app = TestApp::start(pool).await;
    for _ in 0..10 {
        app.request_code(EMAIL).await;
    }

    app.anonymous
        .post("/auth/code", json!({"email": EMAIL}))
        .await
        .assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn sign_out_revokes_only_that_session(pool: MySqlPool) {
    let app = TestApp::start(pool).await;
    let (phone, tablet) = (app.sign_in(EMAIL).await, app.sign_in(EMAIL).await);

    phone.delete("/auth/session").await.expect_success();

    phone.get("/me").await.assert_error(401, "unauthenticated");
    assert_eq!(tablet.get("/me").await.status, 200);
}

#[sqlx::test]
async fn session_expires_after_90_days_without_use(pool: MySqlPool) {
    let app = TestApp::start(pool).await;
    let client = app.sign_in(EMAIL).await;

    app.execute_sql("UPDATE sessions SET last_used_at = last_used_at - INTERVAL 90 DAY").await;

    client.get("/me").await.assert_error(401, "unauthenticated");
}

#[sqlx::test]
async fn use_extends_a_session(pool: MySqlPool) {
    let app = TestApp::start(pool).await;
    let client = app.sign_in(EMAIL).await;

    for _ in 0..2 {
        app.execute_sql("UPDATE sessions SET last_used_at = last_used_at - INTERVAL 89 DAY").await;

        assert_eq!(client.get("/me").await.status, 200);
    }
}
