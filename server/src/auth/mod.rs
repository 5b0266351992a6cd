pub mod email_address;
pub mod keys;
pub mod sync_token;

use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::http::header;
use actix_web::{FromRequest, HttpRequest, web};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The subject of the request's verified JWT. The account may have been deleted since, which each
/// handler detects in the query that it runs anyway.
#[derive(Clone, Copy)]
pub struct AccountId(pub Uuid);

impl FromRequest for AccountId {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(read_account_id(request).and_then(|id| id.map(Self).ok_or(ApiError::Unauthorized)))
    }
}

/// Returns `None` without an `Authorization` header, and `Unauthorized` for an invalid one.
pub fn read_account_id(request: &HttpRequest) -> ApiResult<Option<Uuid>> {
    let Some(header) = request.headers().get(header::AUTHORIZATION) else {
        return Ok(None);
    };
    let state = request
        .app_data::<web::Data<AppState>>()
        .expect("AppState is registered on the App");
    match header.to_str().ok().and_then(|value| value.split_once(' ')) {
        Some((scheme, token)) if scheme.eq_ignore_ascii_case("Bearer") => {
            state.keys.verify_jwt(token).map(Some)
        }
        _ => Err(ApiError::Unauthorized),
    }
}
