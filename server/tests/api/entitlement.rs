use serde_json::{Value, json};

use crate::support::request::{Account, ApiResponse};
use crate::support::signing::TransactionSigner;
use crate::support::stores::{
    APP_STORE_ACTIVE, APP_STORE_EXPIRED, APP_STORE_GRACE_PERIOD, APP_STORE_REVOKED, TRANSACTION_ID,
    build_google_purchase, build_transaction, get_timestamp_in_days,
};
use crate::support::{EMAIL, RUN_JOBS_EVERY_SECOND, TestApp, wait_until};

const PURCHASE_TOKEN: &str = "purchase.token";

async fn verify_on_app_store(
    app: &TestApp,
    status: u8,
    overrides: &[(&str, Value)],
) -> ApiResponse {
    let transaction = build_transaction(overrides);
    app.stores.set_app_store_status(status, &transaction);
    app.server
        .post(
            "entitlement/verify",
            app.stores.build_app_store_request(&transaction),
        )
        .await
}

async fn verify_on_google_play(
    app: &TestApp,
    account: &Account,
    purchase_token: &str,
) -> ApiResponse {
    let body = json!({ "store": "googlePlay", "receipt": purchase_token });
    app.server
        .post_as(account, "entitlement/verify", body)
        .await
}

/// Makes the subscription due, and waits until the job has claimed it.
async fn trigger_daily_check(app: &TestApp) {
    app.database
        .execute("UPDATE subscriptions SET next_check_at = now()");
    wait_until(async || {
        app.database
            .count_rows("subscriptions WHERE next_check_at > now()")
            == 1
    })
    .await;
}

#[tokio::test]
async fn accepts_production_and_sandbox_transactions() {
    let app = TestApp::start().await;

    for environment in ["Production", "Sandbox"] {
        let response = verify_on_app_store(
            &app,
            APP_STORE_ACTIVE,
            &[("environment", json!(environment))],
        )
        .await;
        assert_eq!(
            response.assert_success()["isPremium"],
            true,
            "{environment}"
        );
    }
}

#[tokio::test]
async fn stores_nothing_for_a_purchase_without_an_account() {
    let app = TestApp::start().await;

    verify_on_app_store(&app, APP_STORE_ACTIVE, &[])
        .await
        .assert_success();

    assert_eq!(app.database.count_rows("subscriptions"), 0);
}

#[tokio::test]
async fn rejects_a_transaction_of_another_app_product_or_environment() {
    let app = TestApp::start().await;

    for (field, value) in [
        ("bundleId", "com.example.other"),
        ("productId", "app.sixfold.vault.tip"),
        ("environment", "Xcode"),
        ("environment", "LocalTesting"),
    ] {
        let response = verify_on_app_store(&app, APP_STORE_ACTIVE, &[(field, json!(value))]).await;
        response.assert_error(400, "INVALID_RECEIPT");
    }
}

#[tokio::test]
async fn rejects_a_transaction_signed_under_another_root() {
    let app = TestApp::start().await;
    let mut body = app.stores.purchase_on_app_store();

    body["receipt"] = TransactionSigner::generate()
        .sign_payload(&build_transaction(&[]))
        .into();

    app.server
        .post("entitlement/verify", body)
        .await
        .assert_error(400, "INVALID_RECEIPT");
}

#[tokio::test]
async fn denies_premium_for_an_expired_or_revoked_transaction() {
    let app = TestApp::start().await;

    for field in ["expiresDate", "revocationDate"] {
        let response = verify_on_app_store(
            &app,
            APP_STORE_ACTIVE,
            &[(field, get_timestamp_in_days(-1))],
        )
        .await;
        assert_eq!(
            response.assert_success(),
            json!({ "isPremium": false, "expiresAt": null }),
            "{field}"
        );
    }
}

#[tokio::test]
async fn denies_premium_for_a_receipt_from_before_a_refund() {
    let app = TestApp::start().await;

    let response = verify_on_app_store(&app, APP_STORE_REVOKED, &[]).await;

    assert_eq!(response.assert_success()["isPremium"], false);
}

#[tokio::test]
async fn grants_premium_during_the_billing_grace_period() {
    let app = TestApp::start().await;

    let response = verify_on_app_store(
        &app,
        APP_STORE_GRACE_PERIOD,
        &[("expiresDate", get_timestamp_in_days(-1))],
    )
    .await;

    assert_eq!(response.assert_success()["isPremium"], true);
}

#[tokio::test]
async fn maps_each_google_play_state() {
    let app = TestApp::start().await;

    for (state, remaining_day_count, expected_premium) in [
        ("ACTIVE", 1, true),
        ("IN_GRACE_PERIOD", 1, true),
        ("CANCELED", 1, true),
        ("CANCELED", -1, false),
        ("PENDING", 1, false),
        ("PAUSED", 1, false),
        ("ON_HOLD", 1, false),
        ("EXPIRED", 1, false),
    ] {
        app.stores.set_response(
            PURCHASE_TOKEN,
            200,
            build_google_purchase(state, remaining_day_count),
        );
        let response = verify_on_google_play(&app, &Account::default(), PURCHASE_TOKEN).await;
        assert_eq!(
            response.assert_success()["isPremium"],
            expected_premium,
            "{state}"
        );
    }
}

#[tokio::test]
async fn rejects_a_google_play_purchase_of_another_product() {
    let app = TestApp::start().await;
    let mut purchase = build_google_purchase("ACTIVE", 1);
    purchase["lineItems"][0]["productId"] = json!("app.sixfold.vault.tip");
    app.stores.set_response(PURCHASE_TOKEN, 200, purchase);

    let response = verify_on_google_play(&app, &Account::default(), PURCHASE_TOKEN).await;

    response.assert_error(400, "INVALID_RECEIPT");
}

#[tokio::test]
async fn percent_encodes_the_purchase_token() {
    let app = TestApp::start().await;
    app.stores
        .set_response(PURCHASE_TOKEN, 200, build_google_purchase("ACTIVE", 1));

    for receipt in [
        "purchase.token?a",
        "purchase.token#a",
        "a/../purchase.token",
        "..",
    ] {
        verify_on_google_play(&app, &Account::default(), receipt)
            .await
            .assert_error(400, "INVALID_RECEIPT");
    }
}

#[tokio::test]
async fn removes_the_purchase_that_a_change_of_plan_replaces() {
    let app = TestApp::start().await;
    let (first_account, second_account) = (
        app.sign_in(EMAIL).await,
        app.sign_in("bob@example.com").await,
    );
    let mut purchase = build_google_purchase("ACTIVE", 30);
    app.stores
        .set_response(PURCHASE_TOKEN, 200, purchase.clone());
    verify_on_google_play(&app, &first_account, PURCHASE_TOKEN)
        .await
        .assert_success();

    purchase["linkedPurchaseToken"] = json!(PURCHASE_TOKEN);
    app.stores.set_response("upgrade", 200, purchase);
    verify_on_google_play(&app, &second_account, "upgrade")
        .await
        .assert_success();

    assert!(!app.server.is_premium(&first_account).await);
}

#[tokio::test]
async fn responds_503_when_a_store_fails() {
    let app = TestApp::start().await;
    let app_store_request = app.stores.purchase_on_app_store();

    for status in [200, 401, 403, 429, 500] {
        app.stores.set_response(TRANSACTION_ID, status, json!({}));
        app.stores.set_response(PURCHASE_TOKEN, status, json!({}));
        let app_store_response = app
            .server
            .post("entitlement/verify", app_store_request.clone())
            .await;
        let google_play_response =
            verify_on_google_play(&app, &Account::default(), PURCHASE_TOKEN).await;
        app_store_response.assert_error(503, "SERVICE_UNAVAILABLE");
        google_play_response.assert_error(503, "SERVICE_UNAVAILABLE");
    }
}

#[tokio::test]
async fn binds_a_purchase_to_one_account_at_a_time() {
    let app = TestApp::start().await;
    let first_account = app.create_premium_account().await;
    let second_account = app.sign_in("bob@example.com").await;

    let body = app.stores.purchase_on_app_store();
    app.server
        .post_as(&second_account, "entitlement/verify", body)
        .await
        .assert_success();

    assert!(app.server.is_premium(&second_account).await);
    assert!(!app.server.is_premium(&first_account).await);
}

#[tokio::test]
async fn finds_a_refund_in_the_daily_check() {
    let app = TestApp::start_with(&[RUN_JOBS_EVERY_SECOND]).await;
    let account = app.create_premium_account().await;

    app.stores
        .set_app_store_status(APP_STORE_REVOKED, &build_transaction(&[]));
    trigger_daily_check(&app).await;

    wait_until(async || !app.server.is_premium(&account).await).await;
}

#[tokio::test]
async fn finds_a_renewal_in_the_daily_check() {
    let app = TestApp::start_with(&[RUN_JOBS_EVERY_SECOND]).await;
    let account = app.create_premium_account().await;
    verify_on_app_store(&app, APP_STORE_EXPIRED, &[])
        .await
        .assert_success();
    assert!(!app.server.is_premium(&account).await);

    app.stores
        .set_app_store_status(APP_STORE_ACTIVE, &build_transaction(&[]));
    trigger_daily_check(&app).await;

    wait_until(async || app.server.is_premium(&account).await).await;
}

#[tokio::test]
async fn keeps_premium_through_a_store_outage() {
    let app = TestApp::start_with(&[RUN_JOBS_EVERY_SECOND]).await;
    let account = app.create_premium_account().await;
    app.database
        .execute("UPDATE subscriptions SET expires_at = now() - interval '29 days'");

    app.stores.set_response(TRANSACTION_ID, 500, json!({}));
    trigger_daily_check(&app).await;
    wait_until(async || app.server.read_log().contains("job failed")).await;

    assert!(app.server.is_premium(&account).await);
}

#[tokio::test]
async fn ends_premium_30_days_after_an_unconfirmed_expiry() {
    let app = TestApp::start().await;
    let account = app.create_premium_account().await;

    app.database
        .execute("UPDATE subscriptions SET expires_at = now() - interval '31 days'");

    assert!(!app.server.is_premium(&account).await);
}
