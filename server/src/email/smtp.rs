//! Delivery of one email over SMTP.

use std::time::Duration;

use anyhow::Context;
use lettre::message::{Mailbox, MultiPart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use super::render::EmailContent;
use crate::config::Config;
use crate::error::{ApiError, ApiResult, ErrorCode};

/// lettre's own timeout covers only the TCP connect.
const SEND_TIMEOUT: Duration = Duration::from_secs(30);
/// Reply codes that reject the mailbox. Other permanent codes, such as 535 for invalid
/// credentials, are configuration faults: the email waits until they are corrected.
const MAILBOX_REJECTION_CODES: [u16; 6] = [501, 550, 551, 552, 553, 556];

pub struct OutgoingEmail {
    pub recipient: String,
    pub reply_to: Option<String>,
    pub content: EmailContent,
}

#[derive(PartialEq)]
pub enum Delivery {
    Accepted,
    RecipientRejected,
}

#[derive(Clone)]
pub struct SmtpClient {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpClient {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SMTP_URL is not a valid SMTP URL")?
            .build();
        Ok(Self { transport, sender: config.mail_from.clone() })
    }

    /// An error means that the attempt should be repeated later.
    pub async fn send_email(&self, email: OutgoingEmail) -> ApiResult<Delivery> {
        let Some(message) = self.build_message(email) else {
            return Ok(Delivery::RecipientRejected);
        };

        let cause = match tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await {
            Ok(Ok(_)) => return Ok(Delivery::Accepted),
            Ok(Err(error)) if is_mailbox_rejection(&error) => {
                return Ok(Delivery::RecipientRejected);
            }
            Ok(Err(error)) => error.to_string(),
            Err(_) => format!("timeout after {SEND_TIMEOUT:?}"),
        };
        Err(ApiError::new(ErrorCode::Unavailable, format!("cannot deliver to SMTP_URL: {cause}")))
    }

    /// Returns `None` if `email.recipient` cannot be written to a header.
    fn build_message(&self, email: OutgoingEmail) -> Option<Message> {
        let EmailContent { subject, text_body, html_body } = email.content;
        let mut builder = Message::builder()
            .message_id(Some(format!("<{}@{}>", uuid::Uuid::now_v7(), self.sender.email.domain())))
            .from(self.sender.clone())
            .to(email.recipient.parse().ok()?)
            .subject(subject);
        if let Some(reply_to) = email.reply_to.and_then(|address| address.parse().ok()) {
            builder = builder.reply_to(reply_to);
        }
        builder.multipart(MultiPart::alternative_plain_html(text_body, html_body)).ok()
    }
}

fn is_mailbox_rejection(error: &lettre::transport::smtp::Error) -> bool {
    error.status().is_some_and(|code| MAILBOX_REJECTION_CODES.contains(&code.into()))
}
