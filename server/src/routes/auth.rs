use actix_web::{HttpRequest, HttpResponse, web};
use chrono::TimeDelta;
use lettre::Address;
use rand::Rng;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::auth::email_address::parse_email_address;
use crate::auth::keys::AuthKeys;
use crate::db::accounts;
use crate::db::rate_limits::{self, RateLimit};
use crate::db::sign_in_codes::{self, HashedCode};
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::client_ip::enforce_ip_limit;
use crate::mail::templates::render_sign_in_email;
use crate::state::AppState;

const CODE_LENGTH: usize = 6;

#[derive(Deserialize, ToSchema)]
pub struct RequestCodeRequest {
    email: String,
    /// BCP 47 tag of the email's language. An unsupported one gives English.
    language: Option<String>,
}

#[derive(Deserialize, ToSchema)]
pub struct VerifyCodeRequest {
    email: String,
    /// Six digits.
    code: String,
}

#[derive(Serialize, ToSchema)]
pub struct VerifyCodeResponse {
    /// A JWT that is valid for 90 days.
    token: String,
}

/// Email a sign-in code.
///
/// The code is valid for 10 minutes and 5 attempts. The response does not depend on whether the
/// address has an account.
#[utoipa::path(
    post,
    path = "/api/v1/auth/request-code",
    operation_id = "auth.requestCode",
    tag = "auth",
    responses(
        (status = 204, description = "The mail server accepted the message"),
        (status = "default", description = "`INVALID_EMAIL`, `TOO_MANY_REQUESTS`", body = ErrorBody),
    )
)]
pub async fn request_code(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: web::Json<RequestCodeRequest>,
) -> ApiResult<HttpResponse> {
    let address = parse_email_address(&body.email)?;
    enforce_ip_limit(&state, &request, "auth.requestCode").await?;
    let limits = build_address_limits(&state.keys, &address);
    let counted_limits = limits.clone();
    state
        .database
        .run(move |connection| rate_limits::count_request(connection, &counted_limits))
        .await?;

    let code = generate_code();
    let hashed_code = hash_code(&state.keys, &address, &code);
    let email = render_sign_in_email(body.language.as_deref(), &code);
    if let Err(error) = state.mailer.send_email(address, email).await {
        state
            .database
            .run(move |connection| rate_limits::revert_request(connection, &limits))
            .await?;
        return Err(error);
    }
    // Stored after sending, so that a reverted request yields no additional attempts.
    state
        .database
        .run(move |connection| sign_in_codes::store_code(connection, &hashed_code))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Exchange a sign-in code for a JWT.
///
/// The first sign-in of an address creates its account.
#[utoipa::path(
    post,
    path = "/api/v1/auth/verify-code",
    operation_id = "auth.verifyCode",
    tag = "auth",
    responses(
        (status = 200, description = "Signed in", body = VerifyCodeResponse),
        (status = "default", description = "`INVALID_CODE`, `CODE_EXPIRED`, `TOO_MANY_REQUESTS`", body = ErrorBody),
    )
)]
pub async fn verify_code(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: web::Json<VerifyCodeRequest>,
) -> ApiResult<web::Json<VerifyCodeResponse>> {
    let address = parse_email_address(&body.email)?;
    let hashed_code = hash_code(&state.keys, &address, &parse_code(&body.code)?);
    enforce_ip_limit(&state, &request, "auth.verifyCode").await?;

    let account_id = state
        .database
        .run(move |connection| {
            sign_in_codes::redeem_code(connection, &hashed_code)?;
            accounts::find_or_create_account(connection, address.as_ref())
        })
        .await?;
    let token = state.keys.issue_jwt(account_id)?;
    Ok(web::Json(VerifyCodeResponse { token }))
}

fn generate_code() -> String {
    let mut random = rand::rng();
    (0..CODE_LENGTH)
        .map(|_| random.random_range('0'..='9'))
        .collect()
}

fn parse_code(input: &str) -> ApiResult<String> {
    let code: String = input.split_whitespace().collect();
    if code.len() != CODE_LENGTH || !code.bytes().all(|byte| byte.is_ascii_digit()) {
        return Err(ApiError::BadRequest(format!(
            "code must be {CODE_LENGTH} digits"
        )));
    }
    Ok(code)
}

fn hash_code(keys: &AuthKeys, address: &Address, code: &str) -> HashedCode {
    HashedCode {
        email_hmac: keys.compute_hmac(&["email", address.as_ref()]),
        code_hmac: keys.compute_hmac(&["code", address.as_ref(), code]),
    }
}

/// The daily limit is first, so that its longer delay is the one reported.
fn build_address_limits(keys: &AuthKeys, address: &Address) -> [RateLimit; 2] {
    [
        RateLimit {
            key_hmac: keys.compute_hmac(&["codes-per-day", address.as_ref()]),
            max_request_count: 10,
            window: TimeDelta::days(1),
        },
        RateLimit {
            key_hmac: keys.compute_hmac(&["codes-per-minute", address.as_ref()]),
            max_request_count: 1,
            window: TimeDelta::minutes(1),
        },
    ]
}
