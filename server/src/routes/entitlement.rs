use actix_web::{HttpRequest, web};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::auth::{AccountId, read_account_id};
use crate::db::{accounts, subscriptions};
use crate::error::{ApiResult, ErrorBody};
use crate::http::client_ip::enforce_ip_limit;
use crate::state::AppState;
use crate::stores::StoreName;

#[derive(Deserialize, ToSchema)]
pub struct VerifyReceiptRequest {
    store: StoreName,
    /// The App Store's signed transaction (JWS), or the Google Play purchase token.
    receipt: String,
}

#[derive(Deserialize, ToSchema)]
pub struct GetEntitlementRequest {}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Entitlement {
    is_premium: bool,
    /// The end of the paid period; null without premium. It can be up to 30 days in the past while
    /// the store has confirmed neither a renewal nor the expiry.
    #[schema(required = true)]
    expires_at: Option<DateTime<Utc>>,
}

impl Entitlement {
    fn from_premium_expiry(expires_at: Option<DateTime<Utc>>) -> Self {
        Self {
            is_premium: expires_at.is_some(),
            expires_at,
        }
    }
}

/// Verify a purchase with its store.
///
/// With a JWT, this also binds the purchase to that account, and removes it from any other. A
/// store outage is `SERVICE_UNAVAILABLE`, never `isPremium: false`.
#[utoipa::path(
    post,
    path = "/api/v1/entitlement/verify",
    operation_id = "entitlement.verify",
    tag = "entitlement",
    security((), ("jwt" = [])),
    responses(
        (status = 200, description = "The current state of this purchase", body = Entitlement),
        (status = "default", description = "`INVALID_RECEIPT`, `UNAUTHORIZED`, `TOO_MANY_REQUESTS`", body = ErrorBody),
    )
)]
pub async fn verify_receipt(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: web::Json<VerifyReceiptRequest>,
) -> ApiResult<web::Json<Entitlement>> {
    let account_id = read_account_id(&request)?;
    enforce_ip_limit(&state, &request, "entitlement.verify").await?;

    let subscription_id = state.stores.parse_receipt(body.store, &body.receipt)?;
    let subscription = state.stores.fetch_subscription(subscription_id).await?;
    let premium_expiry = subscription.expires_at.filter(|_| subscription.is_active);

    state
        .database
        .run(move |connection| match account_id {
            Some(account_id) => {
                subscriptions::bind_subscription(connection, &subscription, account_id)
            }
            None => subscriptions::update_subscription(connection, &subscription),
        })
        .await?;
    Ok(web::Json(Entitlement::from_premium_expiry(premium_expiry)))
}

/// Get the account's entitlement.
#[utoipa::path(
    post,
    path = "/api/v1/entitlement/get",
    operation_id = "entitlement.get",
    tag = "entitlement",
    security(("jwt" = [])),
    responses(
        (status = 200, description = "The state of the account's purchases", body = Entitlement),
        (status = "default", description = "`UNAUTHORIZED`", body = ErrorBody),
    )
)]
pub async fn get_entitlement(
    state: web::Data<AppState>,
    AccountId(account_id): AccountId,
    _body: web::Json<GetEntitlementRequest>,
) -> ApiResult<web::Json<Entitlement>> {
    let premium_expiry = state
        .database
        .run(move |connection| {
            accounts::ensure_account_exists(connection, account_id)?;
            subscriptions::find_premium_expiry(connection, account_id)
        })
        .await?;
    Ok(web::Json(Entitlement::from_premium_expiry(premium_expiry)))
}
