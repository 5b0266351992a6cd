pub mod database;
pub mod mailbox;
pub mod process;
pub mod proxy;
pub mod request;
pub mod signing;
pub mod socket;
pub mod stores;

use std::collections::HashMap;
use std::time::{Duration, Instant};

use serde_json::json;
use uuid::Uuid;

use self::database::TestDatabase;
use self::mailbox::Mailbox;
use self::process::ServerProcess;
use self::request::{Account, ApiResponse};
use self::stores::StoreMock;

pub const EMAIL: &str = "ann@example.com";
pub const RUN_JOBS_EVERY_SECOND: (&str, &str) = ("JOB_SCHEDULE", "* * * * * *");
/// Generous, because it is reached only when a test fails.
pub const WAIT_TIMEOUT: Duration = Duration::from_secs(25);

/// Everything that the server depends on.
pub struct Dependencies {
    pub database: TestDatabase,
    pub mailbox: Mailbox,
    pub stores: StoreMock,
}

pub struct TestApp {
    pub server: ServerProcess,
    pub database: TestDatabase,
    pub mailbox: Mailbox,
    pub stores: StoreMock,
    environment: HashMap<String, String>,
}

impl Dependencies {
    pub async fn start() -> Self {
        Self {
            database: TestDatabase::create(),
            mailbox: Mailbox::start().await,
            stores: StoreMock::start(),
        }
    }

    pub fn build_environment(&self, overrides: &[(&str, &str)]) -> HashMap<String, String> {
        let defaults = [
            ("AUTH_SECRET", "0123456789abcdef0123456789abcdef"),
            ("DATABASE_POOL_SIZE", "4"),
            ("DATABASE_URL", self.database.url.as_str()),
            ("JOB_SCHEDULE", "0 0 0 29 2 *"),
            ("LISTEN_ADDRESS", "127.0.0.1:0"),
            ("MAIL_FROM", "Sixfold <no-reply@sixfold.example>"),
            ("SMTP_URL", &self.mailbox.url),
        ];
        let mut environment = self.stores.build_environment();
        environment.extend(
            defaults
                .iter()
                .chain(overrides)
                .map(|&(name, value)| (name.into(), value.into())),
        );
        environment
    }

    pub async fn start_app(self, overrides: &[(&str, &str)]) -> TestApp {
        let environment = self.build_environment(overrides);
        let server = ServerProcess::start(&environment).await.unwrap();
        let Self {
            database,
            mailbox,
            stores,
        } = self;
        TestApp {
            server,
            database,
            mailbox,
            stores,
            environment,
        }
    }
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    pub async fn start_with(overrides: &[(&str, &str)]) -> Self {
        Dependencies::start().await.start_app(overrides).await
    }

    pub async fn start_another_instance(&self) -> ServerProcess {
        ServerProcess::start(&self.environment).await.unwrap()
    }

    pub async fn request_code(&self, email: &str) -> ApiResponse {
        self.server
            .post("auth/request-code", json!({ "email": email }))
            .await
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> ApiResponse {
        self.server
            .post("auth/verify-code", json!({ "email": email, "code": code }))
            .await
    }

    /// Ends the rate-limit windows of one minute, and leaves the longer ones.
    pub fn expire_minute_limits(&self) {
        self.database.execute(
            "UPDATE rate_limits SET expires_at = now() WHERE expires_at < now() + '1 minute'",
        );
    }

    pub async fn sign_in(&self, email: &str) -> Account {
        self.request_code(email).await.assert_success();
        let body = self
            .verify_code(email, &self.mailbox.get_latest_code())
            .await
            .assert_success();
        Account {
            token: body["token"].as_str().map(str::to_owned),
            sync_token: Some(Uuid::new_v4().to_string()),
        }
    }

    pub async fn create_premium_account(&self) -> Account {
        let account = self.sign_in(EMAIL).await;
        let body = self.stores.purchase_on_app_store();
        self.server
            .post_as(&account, "entitlement/verify", body)
            .await
            .assert_success();
        account
    }

    /// Returns a premium account and the etag of its first upload.
    pub async fn create_synced_account(&self) -> (Account, String) {
        let account = self.create_premium_account().await;
        let etag = self
            .server
            .put_blob(&account, None, b"first")
            .await
            .get_etag();
        (account, etag)
    }
}

pub async fn wait_until(mut is_done: impl AsyncFnMut() -> bool) {
    let started_at = Instant::now();
    while !is_done().await {
        assert!(
            started_at.elapsed() < WAIT_TIMEOUT,
            "condition not met within {WAIT_TIMEOUT:?}"
        );
        tokio::time::sleep(Duration::from_millis(25)).await;
    }
}
