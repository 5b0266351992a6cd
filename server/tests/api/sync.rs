use std::cell::Cell;

use futures_util::future::join_all;
use serde_json::json;

use crate::support::request::{Account, ApiResponse, build_put_body};
use crate::support::{EMAIL, TestApp, wait_until};

const OTHER_SYNC_TOKEN: &str = "another-sync-token";
const MAX_BLOB_BYTE_COUNT: usize = 16 * 1024 * 1024;

#[tokio::test]
async fn returns_the_uploaded_blob_with_no_store() {
    let app = TestApp::start().await;
    let (account, etag) = app.create_synced_account().await;

    let response = app.server.get_vault(&account).await;

    assert_eq!(
        (response.get_etag(), response.get_blob()),
        (etag, b"first".to_vec())
    );
    assert_eq!(response.headers["cache-control"], "no-store");
}

#[tokio::test]
async fn returns_the_blob_for_a_stale_if_none_match() {
    let app = TestApp::start().await;
    let (account, etag) = app.create_synced_account().await;
    app.server
        .put_blob(&account, Some(&etag), b"second")
        .await
        .assert_success();

    let response = app
        .server
        .post_as(&account, "sync/get", json!({ "ifNoneMatch": etag }))
        .await;

    assert_eq!(response.get_blob(), b"second");
}

#[tokio::test]
async fn keeps_accounts_separate_when_they_share_a_sync_token() {
    let app = TestApp::start().await;
    let (account, _) = app.create_synced_account().await;
    let other_account = app
        .sign_in("bob@example.com")
        .await
        .with_sync_token(account.sync_token.as_deref());

    let response = app.server.get_vault(&other_account).await;

    assert_eq!(
        response.assert_success(),
        json!({ "etag": null, "blob": null })
    );
}

#[tokio::test]
async fn stores_only_a_hash_of_the_sync_token() {
    let app = TestApp::start().await;

    let (account, _) = app.create_synced_account().await;

    assert!(
        !app.database
            .dump_table("vaults")
            .contains(&account.sync_token.unwrap())
    );
}

#[tokio::test]
async fn neither_reads_nor_writes_without_the_sync_token() {
    let app = TestApp::start().await;
    let (account, etag) = app.create_synced_account().await;

    for sync_token in [None, Some(OTHER_SYNC_TOKEN)] {
        let credentials = account.with_sync_token(sync_token);
        app.server
            .get_vault(&credentials)
            .await
            .assert_error(403, "FORBIDDEN");
        for if_match in [None, Some(etag.as_str())] {
            app.server
                .put_blob(&credentials, if_match, b"other")
                .await
                .assert_error(403, "FORBIDDEN");
        }
    }

    assert_eq!(app.server.get_vault(&account).await.get_blob(), b"first");
}

#[tokio::test]
async fn does_not_reveal_accounts_through_the_download_by_email() {
    let app = TestApp::start().await;
    app.create_synced_account().await;
    app.sign_in("no-vault@example.com").await;
    let credentials = Account::default().with_sync_token(Some(OTHER_SYNC_TOKEN));

    let mut bodies = Vec::new();
    for email in [EMAIL, "no-vault@example.com", "unknown@example.com"] {
        let response = app
            .server
            .post_as(&credentials, "sync/get", json!({ "email": email }))
            .await;
        response.assert_error(403, "FORBIDDEN");
        bodies.push(response.text);
    }

    assert!(bodies.iter().all(|body| *body == bodies[0]));
}

#[tokio::test]
async fn downloads_by_email_despite_an_invalid_jwt() {
    let app = TestApp::start().await;
    let (mut account, _) = app.create_synced_account().await;
    account.token = Some("invalid".to_owned());

    let response = app
        .server
        .post_as(&account, "sync/get", json!({ "email": EMAIL }))
        .await;

    assert_eq!(response.get_blob(), b"first");
}

#[tokio::test]
async fn does_not_upload_without_a_jwt() {
    let app = TestApp::start().await;
    let (account, etag) = app.create_synced_account().await;

    let response = app
        .server
        .put_blob(&account.without_jwt(), Some(&etag), b"second")
        .await;

    response.assert_error(401, "UNAUTHORIZED");
}

#[tokio::test]
async fn blocks_uploads_but_not_downloads_after_a_lapse() {
    let app = TestApp::start().await;
    let (account, etag) = app.create_synced_account().await;

    app.database
        .execute("UPDATE subscriptions SET is_active = false");

    app.server
        .put_blob(&account, Some(&etag), b"second")
        .await
        .assert_error(402, "PAYMENT_REQUIRED");
    assert_eq!(app.server.get_vault(&account).await.get_blob(), b"first");
}

#[tokio::test]
async fn keeps_the_sync_token_when_its_replacement_fails() {
    let app = TestApp::start().await;
    let (account, etag) = app.create_synced_account().await;
    let body = json!({ "ifMatch": "stale", "blob": "AAAA", "newSyncToken": OTHER_SYNC_TOKEN });

    let data = app
        .server
        .post_as(&account, "sync/put", body)
        .await
        .assert_error(412, "PRECONDITION_FAILED");

    assert_eq!(data["currentEtag"], etag);
    assert_eq!(app.server.get_vault(&account).await.get_blob(), b"first");
}

async fn assert_one_of_50_puts_succeeds(app: &TestApp, account: &Account, if_match: Option<&str>) {
    let instances = [&app.server, &app.start_another_instance().await];
    let put_blob = async |index: u8| {
        instances[usize::from(index % 2)]
            .put_blob(account, if_match, &[index])
            .await
    };

    let responses = join_all((0..50).map(put_blob)).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 412)
            .count(),
        49
    );
    let success_index = responses
        .iter()
        .position(|response| response.status == 200)
        .unwrap();
    assert_eq!(
        app.server.get_vault(account).await.get_blob(),
        [success_index as u8]
    );
}

#[tokio::test]
async fn accepts_one_of_50_concurrent_puts_with_one_etag() {
    let app = TestApp::start().await;
    let (account, etag) = app.create_synced_account().await;

    assert_one_of_50_puts_succeeds(&app, &account, Some(&etag)).await;
}

#[tokio::test]
async fn accepts_one_of_50_concurrent_first_puts() {
    let app = TestApp::start().await;
    let account = app.create_premium_account().await;

    assert_one_of_50_puts_succeeds(&app, &account, None).await;
}

#[tokio::test]
async fn round_trips_a_blob_of_16_mib() {
    let app = TestApp::start().await;
    let account = app.create_premium_account().await;
    let mut blob = b"non-aligned pattern".repeat(MAX_BLOB_BYTE_COUNT / 16);
    blob.truncate(MAX_BLOB_BYTE_COUNT);

    app.server
        .put_blob(&account, None, &blob)
        .await
        .assert_success();

    assert!(app.server.get_vault(&account).await.get_blob() == blob);
}

#[tokio::test]
async fn rejects_a_blob_one_byte_over_16_mib() {
    let app = TestApp::start().await;
    let account = app.create_premium_account().await;

    let response = app
        .server
        .put_blob(&account, None, &vec![0; MAX_BLOB_BYTE_COUNT + 1])
        .await;

    response.assert_error(413, "PAYLOAD_TOO_LARGE");
}

#[tokio::test]
async fn loses_no_acknowledged_put_when_killed_under_load() {
    let app = TestApp::start().await;
    let (account, _) = app.create_synced_account().await;
    let acknowledged_count = Cell::new(0);

    // Each writer increments a counter that is stored as the blob's length.
    let increment_counter = async || -> reqwest::Result<()> {
        let send = |procedure, body| {
            ApiResponse::try_receive(app.server.build_post(&account, procedure).json(&body))
        };
        loop {
            let vault = send("sync/get", json!({})).await?;
            let blob = [vault.get_blob(), vec![0]].concat();
            if send("sync/put", build_put_body(Some(&vault.get_etag()), &blob))
                .await?
                .status
                == 200
            {
                acknowledged_count.set(acknowledged_count.get() + 1);
            }
        }
    };
    let kill_server = async {
        wait_until(async || acknowledged_count.get() >= 30).await;
        app.server.send_signal("KILL");
    };
    tokio::join!(join_all((0..4).map(|_| increment_counter())), kill_server);

    let blob = app
        .start_another_instance()
        .await
        .get_vault(&account)
        .await
        .get_blob();
    assert!(blob.len() - b"first".len() >= acknowledged_count.get());
}
