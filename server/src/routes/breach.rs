use actix_web::http::header::ContentType;
use actix_web::{HttpResponse, web};
use rand::RngCore;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::breach_dataset::{HASH_LENGTH, PREFIX_LENGTH, Prefix};
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::state::AppState;

const LINE_COUNT_MULTIPLE: usize = 100;
const SUFFIX_LENGTH: usize = HASH_LENGTH - PREFIX_LENGTH;
const PADDING_LINE_END: &[u8] = b":0\n";

#[derive(Deserialize, ToSchema)]
pub struct GetRangeRequest {
    /// The first 5 hexadecimal digits of a password's SHA-1.
    prefix: String,
}

/// List the breached password hashes with a prefix.
///
/// Random lines with a count of 0 pad the response to a multiple of 100 lines, so that its size
/// does not reveal the prefix. Send no credentials.
#[utoipa::path(
    post,
    path = "/api/v1/breach/range",
    operation_id = "breach.range",
    tag = "breach",
    responses(
        (status = 200, description = "Upper-case `SUFFIX:COUNT` lines, each ending in a line feed", body = String),
        (status = "default", description = "`BAD_REQUEST`", body = ErrorBody),
    )
)]
pub async fn get_range(
    state: web::Data<AppState>,
    body: web::Json<GetRangeRequest>,
) -> ApiResult<HttpResponse> {
    let prefix = parse_prefix(&body.prefix)?;
    // The error's text can contain a file offset, which would identify the prefix in the log.
    let mut range = state
        .breach_dataset
        .read_range(&prefix)
        .map_err(|error| ApiError::unavailable("breach dataset", error.kind()))?;
    append_padding(&mut range);
    Ok(HttpResponse::Ok()
        .content_type(ContentType::plaintext())
        .body(range))
}

fn parse_prefix(input: &str) -> ApiResult<Prefix> {
    Prefix::try_from(input.as_bytes())
        .ok()
        .filter(|prefix| prefix.iter().all(u8::is_ascii_hexdigit))
        .map(|prefix| prefix.map(|digit| digit.to_ascii_uppercase()))
        .ok_or_else(|| {
            ApiError::BadRequest(format!("prefix must be {PREFIX_LENGTH} hexadecimal digits"))
        })
}

fn append_padding(range: &mut Vec<u8>) {
    let line_count = memchr::memchr_iter(b'\n', range).count();
    let padding_line_count = line_count.max(1).next_multiple_of(LINE_COUNT_MULTIPLE) - line_count;
    let line_length = SUFFIX_LENGTH + PADDING_LINE_END.len();

    let padding_start = range.len();
    range.resize(padding_start + padding_line_count * line_length, 0);
    let padding = &mut range[padding_start..];
    rand::rng().fill_bytes(padding);
    for byte in padding.iter_mut() {
        *byte = encode_hex_digit(*byte % 16);
    }
    for line in padding.chunks_exact_mut(line_length) {
        line[SUFFIX_LENGTH..].copy_from_slice(PADDING_LINE_END);
    }
}

fn encode_hex_digit(value: u8) -> u8 {
    if value < 10 {
        b'0' + value
    } else {
        b'A' + value - 10
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn pads_to_the_next_multiple_of_100_lines() {
        for (line_count, expected_line_count) in [(0, 100), (1, 100), (100, 100), (101, 200)] {
            let mut range = b"SUFFIX:1\n".repeat(line_count);
            append_padding(&mut range);
            assert_eq!(
                String::from_utf8(range).unwrap().lines().count(),
                expected_line_count
            );
        }
    }
}
