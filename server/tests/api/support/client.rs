use reqwest::header::HeaderMap;
use reqwest::multipart::{Form, Part};
use reqwest::{Method, RequestBuilder};
use serde_json::Value;

#[derive(Clone)]
pub struct TestClient {
    pub http: reqwest::Client,
    pub base_url: String,
    pub token: Option<String>,
}

#[must_use]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
}

impl TestClient {
    pub fn new(base_url: &str) -> Self {
        Self {
            http: reqwest::Client::builder().no_proxy().build().unwrap(),
            base_url: base_url.to_owned(),
            token: None,
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self.http.request(method, format!("{}{path}", self.base_url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn get_json(&self, path: &str) -> Value {
        self.get(path).await.expect_success()
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post_multipart(&self, path: &str, form: Form) -> TestResponse {
        send_request(self.build_request(Method::POST, path).multipart(form)).await
    }
}

pub fn create_file_form(bytes: impl Into<Vec<u8>>) -> Form {
    Form::new().part("file", Part::bytes(bytes.into()).file_name("coi.pdf"))
}

pub async fn send_request(request: RequestBuilder) -> TestResponse {
    let response = request.send().await.unwrap();
    TestResponse {
        status: response.status().as_u16(),
        headers: response.headers().clone(),
        bytes: response.bytes().await.unwrap().into(),
    }
}

impl TestResponse {
    pub fn to_text(&self) -> String {
        String::from_utf8_lossy(&self.bytes).into_owned()
    }

    pub fn to_pdf_text(&self) -> String {
        muster_server::text::collapse_whitespace(
            &pdf_extract::extract_text_from_mem(&self.bytes).unwrap(),
        )
    }

    pub fn to_json(&self) -> Value {
        serde_json::from_slice(&self.bytes).unwrap_or_default()
    }

    /// Asserts a 2xx status and returns the JSON body, or null if there is none.
    #[track_caller]
    pub fn expect_success(&self) -> Value {
        assert!((200..300).contains(&self.status), "{}: {}", self.status, self.to_text());
        self.to_json()
    }

    #[track_caller]
    pub fn assert_error(&self, status: u16, code: &str) {
        assert_eq!(
            (self.status, self.to_json()["code"].as_str()),
            (status, Some(code)),
            "{}",
            self.to_text()
        );
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, field: &str) {
        assert_eq!(self.status, 422, "{}", self.to_text());
        assert!(self.to_json()["fields"].get(field).is_some(), "{}", self.to_text());
    }
}

#[track_caller]
pub fn assert_contains(text: &str, expected: &str) {
    assert!(text.contains(expected), "expected {expected:?} in:\n{text}");
}

#[track_caller]
pub fn assert_not_contains(text: &str, unexpected: &str) {
    assert!(!text.contains(unexpected), "unexpected {unexpected:?} in:\n{text}");
}
