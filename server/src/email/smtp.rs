//! Delivery of one email over SMTP.

use std::time::Duration;

use anyhow::Context;
use lettre::message::{Mailbox, MultiPart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use super::render::EmailContent;
use crate::config::Config;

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

pub enum DeliveryError {
    RecipientRejected,
    Transient(String),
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

    pub async fn send_email(&self, email: OutgoingEmail) -> Result<(), DeliveryError> {
        let message = self.build_message(email).ok_or(DeliveryError::RecipientRejected)?;

        let result = tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .map_err(|_| DeliveryError::Transient(format!("timeout after {SEND_TIMEOUT:?}")))?;
        let Err(error) = result else {
            return Ok(());
        };
        match error.status() {
            Some(code) if MAILBOX_REJECTION_CODES.contains(&code.into()) => {
                Err(DeliveryError::RecipientRejected)
            }
            _ => Err(DeliveryError::Transient(error.to_string())),
        }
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
