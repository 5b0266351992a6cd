use std::process::Command;

use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::mailbox::SmtpMode;
use crate::support::process::{BINARY_PATH, ServerProcess};
use crate::support::proxy::DatabaseProxy;
use crate::support::request::Account;
use crate::support::{Dependencies, EMAIL, TestApp, wait_until};

#[test]
fn has_a_current_openapi_file() {
    let output = Command::new(BINARY_PATH).arg("openapi").output().unwrap();

    let is_current = output.stdout == include_bytes!("../../openapi.json");

    assert!(
        is_current,
        "openapi.json is stale: run `npm run api:generate`"
    );
}

#[tokio::test]
async fn serves_the_privacy_page() {
    let app = TestApp::start().await;

    let response = app.server.get("/privacy.html").await;

    assert!(response.text.contains("<title>Sixfold privacy</title>"));
}

#[tokio::test]
async fn refuses_to_start_without_a_required_variable() {
    let dependencies = Dependencies::start().await;

    for name in [
        "AUTH_SECRET",
        "DATABASE_URL",
        "SMTP_URL",
        "APP_STORE_PRIVATE_KEY_PATH",
    ] {
        let mut environment = dependencies.build_environment(&[]);
        environment.remove(name);
        let log = ServerProcess::start(&environment).await.err().unwrap();
        assert!(log.contains(&format!("{name} must be set")), "{log}");
    }
}

#[tokio::test]
async fn names_an_invalid_variable_at_start() {
    let dependencies = Dependencies::start().await;

    for (name, value) in [
        ("AUTH_SECRET", "short"),
        ("DATABASE_URL", "sixfold"),
        ("DATABASE_POOL_SIZE", "0"),
        ("SMTP_URL", "smtp://mail.invalid"),
        ("MAIL_FROM", "Sixfold"),
        ("TRUSTED_PROXIES", "proxy"),
        ("JOB_SCHEDULE", "* * * * *"),
        ("BREACH_DATASET_PATH", "Cargo.toml"),
        ("APP_STORE_ROOT_CERTIFICATE_PATH", "Cargo.toml"),
        ("APP_STORE_PRIVATE_KEY_PATH", "Cargo.toml"),
        ("GOOGLE_PLAY_SERVICE_ACCOUNT_PATH", "Cargo.toml"),
    ] {
        let environment = dependencies.build_environment(&[(name, value)]);
        let log = ServerProcess::start(&environment).await.err().unwrap();
        assert!(log.contains(name), "{name}: {log}");
    }
}

#[tokio::test]
async fn migrates_once_when_instances_start_together() {
    let dependencies = Dependencies::start().await;
    let environment = dependencies.build_environment(&[]);

    let instances = join_all((0..6).map(|_| ServerProcess::start(&environment))).await;

    for instance in instances {
        instance.unwrap().get("/health").await.assert_success();
    }
}

#[tokio::test]
async fn responds_503_during_a_database_outage_and_recovers() {
    let dependencies = Dependencies::start().await;
    let proxy = DatabaseProxy::start(&dependencies.database.url).await;
    let app = dependencies
        .start_app(&[("DATABASE_URL", &proxy.url)])
        .await;
    let (account, _) = app.create_synced_account().await;

    proxy.set_available(false);
    for response in join_all((0..20).map(|_| app.server.get_vault(&account))).await {
        response.assert_error(503, "SERVICE_UNAVAILABLE");
    }
    app.server
        .get("/health")
        .await
        .assert_error(503, "SERVICE_UNAVAILABLE");

    proxy.set_available(true);
    wait_until(async || app.server.get("/health").await.status == 200).await;
    assert_eq!(app.server.get_vault(&account).await.get_blob(), b"first");
}

#[tokio::test]
async fn responds_503_for_a_silent_mail_server_and_allows_an_immediate_retry() {
    let app = TestApp::start().await;

    app.mailbox.set_mode(SmtpMode::Silent);
    app.request_code(EMAIL)
        .await
        .assert_error(503, "SERVICE_UNAVAILABLE");

    app.mailbox.set_mode(SmtpMode::Accepting);
    app.request_code(EMAIL).await.assert_success();
}

#[tokio::test]
async fn logs_json_without_addresses_codes_tokens_or_prefixes() {
    let app = TestApp::start().await;
    let startup_log_length = app.server.read_log().len();
    let (account, _) = app.create_synced_account().await;
    let code = app.mailbox.get_latest_code();
    app.server
        .post("breach/range", json!({ "prefix": "CBFDA" }))
        .await;
    app.server.post("auth/request-code", json!(EMAIL)).await;
    app.server.get(&format!("/{EMAIL}?code={code}")).await;
    app.mailbox.set_mode(SmtpMode::Rejecting);
    app.request_code("bob@example.com")
        .await
        .assert_error(503, "SERVICE_UNAVAILABLE");

    let log = app.server.read_log().split_off(startup_log_length);

    assert!(log.contains("reply code 451"));
    for line in log.lines() {
        let mut entry: Value = serde_json::from_str(line).unwrap();
        // Its six fractional digits could equal the code.
        entry["timestamp"].take();
        let tokens = [&account.token, &account.sync_token].map(|token| token.as_deref().unwrap());
        for secret in ["example.com", "127.0.0.1", "CBFDA", &code]
            .into_iter()
            .chain(tokens)
        {
            assert!(!entry.to_string().contains(secret), "{secret} is in {line}");
        }
    }
}

#[tokio::test]
async fn serves_the_database_and_jwt_of_release_1() {
    let dependencies = Dependencies::start().await;
    dependencies
        .database
        .execute(include_str!("../fixtures/release-1.sql"));
    let account = Account {
        token: Some(include_str!("../fixtures/release-1.jwt").to_owned()),
        sync_token: Some("release-1-sync-token".to_owned()),
    };

    let app = dependencies.start_app(&[]).await;

    assert_eq!(
        app.server.get_vault(&account).await.get_blob(),
        b"release 1"
    );
    assert!(app.server.is_premium(&account).await);
}
