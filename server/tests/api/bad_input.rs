use serde_json::json;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use crate::support::request::{Account, ApiResponse};
use crate::support::{EMAIL, TestApp, WAIT_TIMEOUT};

const PROCEDURES: [&str; 8] = [
    "auth/request-code",
    "auth/verify-code",
    "sync/get",
    "sync/put",
    "entitlement/verify",
    "entitlement/get",
    "breach/range",
    "account/delete",
];

async fn post_raw(
    app: &TestApp,
    account: &Account,
    procedure: &str,
    content_type: &str,
    body: &[u8],
) -> ApiResponse {
    let request = app
        .server
        .build_post(account, procedure)
        .header("Content-Type", content_type);
    ApiResponse::receive(request.body(body.to_vec())).await
}

/// Sends the headers of a 16 MiB put and none of its body, and returns the status line.
async fn send_put_headers(app: &TestApp, token: &str) -> String {
    let head = format!(
        "POST /api/v1/sync/put HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {token}\r\n\
         X-Sync-Token: another-sync-token\r\nContent-Type: application/json\r\nContent-Length: 16777216\r\n\r\n"
    );
    let mut stream = TcpStream::connect(app.server.address).await.unwrap();
    stream.write_all(head.as_bytes()).await.unwrap();
    let mut lines = BufReader::new(stream).lines();
    tokio::time::timeout(WAIT_TIMEOUT, lines.next_line())
        .await
        .unwrap()
        .unwrap()
        .unwrap()
}

#[tokio::test]
async fn rejects_malformed_json_on_every_procedure() {
    let app = TestApp::start().await;
    let account = app.create_premium_account().await;

    for procedure in PROCEDURES {
        for body in [
            &b""[..],
            b"{",
            b"null",
            b"7",
            b"\xff\xfe",
            b"{}\0",
            &b"[".repeat(1000),
        ] {
            post_raw(&app, &account, procedure, "application/json", body)
                .await
                .assert_error(400, "BAD_REQUEST");
        }
    }
}

#[tokio::test]
async fn rejects_another_content_type_on_every_procedure() {
    let app = TestApp::start().await;
    let account = app.sign_in(EMAIL).await;

    for procedure in PROCEDURES {
        post_raw(&app, &account, procedure, "text/plain", b"{}")
            .await
            .assert_error(415, "UNSUPPORTED_MEDIA_TYPE");
    }
}

#[tokio::test]
async fn rejects_a_body_over_64_kib_except_in_a_put() {
    let app = TestApp::start().await;
    let account = app.sign_in(EMAIL).await;

    for procedure in PROCEDURES
        .into_iter()
        .filter(|procedure| *procedure != "sync/put")
    {
        let response = app
            .server
            .post_as(&account, procedure, json!({ "email": "a".repeat(65_536) }))
            .await;
        response.assert_error(413, "PAYLOAD_TOO_LARGE");
    }
}

#[tokio::test]
async fn rejects_invalid_fields() {
    let app = TestApp::start().await;
    let account = app.create_premium_account().await;

    for (procedure, body) in [
        ("auth/request-code", json!({ "email": 7 })),
        (
            "auth/verify-code",
            json!({ "email": EMAIL, "code": 123456 }),
        ),
        (
            "auth/verify-code",
            json!({ "email": EMAIL, "code": "12345\0" }),
        ),
        (
            "entitlement/verify",
            json!({ "store": "other", "receipt": "a" }),
        ),
        ("sync/put", json!({ "ifMatch": null })),
        ("sync/put", json!({ "ifMatch": null, "blob": "" })),
        ("sync/put", json!({ "ifMatch": null, "blob": "not Base64" })),
        (
            "sync/put",
            json!({ "ifMatch": null, "blob": "AAAA", "newSyncToken": "short" }),
        ),
    ] {
        app.server
            .post_as(&account, procedure, body)
            .await
            .assert_error(400, "BAD_REQUEST");
    }
}

#[tokio::test]
async fn treats_an_etag_with_nul_as_a_mismatch() {
    let app = TestApp::start().await;
    let (account, _) = app.create_synced_account().await;

    let response = app.server.put_blob(&account, Some("\0"), b"second").await;

    response.assert_error(412, "PRECONDITION_FAILED");
}

#[tokio::test]
async fn rejects_undeliverable_addresses() {
    let app = TestApp::start().await;

    for email in [
        "",
        "ann",
        "ann\0@example.com",
        "ann@example.com\n",
        "ann@example.com\r\nBcc: bob@example.com",
        "ann@example.com, bob@example.com",
        "Ann <ann@example.com>",
        "ann@localhost",
        "ann@127.0.0.1",
        "ann@[127.0.0.1]",
        "\"ann lee\"@example.com",
        &format!("{}@example.com", "a".repeat(300)),
    ] {
        app.request_code(email)
            .await
            .assert_error(400, "INVALID_EMAIL");
    }

    assert!(app.mailbox.get_emails().is_empty());
}

#[tokio::test]
async fn authenticates_a_put_before_reading_its_body() {
    let app = TestApp::start().await;

    assert_eq!(
        send_put_headers(&app, "invalid").await,
        "HTTP/1.1 401 Unauthorized"
    );
}

#[tokio::test]
async fn checks_premium_before_reading_a_large_body() {
    let app = TestApp::start().await;
    let token = app.sign_in(EMAIL).await.token.unwrap();

    assert_eq!(
        send_put_headers(&app, &token).await,
        "HTTP/1.1 402 Payment Required"
    );
}

#[tokio::test]
async fn gives_framework_errors_the_api_shape() {
    let app = TestApp::start().await;

    app.server
        .post("sync/unknown", json!({}))
        .await
        .assert_error(404, "NOT_FOUND");
    app.server
        .get("/api/v1/sync/get")
        .await
        .assert_error(405, "METHOD_NOT_SUPPORTED");
    app.server
        .get("/api/v1/sync/subscribe")
        .await
        .assert_error(400, "BAD_REQUEST");
}

#[tokio::test]
async fn gives_static_file_errors_the_api_shape() {
    let app = TestApp::start().await;
    let post_request = app
        .server
        .http_client
        .post(format!("http://{}/privacy.html", app.server.address));

    ApiResponse::receive(post_request)
        .await
        .assert_error(405, "METHOD_NOT_SUPPORTED");
    for path in [
        "/",
        "/missing.html",
        "/privacy.html/child",
        "/%00",
        "/..%2fCargo.toml",
        &format!("/{}", "a".repeat(300)),
    ] {
        let response = app.server.get(path).await;
        assert!(
            (400..500).contains(&response.status),
            "{path}: {}",
            response.status
        );
        assert!(response.text.starts_with(r#"{"code":"#), "{path}");
    }
}
