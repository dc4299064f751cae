use std::net::TcpListener;
use std::sync::Arc;
use std::time::Duration;

use muster_server::config::Config;
use muster_server::server::run_server;
use muster_server::state::{AppState, create_state};
use serde_json::{Value, json};
use sqlx::{ConnectOptions, MySqlPool};
use tempfile::TempDir;
use tokio_util::task::AbortOnDropHandle;

use super::client::TestClient;
use super::smtp::{ReceivedEmail, SmtpListener};

const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(5);

/// A server without the scheduler: a test runs a job itself, at a time of its choice.
pub struct TestApp {
    pub state: AppState,
    pub anonymous: TestClient,
    pub smtp: Arc<SmtpListener>,
    _upload_directory: TempDir,
    _server: AbortOnDropHandle<anyhow::Result<()>>,
}

impl TestApp {
    pub async fn start(pool: MySqlPool) -> Self {
        _ = tracing_subscriber::fmt().with_env_filter("error").with_test_writer().try_init();
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let bind_address = listener.local_addr().unwrap();
        let base_url = format!("http://{bind_address}");
        let (smtp, smtp_url) = SmtpListener::start().await;
        let upload_directory = TempDir::new().unwrap();

        let config = Config {
            database_url: pool.connect_options().to_url_lossy().into(),
            smtp_url,
            mail_from: "Muster <muster@example.com>".parse().unwrap(),
            bind_address,
            public_url: base_url.parse().unwrap(),
            upload_directory: upload_directory.path().into(),
            tls_certificate_path: None,
            tls_key_path: None,
        };
        let state = create_state(config).await.unwrap();
        let server = tokio::spawn(run_server(state.clone(), listener, std::future::pending()));

        Self {
            state,
            anonymous: TestClient::new(&base_url),
            smtp,
            _upload_directory: upload_directory,
            _server: AbortOnDropHandle::new(server),
        }
    }

    pub async fn request_code(&self, email: &str) -> String {
        self.anonymous.post("/auth/code", json!({"email": email})).await.expect_success();
        let emails = self.take_emails(email).await;
        let text =
            &emails.iter().find(|email| email.subject.contains("sign-in code")).unwrap().text;
        text.lines().find(|line| line.parse::<u32>().is_ok()).unwrap().to_owned()
    }

    pub async fn sign_in(&self, email: &str) -> TestClient {
        let body = json!({"email": email, "code": self.request_code(email).await});
        let session = self.anonymous.post("/auth/verify", body).await.expect_success();
        TestClient { token: session["token"].as_str().map(Into::into), ..self.anonymous.clone() }
    }

    /// Signs up `<name>@example.com` with the company `<name> Co`.
    pub async fn create_user(&self, name: &str, role: &str) -> TestClient {
        let client = self.sign_in(&to_email_address(name)).await;
        let profile = json!({"role": role, "name": name, "company": format!("{name} Co")});
        client.patch("/me", profile).await.expect_success();
        client
    }

    /// Waits until the outbox is empty, then removes and returns the emails to `recipient`.
    pub async fn take_emails(&self, recipient: &str) -> Vec<ReceivedEmail> {
        self.wait_for_count("SELECT COUNT(*) FROM email_outbox", 0).await;
        self.smtp
            .emails
            .lock()
            .unwrap()
            .extract_if(.., |email| email.recipient == recipient)
            .collect()
    }

    pub async fn take_only_email(&self, recipient: &str) -> ReceivedEmail {
        let mut emails = self.take_emails(recipient).await;
        assert_eq!(emails.len(), 1, "{emails:#?}");
        emails.remove(0)
    }

    pub async fn assert_no_email(&self, recipient: &str) {
        let emails = self.take_emails(recipient).await;
        assert!(emails.is_empty(), "{emails:#?}");
    }

    pub async fn wait_for_count(&self, query: &'static str, expected_count: i64) {
        let poll = async {
            while sqlx::query_scalar::<_, i64>(query).fetch_one(&self.state.pool).await.unwrap()
                != expected_count
            {
                tokio::time::sleep(POLL_INTERVAL).await;
            }
        };
        tokio::time::timeout(WAIT_TIMEOUT, poll).await.expect(query);
    }

    /// Changes rows directly, to simulate the passing of time.
    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::query(statement).execute(&self.state.pool).await.unwrap();
    }

    pub fn is_file_stored(&self, file_key: &Value) -> bool {
        self.state.config.upload_directory.join(file_key.as_str().unwrap()).exists()
    }
}

pub fn to_email_address(name: &str) -> String {
    format!("{}@example.com", name.to_lowercase())
}
