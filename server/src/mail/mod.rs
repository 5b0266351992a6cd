pub mod templates;

use std::time::Duration;

use anyhow::{Context, ensure};
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::transport::smtp;
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::ExposeSecret;
use url::Url;

use self::templates::Email;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};

/// Covers the whole exchange. lettre's own timeout does not end a send to a silent server.
const SEND_TIMEOUT: Duration = Duration::from_secs(5);
const DEPENDENCY_NAME: &str = "mail server";

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let url = Url::parse(config.smtp_url.expose_secret()).context("SMTP_URL must be a URL")?;
        ensure!(
            is_confidential(&url),
            "SMTP_URL must use smtps:// or ?tls=required unless its host is the loopback interface"
        );
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str())
            .context("SMTP_URL is invalid")?
            .build();
        let sender = config.mail_from.parse().with_context(|| {
            format!(
                "MAIL_FROM must be a mailbox, received `{}`",
                config.mail_from
            )
        })?;
        Ok(Self { transport, sender })
    }

    pub async fn send_email(&self, recipient: Address, email: Email) -> ApiResult<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(recipient.into())
            .message_id(None)
            .subject(email.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(email.body)
            .map_err(|_| ApiError::InvalidEmail)?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .map_err(|elapsed| ApiError::unavailable(DEPENDENCY_NAME, elapsed))?
            .map_err(convert_smtp_error)?;
        Ok(())
    }
}

fn is_confidential(url: &Url) -> bool {
    url.scheme() == "smtps"
        || url
            .query_pairs()
            .any(|(name, value)| name == "tls" && value == "required")
        || matches!(url.host_str(), Some("localhost" | "127.0.0.1" | "[::1]"))
}

/// Retains only the code of a reply, because its text usually quotes the recipient.
fn convert_smtp_error(error: smtp::Error) -> ApiError {
    match error.status() {
        Some(code) => ApiError::unavailable(DEPENDENCY_NAME, format!("reply code {code}")),
        None if error.is_response() => ApiError::unavailable(DEPENDENCY_NAME, "malformed reply"),
        None => ApiError::unavailable(DEPENDENCY_NAME, error),
    }
}
