use chrono::{DateTime, Utc};
use serde_json::json;

use crate::support::mailbox::SmtpMode;
use crate::support::request::{Account, ApiResponse};
use crate::support::{EMAIL, RUN_JOBS_EVERY_SECOND, TestApp, wait_until};

async fn delete_account(app: &TestApp, account: &Account) -> ApiResponse {
    app.server
        .post_as(account, "account/delete", json!({}))
        .await
}

async fn schedule_deletion(app: &TestApp, account: &Account) -> DateTime<Utc> {
    let body = delete_account(app, &account.with_sync_token(None))
        .await
        .assert_success();
    body["deletionScheduledAt"]
        .as_str()
        .unwrap()
        .parse()
        .unwrap()
}

#[tokio::test]
async fn deletes_every_row_immediately_with_the_sync_token() {
    let app = TestApp::start().await;
    let (account, _) = app.create_synced_account().await;

    delete_account(&app, &account).await.assert_success();

    for table in ["accounts", "vaults", "subscriptions", "jobs"] {
        assert_eq!(app.database.count_rows(table), 0, "{table}");
    }
}

#[tokio::test]
async fn rejects_the_jwt_of_a_deleted_account_after_the_address_signs_in_again() {
    let app = TestApp::start().await;
    let (account, etag) = app.create_synced_account().await;
    delete_account(&app, &account).await.assert_success();
    app.expire_minute_limits();
    app.sign_in(EMAIL).await;

    for (procedure, body) in [
        ("sync/get", json!({})),
        ("sync/put", json!({ "ifMatch": etag, "blob": "AAAA" })),
        ("entitlement/get", json!({})),
        ("entitlement/verify", app.stores.purchase_on_app_store()),
        ("account/delete", json!({})),
    ] {
        app.server
            .post_as(&account, procedure, body)
            .await
            .assert_error(401, "UNAUTHORIZED");
    }
}

#[tokio::test]
async fn deletes_nothing_with_a_wrong_sync_token() {
    let app = TestApp::start().await;
    let (account, _) = app.create_synced_account().await;

    let response = delete_account(&app, &account.with_sync_token(Some("another-sync-token"))).await;

    response.assert_error(403, "FORBIDDEN");
    assert_eq!(
        (
            app.database.count_rows("vaults"),
            app.database.count_rows("jobs")
        ),
        (1, 0)
    );
}

#[tokio::test]
async fn emails_the_date_of_a_deletion_in_30_days() {
    let app = TestApp::start().await;
    let (account, _) = app.create_synced_account().await;

    let deletion_time = schedule_deletion(&app, &account).await;

    assert_eq!((deletion_time - Utc::now()).num_hours(), 30 * 24 - 1);
    assert!(
        app.mailbox
            .get_latest_email()
            .text
            .contains(&deletion_time.date_naive().to_string())
    );
}

#[tokio::test]
async fn keeps_the_date_and_sends_no_email_on_a_repeated_request() {
    let app = TestApp::start().await;
    let (account, _) = app.create_synced_account().await;
    let deletion_time = schedule_deletion(&app, &account).await;
    let email_count = app.mailbox.get_emails().len();

    assert_eq!(schedule_deletion(&app, &account).await, deletion_time);
    assert_eq!(app.mailbox.get_emails().len(), email_count);
}

#[tokio::test]
async fn schedules_nothing_when_the_owner_cannot_be_emailed() {
    let app = TestApp::start().await;
    let (account, _) = app.create_synced_account().await;
    app.mailbox.set_mode(SmtpMode::Rejecting);

    let response = delete_account(&app, &account.with_sync_token(None)).await;

    response.assert_error(503, "SERVICE_UNAVAILABLE");
    assert_eq!(app.database.count_rows("jobs"), 0);
}

#[tokio::test]
async fn cancels_a_deletion_on_any_request_with_the_sync_token() {
    let app = TestApp::start().await;
    let (account, etag) = app.create_synced_account().await;

    for (credentials, procedure, body) in [
        (&account, "sync/get", json!({ "ifNoneMatch": etag })),
        (
            &account.without_jwt(),
            "sync/get",
            json!({ "email": EMAIL }),
        ),
        (
            &account,
            "sync/put",
            json!({ "ifMatch": "stale", "blob": "AAAA" }),
        ),
        (
            &account,
            "sync/put",
            json!({ "ifMatch": etag, "blob": "AAAA" }),
        ),
    ] {
        schedule_deletion(&app, &account).await;
        app.server
            .post_as(credentials, procedure, body.clone())
            .await;
        assert_eq!(app.database.count_rows("jobs"), 0, "{procedure} {body}");
    }
}

#[tokio::test]
async fn does_not_cancel_a_deletion_for_a_wrong_sync_token() {
    let app = TestApp::start().await;
    let (account, _) = app.create_synced_account().await;
    schedule_deletion(&app, &account).await;

    app.server
        .get_vault(&account.with_sync_token(Some("another-sync-token")))
        .await;

    assert_eq!(app.database.count_rows("jobs"), 1);
}

#[tokio::test]
async fn deletes_only_due_accounts_with_two_instances_running() {
    let app = TestApp::start_with(&[RUN_JOBS_EVERY_SECOND]).await;
    let other_instance = app.start_another_instance().await;
    for email in [EMAIL, "bob@example.com"] {
        schedule_deletion(&app, &app.sign_in(email).await).await;
    }

    app.database.execute(&format!(
        "UPDATE jobs SET run_at = now() FROM accounts WHERE id = account_id AND email = '{EMAIL}'"
    ));
    let count_deletions = || {
        (app.server.read_log() + &other_instance.read_log())
            .matches("deleted an account")
            .count()
    };
    wait_until(async || count_deletions() > 0).await;

    assert_eq!(count_deletions(), 1);
    let accounts = app.database.dump_table("accounts");
    assert!(accounts.contains("bob@example.com") && !accounts.contains(EMAIL));
}
