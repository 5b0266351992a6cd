use std::time::Duration;

use actix_web::error::JsonPayloadError;
use actix_web::http::header::{ContentLength, Header};
use actix_web::{HttpMessage, HttpRequest, web};
use futures_util::StreamExt;

use crate::error::{ApiError, ApiResult};

pub const MAX_BODY_BYTE_COUNT: usize = 64 * 1024;
const MAX_PARSE_MESSAGE_LENGTH: usize = 200;
/// Exceeds the app's own timeout for the largest blob.
const BODY_TIMEOUT: Duration = Duration::from_secs(100);

pub fn build_json_config() -> web::JsonConfig {
    web::JsonConfig::default()
        .limit(MAX_BODY_BYTE_COUNT)
        .error_handler(|error, _| {
            let api_error = match error {
                JsonPayloadError::Overflow { limit }
                | JsonPayloadError::OverflowKnownLength { limit, .. } => {
                    build_overflow_error(limit)
                }
                JsonPayloadError::ContentType => ApiError::UnsupportedMediaType,
                JsonPayloadError::Deserialize(error) => build_parse_error(error),
                _ => build_incomplete_body_error(),
            };
            api_error.into()
        })
}

pub fn build_parse_error(error: serde_json::Error) -> ApiError {
    // serde quotes the rejected value, which can be as long as the body.
    let reason: String = error
        .to_string()
        .chars()
        .take(MAX_PARSE_MESSAGE_LENGTH)
        .collect();
    ApiError::BadRequest(format!("request body is invalid: {reason}"))
}

/// Checks the headers of a JSON request, and returns the most bytes that its body can have.
pub fn get_body_size_bound(request: &HttpRequest, max_byte_count: usize) -> ApiResult<usize> {
    if !request
        .content_type()
        .eq_ignore_ascii_case("application/json")
    {
        return Err(ApiError::UnsupportedMediaType);
    }
    let byte_count = ContentLength::parse(request).map_or(max_byte_count, usize::from);
    if byte_count > max_byte_count {
        return Err(build_overflow_error(max_byte_count));
    }
    Ok(byte_count)
}

/// Reads the body into one allocation. Unlike `web::Json`, the handler decides when.
pub async fn read_body(mut payload: web::Payload, max_byte_count: usize) -> ApiResult<Vec<u8>> {
    let reading = async {
        let mut body = Vec::with_capacity(max_byte_count);
        while let Some(chunk) = payload.next().await {
            let chunk = chunk.map_err(|_| build_incomplete_body_error())?;
            if body.len() + chunk.len() > max_byte_count {
                return Err(build_overflow_error(max_byte_count));
            }
            body.extend_from_slice(&chunk);
        }
        Ok(body)
    };
    tokio::time::timeout(BODY_TIMEOUT, reading)
        .await
        .map_err(|_| ApiError::Timeout)?
}

fn build_overflow_error(max_byte_count: usize) -> ApiError {
    ApiError::PayloadTooLarge {
        field: "request body",
        max_byte_count,
    }
}

fn build_incomplete_body_error() -> ApiError {
    ApiError::BadRequest("request body is incomplete".to_owned())
}
