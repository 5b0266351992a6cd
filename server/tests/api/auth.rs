use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::request::{Account, ApiResponse};
use crate::support::{EMAIL, RUN_JOBS_EVERY_SECOND, TestApp, wait_until};

const ONE_REQUEST_PER_IP: (&str, &str) = ("REQUESTS_PER_IP_PER_HOUR", "1");

/// Returns the app and the code that was emailed to `EMAIL`.
async fn start_with_code() -> (TestApp, String) {
    let app = TestApp::start().await;
    app.request_code(EMAIL).await.assert_success();
    let code = app.mailbox.get_latest_code();
    (app, code)
}

fn get_wrong_code(code: &str) -> &'static str {
    if code == "000000" { "000001" } else { "000000" }
}

async fn request_code_from(app: &TestApp, forwarded_for: &str, email: &str) -> ApiResponse {
    let request = app
        .server
        .build_post(&Account::default(), "auth/request-code");
    ApiResponse::receive(
        request
            .header("X-Forwarded-For", forwarded_for)
            .json(&json!({ "email": email })),
    )
    .await
}

#[tokio::test]
async fn issues_a_jwt_for_90_days() {
    let app = TestApp::start().await;

    let token = app.sign_in(EMAIL).await.token.unwrap();

    let claims: Value = jsonwebtoken::dangerous::insecure_decode(token)
        .unwrap()
        .claims;
    assert_eq!(
        claims["exp"].as_i64().unwrap() - claims["iat"].as_i64().unwrap(),
        90 * 86_400
    );
}

#[tokio::test]
async fn treats_case_and_spaces_as_the_same_address() {
    let app = TestApp::start().await;
    app.sign_in(EMAIL).await;
    app.expire_minute_limits();

    app.sign_in(" Ann@Example.COM ").await;

    assert_eq!(app.mailbox.get_latest_email().recipient, EMAIL);
    assert_eq!(app.database.count_rows("accounts"), 1);
}

#[tokio::test]
async fn responds_identically_for_known_and_unknown_addresses() {
    let app = TestApp::start().await;
    app.sign_in(EMAIL).await;
    app.expire_minute_limits();

    let known = app.request_code(EMAIL).await;
    let unknown = app.request_code("bob@example.com").await;

    assert_eq!((known.status, known.text), (unknown.status, unknown.text));
}

#[tokio::test]
async fn writes_the_email_in_the_requested_language() {
    let app = TestApp::start().await;

    let body = json!({ "email": EMAIL, "language": "ja" });
    app.server
        .post("auth/request-code", body)
        .await
        .assert_success();

    assert_eq!(
        app.mailbox.get_latest_email().subject,
        "Sixfold のサインインコード"
    );
}

#[tokio::test]
async fn stores_neither_code_nor_address_before_sign_in() {
    let (app, code) = start_with_code().await;

    let rows = app.database.dump_table("sign_in_codes") + &app.database.dump_table("rate_limits");

    assert!(!rows.contains(&code) && !rows.contains(EMAIL) && !rows.contains("127.0.0.1"));
    assert_eq!(app.database.count_rows("accounts"), 0);
}

#[tokio::test]
async fn accepts_the_code_on_the_fifth_attempt() {
    let (app, code) = start_with_code().await;
    for _ in 0..4 {
        app.verify_code(EMAIL, get_wrong_code(&code))
            .await
            .assert_error(400, "INVALID_CODE");
    }

    app.verify_code(EMAIL, &code).await.assert_success();
}

#[tokio::test]
async fn gives_concurrent_guesses_five_attempts_in_total() {
    let (app, code) = start_with_code().await;

    let responses = join_all((0..30).map(|_| app.verify_code(EMAIL, get_wrong_code(&code)))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.text.contains("INVALID_CODE"))
            .count(),
        5
    );
    app.verify_code(EMAIL, &code)
        .await
        .assert_error(400, "CODE_EXPIRED");
}

#[tokio::test]
async fn redeems_a_code_once_under_concurrency() {
    let (app, code) = start_with_code().await;

    let responses = join_all((0..5).map(|_| app.verify_code(EMAIL, &code))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        1
    );
}

#[tokio::test]
async fn rejects_a_code_after_10_minutes() {
    let (app, code) = start_with_code().await;

    app.database
        .execute("UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'");

    app.verify_code(EMAIL, &code)
        .await
        .assert_error(400, "CODE_EXPIRED");
}

#[tokio::test]
async fn rejects_the_code_of_another_address() {
    let (app, code) = start_with_code().await;

    app.verify_code("bob@example.com", &code)
        .await
        .assert_error(400, "CODE_EXPIRED");
}

#[tokio::test]
async fn sends_one_code_a_minute_under_concurrency() {
    let app = TestApp::start().await;

    let responses = join_all((0..10).map(|_| app.request_code(EMAIL))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 429)
            .count(),
        9
    );
    assert_eq!(app.mailbox.get_emails().len(), 1);
}

#[tokio::test]
async fn sends_ten_codes_a_day() {
    let app = TestApp::start().await;
    for _ in 0..10 {
        app.request_code(EMAIL).await.assert_success();
        app.expire_minute_limits();
    }

    let data = app
        .request_code(EMAIL)
        .await
        .assert_error(429, "TOO_MANY_REQUESTS");

    assert!(data["retryAfterSeconds"].as_i64().unwrap() > 23 * 3600);
}

#[tokio::test]
async fn ignores_x_forwarded_for_from_an_untrusted_peer() {
    let app = TestApp::start_with(&[ONE_REQUEST_PER_IP]).await;
    request_code_from(&app, "192.0.2.1", "a@example.com")
        .await
        .assert_success();

    let response = request_code_from(&app, "192.0.2.2", "b@example.com").await;

    response.assert_error(429, "TOO_MANY_REQUESTS");
}

#[tokio::test]
async fn limits_by_the_address_that_a_trusted_proxy_appended() {
    let app = TestApp::start_with(&[ONE_REQUEST_PER_IP, ("TRUSTED_PROXIES", "127.0.0.1/32")]).await;
    request_code_from(&app, "192.0.2.1", "a@example.com")
        .await
        .assert_success();

    let other_client = request_code_from(&app, "192.0.2.2", "b@example.com").await;
    let same_client = request_code_from(&app, "192.0.2.3, 192.0.2.1", "c@example.com").await;

    assert_eq!((other_client.status, same_client.status), (204, 429));
}

#[tokio::test]
async fn limits_an_ipv6_network_as_one_client() {
    let app = TestApp::start_with(&[ONE_REQUEST_PER_IP, ("TRUSTED_PROXIES", "127.0.0.1/32")]).await;
    request_code_from(&app, "2001:db8::1", "a@example.com")
        .await
        .assert_success();

    let response = request_code_from(&app, "2001:db8::2", "b@example.com").await;

    response.assert_error(429, "TOO_MANY_REQUESTS");
}

#[tokio::test]
async fn deletes_expired_codes_and_counters_on_schedule() {
    let app = TestApp::start_with(&[RUN_JOBS_EVERY_SECOND]).await;
    app.request_code("bob@example.com").await.assert_success();
    app.database.execute(
        "UPDATE sign_in_codes SET expires_at = now(); UPDATE rate_limits SET expires_at = now()",
    );
    app.request_code(EMAIL).await.assert_success();

    // The remaining counters are those of the IP address and the two of `EMAIL`.
    wait_until(async || {
        app.database.count_rows("sign_in_codes") == 1 && app.database.count_rows("rate_limits") == 3
    })
    .await;

    app.verify_code(EMAIL, &app.mailbox.get_latest_code())
        .await
        .assert_success();
}
