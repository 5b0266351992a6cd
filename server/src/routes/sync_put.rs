use std::borrow::Cow;

use actix_web::{HttpRequest, web};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{MAX_BLOB_BYTE_COUNT, parse_etag};
use crate::auth::AccountId;
use crate::auth::sync_token::{SYNC_TOKEN_LENGTHS, SyncTokenHash};
use crate::db::vaults::{self, VaultAccess, VaultWrite};
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::http::json;
use crate::state::AppState;
use crate::transfer_budget::MAX_UNRESERVED_BYTE_COUNT;

/// The largest blob as Base64, and the other fields.
const MAX_BODY_BYTE_COUNT: usize = MAX_BLOB_BYTE_COUNT.div_ceil(3) * 4 + json::MAX_BODY_BYTE_COUNT;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PutVaultRequest<'a> {
    /// The etag of the blob to replace, or null for the first upload.
    #[schema(required = true)]
    if_match: Option<String>,
    /// Padded standard Base64 of 1 byte to 16 MiB.
    #[serde(borrow)]
    blob: Cow<'a, str>,
    /// Replaces the sync token together with the blob. 16 to 256 visible ASCII characters.
    new_sync_token: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct PutVaultResponse {
    #[schema(value_type = String)]
    etag: Uuid,
}

/// Replace the encrypted vault.
///
/// The first upload registers the request's sync token for the account.
#[utoipa::path(
    post,
    path = "/api/v1/sync/put",
    operation_id = "sync.put",
    tag = "sync",
    request_body = PutVaultRequest,
    security(("jwt" = [], "syncToken" = [])),
    responses(
        (status = 200, description = "The blob is committed", body = PutVaultResponse),
        (
            status = "default",
            description = "In order of precedence: `UNAUTHORIZED`, `FORBIDDEN`, `PAYMENT_REQUIRED`, `PRECONDITION_FAILED`",
            body = ErrorBody
        ),
    )
)]
pub async fn put_vault(
    state: web::Data<AppState>,
    request: HttpRequest,
    AccountId(account_id): AccountId,
    payload: web::Payload,
) -> ApiResult<web::Json<PutVaultResponse>> {
    let access = VaultAccess {
        account_id,
        sync_token_hash: SyncTokenHash::from_header(&request)?,
    };
    let byte_count = json::get_body_size_bound(&request, MAX_BODY_BYTE_COUNT)?;

    let permit = if byte_count > MAX_UNRESERVED_BYTE_COUNT {
        // Only a request that may write gets to occupy the budget.
        state
            .database
            .run(move |connection| vaults::authorize_write(connection, access))
            .await?;
        Some(state.transfer_budget.reserve_bytes(byte_count).await?)
    } else {
        None
    };

    let write = parse_write(&json::read_body(payload, byte_count).await?, access)?;
    let etag = state
        .database
        .run_transfer(write.blob.len(), move |connection| {
            let _permit = permit;
            vaults::write_vault(connection, access, &write)
        })
        .await?;
    Ok(web::Json(PutVaultResponse { etag }))
}

fn parse_write(body: &[u8], access: VaultAccess) -> ApiResult<VaultWrite> {
    let request: PutVaultRequest = serde_json::from_slice(body).map_err(json::build_parse_error)?;
    let new_sync_token_hash = match request.new_sync_token {
        None => access.sync_token_hash,
        Some(token) => SyncTokenHash::from_token(token.as_bytes()).ok_or_else(|| {
            ApiError::BadRequest(format!(
                "newSyncToken must be {SYNC_TOKEN_LENGTHS:?} visible ASCII characters"
            ))
        })?,
    };
    Ok(VaultWrite {
        if_match: request.if_match.as_deref().map(parse_etag),
        blob: decode_blob(&request.blob)?,
        new_sync_token_hash,
    })
}

fn decode_blob(base64: &str) -> ApiResult<Vec<u8>> {
    match base64_simd::STANDARD.decode_to_vec(base64) {
        Ok(blob) if blob.len() > MAX_BLOB_BYTE_COUNT => Err(ApiError::PayloadTooLarge {
            field: "blob",
            max_byte_count: MAX_BLOB_BYTE_COUNT,
        }),
        Ok(blob) if !blob.is_empty() => Ok(blob),
        _ => Err(ApiError::BadRequest(
            "blob must be non-empty, padded standard Base64".to_owned(),
        )),
    }
}
