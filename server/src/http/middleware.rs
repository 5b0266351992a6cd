use std::time::Instant;

use actix_web::body::BoxBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::StatusCode;
use actix_web::http::header::{self, HeaderValue};
use actix_web::middleware::Next;
use actix_web::{Error, HttpResponse};

use crate::error::ApiError;

/// Successful requests to these paths are not logged: they are frequent, and their timing would
/// record when a user checks passwords.
const UNLOGGED_PATHS: [&str; 2] = ["/api/v1/breach/range", "/health"];

/// Gives every error the API's shape, forbids caching, and logs the request.
pub async fn finalize_response(
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> Result<ServiceResponse, Error> {
    let started_at = Instant::now();
    let mut response = next.call(request).await?;

    if response.status().as_u16() >= 400 && get_api_error(&response).is_none() {
        response = replace_framework_error(response);
    }
    let headers = response.headers_mut();
    headers.insert(header::CACHE_CONTROL, HeaderValue::from_static("no-store"));
    headers.insert(
        header::X_CONTENT_TYPE_OPTIONS,
        HeaderValue::from_static("nosniff"),
    );

    if !(response.status().is_success() && UNLOGGED_PATHS.contains(&response.request().path())) {
        log_response(&response, started_at);
    }
    Ok(response)
}

fn get_api_error(response: &ServiceResponse) -> Option<&ApiError> {
    response.response().error()?.as_error()
}

fn replace_framework_error(response: ServiceResponse) -> ServiceResponse {
    let status = response.status();
    let error = match status {
        StatusCode::NOT_FOUND => ApiError::NotFound,
        StatusCode::METHOD_NOT_ALLOWED => ApiError::MethodNotSupported,
        _ if status.is_client_error() => {
            ApiError::BadRequest(format!("request was rejected with {status}"))
        }
        _ => ApiError::internal(format!("framework responded with {status}")),
    };
    let mut replacement = HttpResponse::from_error(error);
    *replacement.status_mut() = status;
    for name in [header::ALLOW, header::CONTENT_RANGE] {
        if let Some(value) = response.headers().get(&name) {
            replacement.headers_mut().insert(name, value.clone());
        }
    }
    response.into_response(replacement)
}

/// Logs the route's pattern rather than the path, and nothing else that the client supplied.
fn log_response(response: &ServiceResponse, started_at: Instant) {
    let route = response.request().match_pattern();
    let status = response.status().as_u16();
    let duration_ms = started_at.elapsed().as_millis() as u64;
    match get_api_error(response).and_then(ApiError::get_cause) {
        Some(cause) => tracing::error!(route, status, duration_ms, cause, "request failed"),
        None => tracing::info!(route, status, duration_ms, "request"),
    }
}
