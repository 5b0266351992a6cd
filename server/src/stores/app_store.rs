use anyhow::{Context, anyhow, ensure};
use app_store_server_library::api_client::transport::{Transport, TransportError};
use app_store_server_library::app_store_server_api_client::AppStoreServerApiClient;
use app_store_server_library::models::app_store_environment::Environment;
use app_store_server_library::models::last_transactions_item::LastTransactionsItem;
use app_store_server_library::models::status::Status;
use app_store_server_library::signed_data_verifier::SignedDataVerifier;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use url::Url;

use super::{
    APPLICATION_ID, Subscription, SubscriptionId, describe_http_error, is_in_future,
    is_premium_product,
};
use crate::config::{Config, read_configured_file};
use crate::error::{ApiError, ApiResult};

const DER_SEQUENCE_TAG: u8 = 0x30;

/// One App Store environment. `Xcode` and `LocalTesting` skip signature checks, so they have no
/// constructor.
pub struct AppStore {
    verifier: SignedDataVerifier,
    client: AppStoreServerApiClient<HttpTransport>,
}

impl AppStore {
    pub fn for_production(config: &Config, http_client: reqwest::Client) -> anyhow::Result<Self> {
        Self::new(config, http_client, Environment::Production)
    }

    pub fn for_sandbox(config: &Config, http_client: reqwest::Client) -> anyhow::Result<Self> {
        Self::new(config, http_client, Environment::Sandbox)
    }

    fn new(
        config: &Config,
        http_client: reqwest::Client,
        environment: Environment,
    ) -> anyhow::Result<Self> {
        let root_certificate = read_configured_file(
            "APP_STORE_ROOT_CERTIFICATE_PATH",
            &config.app_store_root_certificate_path,
        )?;
        ensure!(
            root_certificate.first() == Some(&DER_SEQUENCE_TAG),
            "APP_STORE_ROOT_CERTIFICATE_PATH must be a DER certificate"
        );
        let private_key = read_configured_file(
            "APP_STORE_PRIVATE_KEY_PATH",
            &config.app_store_private_key_path,
        )?;
        // The client would not parse the key until its first request.
        EncodingKey::from_ec_pem(&private_key)
            .and_then(|key| jsonwebtoken::encode(&Header::new(Algorithm::ES256), &(), &key))
            .context("APP_STORE_PRIVATE_KEY_PATH must be a P-256 key in PKCS #8 PEM")?;

        let verifier = SignedDataVerifier::new(
            vec![root_certificate],
            environment.clone(),
            APPLICATION_ID.to_owned(),
            Some(config.app_store_app_id),
            false,
        )?;
        let client = AppStoreServerApiClient::new(
            private_key,
            &config.app_store_key_id,
            &config.app_store_issuer_id,
            APPLICATION_ID,
            environment,
            HttpTransport {
                http_client,
                origin: config.app_store_api_url.clone(),
            },
        )
        .map_err(|error| anyhow!("cannot create the App Store client: {error}"))?;
        Ok(Self { verifier, client })
    }

    /// Checks the signature, certificate chain, bundle id, environment and product, and returns the
    /// original transaction id.
    pub fn verify_transaction(&self, signed_transaction: &str) -> ApiResult<String> {
        self.verifier
            .verify_and_decode_signed_transaction(signed_transaction)
            .ok()
            .filter(|transaction| is_premium_product(transaction.product_id.as_deref()))
            .and_then(|transaction| transaction.original_transaction_id)
            .ok_or(ApiError::InvalidReceipt)
    }

    /// The store signed this transaction, so even a 404 is treated as an outage.
    pub async fn fetch_subscription(&self, id: SubscriptionId) -> ApiResult<Subscription> {
        let response = self
            .client
            .get_all_subscription_statuses(&id.transaction_id, None)
            .await
            .map_err(build_outage_error)?;
        let item = response
            .data
            .into_iter()
            .flatten()
            .flat_map(|group| group.last_transactions.unwrap_or_default())
            .find(|item| item.original_transaction_id.as_ref() == Some(&id.transaction_id))
            .ok_or_else(|| build_outage_error("response omits the subscription"))?;
        self.convert_status(id, item)
    }

    fn convert_status(
        &self,
        id: SubscriptionId,
        item: LastTransactionsItem,
    ) -> ApiResult<Subscription> {
        let transaction = self
            .verifier
            .verify_and_decode_signed_transaction(&item.signed_transaction_info.unwrap_or_default())
            .map_err(|_| build_outage_error("signedTransactionInfo does not verify"))?;
        let (is_entitled, expires_at) = match item.status {
            Some(Status::Active) => (true, transaction.expires_date),
            Some(Status::BillingGracePeriod) => {
                let renewal = self
                    .verifier
                    .verify_and_decode_renewal_info(&item.signed_renewal_info.unwrap_or_default())
                    .map_err(|_| build_outage_error("signedRenewalInfo does not verify"))?;
                (true, renewal.grace_period_expires_date)
            }
            Some(Status::Expired | Status::BillingRetry | Status::Revoked) => {
                (false, transaction.expires_date)
            }
            other => return Err(build_outage_error(format!("unknown status {other:?}"))),
        };
        let is_active = is_entitled
            && is_in_future(expires_at)
            && transaction.revocation_date.is_none()
            && is_premium_product(transaction.product_id.as_deref());
        Ok(Subscription {
            id,
            is_active,
            expires_at,
            replaced_transaction_id: None,
        })
    }
}

fn build_outage_error(cause: impl ToString) -> ApiError {
    ApiError::unavailable("App Store", cause)
}

/// The library's own transport has fixed origins, and quotes the URL in its errors.
struct HttpTransport {
    http_client: reqwest::Client,
    origin: Option<Url>,
}

impl Transport for HttpTransport {
    async fn send(
        &self,
        request: http::Request<Vec<u8>>,
    ) -> Result<http::Response<Vec<u8>>, TransportError> {
        let convert_error = |error| TransportError::NetworkError(describe_http_error(error));
        let mut request = reqwest::Request::try_from(request).map_err(convert_error)?;
        if let Some(origin) = &self.origin {
            let mut url = origin.clone();
            url.set_path(request.url().path());
            url.set_query(request.url().query());
            *request.url_mut() = url;
        }

        let response = self
            .http_client
            .execute(request)
            .await
            .map_err(convert_error)?;
        let status = response.status();
        let mut result =
            http::Response::new(response.bytes().await.map_err(convert_error)?.to_vec());
        *result.status_mut() = status;
        Ok(result)
    }
}
