//! Clients of the App Store Server API and the Google Play Developer API.

mod app_store;
mod google_play;

use std::str::FromStr;
use std::time::Duration;

use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::ToSchema;

use self::app_store::AppStore;
use self::google_play::GooglePlay;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};

/// The iOS bundle id and the Android package name.
const APPLICATION_ID: &str = "app.sixfold.vault";
const PRODUCT_IDS: [&str; 2] = [
    "app.sixfold.vault.premium.monthly",
    "app.sixfold.vault.premium.yearly",
];
/// Below the app's 10 s timeout, so that the app receives the 503.
const FETCH_TIMEOUT: Duration = Duration::from_secs(7);

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum StoreName {
    AppStore,
    GooglePlay,
}

/// A namespace of transaction ids. App Review purchases in the sandbox, even in a release build.
#[derive(Clone, Copy)]
pub enum StoreKind {
    AppStore,
    AppStoreSandbox,
    GooglePlay,
}

pub struct SubscriptionId {
    pub store: StoreKind,
    /// The App Store's original transaction id, or the Google Play purchase token.
    pub transaction_id: String,
}

/// A store's definite answer. Anything less is an `ApiError`.
pub struct Subscription {
    pub id: SubscriptionId,
    pub is_active: bool,
    pub expires_at: Option<DateTime<Utc>>,
    /// The purchase that this one supersedes after a change of plan.
    pub replaced_transaction_id: Option<String>,
}

pub struct Stores {
    app_store: AppStore,
    app_store_sandbox: AppStore,
    google_play: GooglePlay,
}

impl Stores {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let http_client = reqwest::Client::builder().build()?;
        Ok(Self {
            app_store: AppStore::for_production(config, http_client.clone())?,
            app_store_sandbox: AppStore::for_sandbox(config, http_client.clone())?,
            google_play: GooglePlay::new(config, http_client)?,
        })
    }

    /// Performs the checks that need no network. A receipt does not show a later refund or
    /// renewal, so only `fetch_subscription` tells whether it grants premium.
    pub fn parse_receipt(&self, store_name: StoreName, receipt: &str) -> ApiResult<SubscriptionId> {
        let (store, transaction_id) = match store_name {
            StoreName::AppStore => match self.app_store.verify_transaction(receipt) {
                Ok(transaction_id) => (StoreKind::AppStore, transaction_id),
                Err(_) => (
                    StoreKind::AppStoreSandbox,
                    self.app_store_sandbox.verify_transaction(receipt)?,
                ),
            },
            StoreName::GooglePlay => (
                StoreKind::GooglePlay,
                google_play::parse_purchase_token(receipt)?,
            ),
        };
        Ok(SubscriptionId {
            store,
            transaction_id,
        })
    }

    pub async fn fetch_subscription(&self, id: SubscriptionId) -> ApiResult<Subscription> {
        let request = async {
            match id.store {
                StoreKind::AppStore => self.app_store.fetch_subscription(id).await,
                StoreKind::AppStoreSandbox => self.app_store_sandbox.fetch_subscription(id).await,
                StoreKind::GooglePlay => self.google_play.fetch_subscription(id).await,
            }
        };
        tokio::time::timeout(FETCH_TIMEOUT, request)
            .await
            .map_err(|elapsed| ApiError::unavailable("store", elapsed))?
    }
}

impl StoreKind {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::AppStore => "app_store",
            Self::AppStoreSandbox => "app_store_sandbox",
            Self::GooglePlay => "google_play",
        }
    }
}

impl FromStr for StoreKind {
    type Err = ApiError;

    fn from_str(name: &str) -> ApiResult<Self> {
        [Self::AppStore, Self::AppStoreSandbox, Self::GooglePlay]
            .into_iter()
            .find(|store| store.as_str() == name)
            .ok_or_else(|| {
                ApiError::internal(format!(
                    "subscriptions.store has the unknown value `{name}`"
                ))
            })
    }
}

fn is_premium_product(product_id: Option<&str>) -> bool {
    product_id.is_some_and(|product_id| PRODUCT_IDS.contains(&product_id))
}

fn is_in_future(time: Option<DateTime<Utc>>) -> bool {
    time.is_some_and(|time| time > Utc::now())
}

/// Omits the URL, which contains the transaction id.
fn describe_http_error(error: reqwest::Error) -> String {
    format!("{:#}", anyhow::Error::new(error.without_url()))
}
