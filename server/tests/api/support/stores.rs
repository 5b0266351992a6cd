use std::collections::HashMap;
use std::net::TcpListener;
use std::sync::{LazyLock, Mutex};

use actix_web::http::StatusCode;
use actix_web::{App, HttpResponse, HttpServer, web};
use chrono::{TimeDelta, Utc};
use rcgen::{KeyPair, PKCS_ECDSA_P256_SHA256, PKCS_RSA_SHA256};
use serde_json::{Value, json};
use tempfile::TempDir;

use super::signing::TransactionSigner;

pub const TRANSACTION_ID: &str = "2000000123456789";
pub const PRODUCT_ID: &str = "app.sixfold.vault.premium.yearly";
pub const APP_STORE_ACTIVE: u8 = 1;
pub const APP_STORE_EXPIRED: u8 = 2;
pub const APP_STORE_GRACE_PERIOD: u8 = 4;
pub const APP_STORE_REVOKED: u8 = 5;

const APP_STORE_PATH: &str = "/inApps/v1/subscriptions/{id}";
const GOOGLE_PLAY_PATH: &str =
    "/androidpublisher/v3/applications/app.sixfold.vault/purchases/subscriptionsv2/tokens/{id}";

static RSA_PRIVATE_KEY: LazyLock<String> = LazyLock::new(|| {
    KeyPair::generate_for(&PKCS_RSA_SHA256)
        .unwrap()
        .serialize_pem()
});

/// Keyed by transaction id or purchase token.
type Responses = web::Data<Mutex<HashMap<String, (u16, Value)>>>;

/// Serves both stores' subscription endpoints with the responses that a test sets.
pub struct StoreMock {
    pub signer: TransactionSigner,
    url: String,
    responses: Responses,
    key_directory: TempDir,
}

impl StoreMock {
    pub fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let url = format!("http://{}", listener.local_addr().unwrap());
        let responses = Responses::default();
        let server_responses = responses.clone();
        let server = HttpServer::new(move || {
            App::new()
                .app_data(server_responses.clone())
                .route("/token", web::post().to(issue_access_token))
                .service(web::resource([APP_STORE_PATH, GOOGLE_PLAY_PATH]).get(send_response))
        });
        tokio::spawn(
            server
                .workers(1)
                .disable_signals()
                .listen(listener)
                .unwrap()
                .run(),
        );
        Self {
            signer: TransactionSigner::generate(),
            url,
            responses,
            key_directory: TempDir::new().unwrap(),
        }
    }

    pub fn build_environment(&self) -> HashMap<String, String> {
        let write_file = |name: &str, content: &[u8]| {
            let path = self.key_directory.path().join(name);
            std::fs::write(&path, content).unwrap();
            path.display().to_string()
        };
        let api_key = KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256)
            .unwrap()
            .serialize_pem();
        let service_account = json!({
            "client_email": "server@sixfold.example",
            "private_key": *RSA_PRIVATE_KEY,
            "token_uri": format!("{}/token", self.url),
        });
        [
            ("APP_STORE_API_URL", self.url.clone()),
            ("APP_STORE_APP_ID", "1".to_owned()),
            ("APP_STORE_ISSUER_ID", "issuer".to_owned()),
            ("APP_STORE_KEY_ID", "key".to_owned()),
            (
                "APP_STORE_PRIVATE_KEY_PATH",
                write_file("key.p8", api_key.as_bytes()),
            ),
            (
                "APP_STORE_ROOT_CERTIFICATE_PATH",
                write_file("root.cer", &self.signer.root_certificate),
            ),
            ("GOOGLE_PLAY_API_URL", self.url.clone()),
            (
                "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH",
                write_file("account.json", service_account.to_string().as_bytes()),
            ),
        ]
        .map(|(name, value)| (name.to_owned(), value))
        .into()
    }

    pub fn set_response(&self, id: &str, status: u16, body: Value) {
        self.responses
            .lock()
            .unwrap()
            .insert(id.to_owned(), (status, body));
    }

    pub fn set_app_store_status(&self, status: u8, transaction: &Value) {
        let renewal = json!({
            "environment": transaction["environment"],
            "gracePeriodExpiresDate": get_timestamp_in_days(16),
        });
        let item = json!({
            "originalTransactionId": TRANSACTION_ID,
            "status": status,
            "signedTransactionInfo": self.signer.sign_payload(transaction),
            "signedRenewalInfo": self.signer.sign_payload(&renewal),
        });
        self.set_response(
            TRANSACTION_ID,
            200,
            json!({ "data": [{ "lastTransactions": [item] }] }),
        );
    }

    /// Returns the body of `entitlement.verify` for `transaction`.
    pub fn build_app_store_request(&self, transaction: &Value) -> Value {
        json!({ "store": "appStore", "receipt": self.signer.sign_payload(transaction) })
    }

    /// Registers an active subscription, and returns the body of `entitlement.verify` for it.
    pub fn purchase_on_app_store(&self) -> Value {
        let transaction = build_transaction(&[]);
        self.set_app_store_status(APP_STORE_ACTIVE, &transaction);
        self.build_app_store_request(&transaction)
    }
}

/// Returns an App Store transaction that expires in 30 days, with `overrides` applied.
pub fn build_transaction(overrides: &[(&str, Value)]) -> Value {
    let mut transaction = json!({
        "bundleId": "app.sixfold.vault",
        "environment": "Production",
        "productId": PRODUCT_ID,
        "originalTransactionId": TRANSACTION_ID,
        "expiresDate": get_timestamp_in_days(30),
        "signedDate": get_timestamp_in_days(0),
    });
    for (field, value) in overrides {
        transaction[field] = value.clone();
    }
    transaction
}

pub fn build_google_purchase(state: &str, remaining_day_count: i64) -> Value {
    json!({
        "subscriptionState": format!("SUBSCRIPTION_STATE_{state}"),
        "lineItems": [{ "productId": PRODUCT_ID, "expiryTime": Utc::now() + TimeDelta::days(remaining_day_count) }],
    })
}

pub fn get_timestamp_in_days(day_count: i64) -> Value {
    (Utc::now() + TimeDelta::days(day_count))
        .timestamp_millis()
        .into()
}

async fn issue_access_token() -> HttpResponse {
    HttpResponse::Ok().json(json!({ "access_token": "access-token", "expires_in": 3600 }))
}

async fn send_response(responses: Responses, id: web::Path<String>) -> HttpResponse {
    let (status, body) = responses
        .lock()
        .unwrap()
        .get(id.as_str())
        .cloned()
        .unwrap_or((404, json!({})));
    HttpResponse::build(StatusCode::from_u16(status).unwrap()).json(body)
}
