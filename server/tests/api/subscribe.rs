use serde_json::json;

use crate::support::TestApp;
use crate::support::request::Account;
use crate::support::socket::Socket;

#[tokio::test]
async fn reports_a_put_on_another_instance() {
    let app = TestApp::start().await;
    let (account, etag) = app.create_synced_account().await;
    let other_instance = app.start_another_instance().await;
    let mut socket = Socket::subscribe(&other_instance, &account).await;

    let new_etag = app
        .server
        .put_blob(&account, Some(&etag), b"second")
        .await
        .get_etag();

    assert_eq!(socket.receive_etag().await, new_etag);
}

#[tokio::test]
async fn reports_the_first_put() {
    let app = TestApp::start().await;
    let account = app.create_premium_account().await;
    let mut socket = Socket::subscribe(&app.server, &account).await;

    let etag = app
        .server
        .put_blob(&account, None, b"first")
        .await
        .get_etag();

    assert_eq!(socket.receive_etag().await, etag);
}

#[tokio::test]
async fn reports_a_change_whose_notification_was_lost() {
    let app = TestApp::start().await;
    let (account, _) = app.create_synced_account().await;
    let mut socket = Socket::subscribe(&app.server, &account).await;

    app.database.execute(
        "UPDATE vaults SET etag = gen_random_uuid();
         SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    );

    assert_eq!(
        socket.receive_etag().await,
        app.server.get_vault(&account).await.get_etag()
    );
}

#[tokio::test]
async fn closes_for_invalid_credentials() {
    let app = TestApp::start().await;
    let (account, _) = app.create_synced_account().await;
    let cases = [
        (account.without_jwt(), 4400),
        (
            Account {
                token: Some("invalid".to_owned()),
                ..account.clone()
            },
            4401,
        ),
        (account.with_sync_token(Some("another-sync-token")), 4403),
    ];

    for (credentials, expected_close_code) in cases {
        let mut socket = Socket::open(&app.server).await;
        socket.send_credentials(&credentials).await;
        assert_eq!(socket.receive_close_code().await, expected_close_code);
    }
}

#[tokio::test]
async fn closes_when_the_sync_token_is_replaced() {
    let app = TestApp::start().await;
    let (account, etag) = app.create_synced_account().await;
    let socket = Socket::subscribe(&app.server, &account).await;

    let body = json!({ "ifMatch": etag, "blob": "AAAA", "newSyncToken": "another-sync-token" });
    app.server
        .post_as(&account, "sync/put", body)
        .await
        .assert_success();

    assert_eq!(socket.receive_close_code().await, 4403);
}

#[tokio::test]
async fn closes_when_the_account_is_deleted() {
    let app = TestApp::start().await;
    let (account, _) = app.create_synced_account().await;
    let socket = Socket::subscribe(&app.server, &account).await;

    app.server
        .post_as(&account, "account/delete", json!({}))
        .await
        .assert_success();

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[tokio::test]
async fn closes_on_shutdown_and_exits_successfully() {
    let mut app = TestApp::start().await;
    let (account, _) = app.create_synced_account().await;
    let socket = Socket::subscribe(&app.server, &account).await;

    app.server.send_signal("TERM");

    assert_eq!(socket.receive_close_code().await, 1012);
    assert!(app.server.wait_for_exit().await.success());
}
