use std::time::{Duration, Instant};

use anyhow::{Context, anyhow, ensure};
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use reqwest::StatusCode;
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use serde_json::json;
use tokio::sync::Mutex;
use url::Url;

use super::{
    APPLICATION_ID, Subscription, SubscriptionId, describe_http_error, is_in_future,
    is_premium_product,
};
use crate::config::{Config, read_configured_file};
use crate::error::{ApiError, ApiResult};

const DEPENDENCY_NAME: &str = "Google Play";
const DEFAULT_API_URL: &str = "https://androidpublisher.googleapis.com";
const OAUTH_SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
const OAUTH_GRANT_TYPE: &str = "urn:ietf:params:oauth:grant-type:jwt-bearer";
const ASSERTION_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const ACCESS_TOKEN_EXPIRY_MARGIN: Duration = Duration::from_secs(60);
const MAX_PURCHASE_TOKEN_LENGTH: usize = 2048;

/// The JSON key file that Google Cloud issues.
#[derive(Deserialize)]
struct ServiceAccount {
    client_email: String,
    private_key: SecretString,
    token_uri: Url,
}

#[derive(Deserialize)]
struct TokenResponse {
    access_token: SecretString,
    expires_in: u32,
}

struct AccessToken {
    value: SecretString,
    refresh_at: Instant,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SubscriptionPurchase {
    subscription_state: String,
    line_items: Vec<LineItem>,
    linked_purchase_token: Option<String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LineItem {
    product_id: String,
    expiry_time: Option<DateTime<Utc>>,
}

pub struct GooglePlay {
    http_client: reqwest::Client,
    api_url: Url,
    service_account: ServiceAccount,
    signing_key: EncodingKey,
    access_token: Mutex<Option<AccessToken>>,
}

pub fn parse_purchase_token(receipt: &str) -> ApiResult<String> {
    // A path segment of dots only would be resolved rather than percent-encoded.
    let is_valid = receipt.len() <= MAX_PURCHASE_TOKEN_LENGTH
        && receipt.bytes().all(|byte| byte.is_ascii_graphic())
        && receipt.bytes().any(|byte| byte != b'.');
    is_valid
        .then(|| receipt.to_owned())
        .ok_or(ApiError::InvalidReceipt)
}

impl GooglePlay {
    pub fn new(config: &Config, http_client: reqwest::Client) -> anyhow::Result<Self> {
        const VARIABLE_NAME: &str = "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH";
        let key_file =
            read_configured_file(VARIABLE_NAME, &config.google_play_service_account_path)?;
        let service_account: ServiceAccount = serde_json::from_slice(&key_file).map_err(|_| {
            anyhow!("{VARIABLE_NAME} must be JSON with client_email, private_key and token_uri")
        })?;
        let signing_key =
            EncodingKey::from_rsa_pem(service_account.private_key.expose_secret().as_bytes())
                .with_context(|| {
                    format!("private_key in {VARIABLE_NAME} must be an RSA PEM key")
                })?;
        let api_url = config
            .google_play_api_url
            .clone()
            .unwrap_or(DEFAULT_API_URL.parse()?);
        ensure!(
            api_url.has_host(),
            "GOOGLE_PLAY_API_URL must have a host, received {api_url}"
        );
        Ok(Self {
            http_client,
            api_url,
            service_account,
            signing_key,
            access_token: Mutex::default(),
        })
    }

    pub async fn fetch_subscription(&self, id: SubscriptionId) -> ApiResult<Subscription> {
        let response = self
            .http_client
            .get(self.build_purchase_url(&id.transaction_id))
            .bearer_auth(self.get_access_token().await?.expose_secret())
            .send()
            .await
            .map_err(convert_http_error)?;

        match response.status() {
            StatusCode::OK => {
                convert_purchase(id, response.json().await.map_err(convert_http_error)?)
            }
            StatusCode::GONE => Ok(Subscription {
                id,
                is_active: false,
                expires_at: None,
                replaced_transaction_id: None,
            }),
            StatusCode::BAD_REQUEST | StatusCode::NOT_FOUND => Err(ApiError::InvalidReceipt),
            status => {
                if status == StatusCode::UNAUTHORIZED {
                    *self.access_token.lock().await = None;
                }
                Err(ApiError::unavailable(DEPENDENCY_NAME, status))
            }
        }
    }

    fn build_purchase_url(&self, purchase_token: &str) -> Url {
        let mut url = self.api_url.clone();
        url.set_path(&format!(
            "/androidpublisher/v3/applications/{APPLICATION_ID}/purchases/subscriptionsv2/tokens"
        ));
        url.path_segments_mut()
            .expect("api_url has a host")
            .push(purchase_token);
        url
    }

    async fn get_access_token(&self) -> ApiResult<SecretString> {
        let mut cached = self.access_token.lock().await;
        if let Some(token) = cached
            .as_ref()
            .filter(|token| token.refresh_at > Instant::now())
        {
            return Ok(token.value.clone());
        }
        Ok(cached
            .insert(self.fetch_access_token().await?)
            .value
            .clone())
    }

    async fn fetch_access_token(&self) -> ApiResult<AccessToken> {
        let now = Utc::now();
        let claims = json!({
            "iss": self.service_account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": self.service_account.token_uri,
            "iat": now.timestamp(),
            "exp": (now + ASSERTION_LIFETIME).timestamp(),
        });
        let assertion =
            jsonwebtoken::encode(&Header::new(Algorithm::RS256), &claims, &self.signing_key)
                .map_err(ApiError::internal)?;

        let response = self
            .http_client
            .post(self.service_account.token_uri.clone())
            .form(&[("grant_type", OAUTH_GRANT_TYPE), ("assertion", &assertion)])
            .send()
            .await
            .and_then(reqwest::Response::error_for_status)
            .map_err(convert_http_error)?;
        let token: TokenResponse = response.json().await.map_err(convert_http_error)?;
        let lifetime =
            Duration::from_secs(token.expires_in.into()).saturating_sub(ACCESS_TOKEN_EXPIRY_MARGIN);
        Ok(AccessToken {
            value: token.access_token,
            refresh_at: Instant::now() + lifetime,
        })
    }
}

fn convert_purchase(id: SubscriptionId, purchase: SubscriptionPurchase) -> ApiResult<Subscription> {
    let expires_at = purchase
        .line_items
        .iter()
        .filter(|item| is_premium_product(Some(&item.product_id)))
        .map(|item| item.expiry_time)
        .max()
        .ok_or(ApiError::InvalidReceipt)?;
    let is_entitled = match purchase
        .subscription_state
        .trim_start_matches("SUBSCRIPTION_STATE_")
    {
        // A cancelled subscription runs until the end of its paid period.
        "ACTIVE" | "IN_GRACE_PERIOD" | "CANCELED" => true,
        "PENDING" | "PAUSED" | "ON_HOLD" | "EXPIRED" | "PENDING_PURCHASE_CANCELED" => false,
        other => {
            return Err(ApiError::unavailable(
                DEPENDENCY_NAME,
                format!("unknown subscriptionState {other}"),
            ));
        }
    };
    let is_active = is_entitled && is_in_future(expires_at);
    // A pending change of plan has not yet replaced the earlier purchase.
    let replaced_transaction_id = purchase.linked_purchase_token.filter(|_| is_active);
    Ok(Subscription {
        id,
        is_active,
        expires_at,
        replaced_transaction_id,
    })
}

fn convert_http_error(error: reqwest::Error) -> ApiError {
    ApiError::unavailable(DEPENDENCY_NAME, describe_http_error(error))
}
