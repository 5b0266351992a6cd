use std::ops::RangeInclusive;

use actix_web::HttpRequest;
use aws_lc_rs::{constant_time, digest};

use crate::error::{ApiError, ApiResult};

pub const SYNC_TOKEN_HEADER: &str = "X-Sync-Token";
pub const SYNC_TOKEN_LENGTHS: RangeInclusive<usize> = 16..=256;

/// The SHA-256 of a sync token. The token itself is never retained.
#[derive(Clone, Copy)]
pub struct SyncTokenHash(digest::Digest);

impl SyncTokenHash {
    /// Returns `None` for a token that could not be sent back in a header.
    pub fn from_token(token: &[u8]) -> Option<Self> {
        let is_valid =
            SYNC_TOKEN_LENGTHS.contains(&token.len()) && token.iter().all(u8::is_ascii_graphic);
        is_valid.then(|| Self(digest::digest(&digest::SHA256, token)))
    }

    pub fn from_header(request: &HttpRequest) -> ApiResult<Self> {
        let header = request.headers().get(SYNC_TOKEN_HEADER);
        header
            .and_then(|token| Self::from_token(token.as_bytes()))
            .ok_or(ApiError::Forbidden)
    }

    pub fn as_bytes(&self) -> &[u8] {
        self.0.as_ref()
    }

    pub fn verify_against(&self, stored_hash: &[u8]) -> ApiResult<()> {
        constant_time::verify_slices_are_equal(self.as_bytes(), stored_hash)
            .map_err(|_| ApiError::Forbidden)
    }
}
