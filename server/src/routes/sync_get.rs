use std::convert::Infallible;

use actix_web::body::SizedStream;
use actix_web::http::header::ContentType;
use actix_web::{HttpRequest, HttpResponse, web};
use serde::{Deserialize, Serialize};
use tokio::sync::OwnedSemaphorePermit;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{MAX_BLOB_BYTE_COUNT, parse_etag};
use crate::auth::AccountId;
use crate::auth::email_address::parse_email_address;
use crate::auth::sync_token::SyncTokenHash;
use crate::db::accounts;
use crate::db::vaults::{self, BlobFilter, Vault, VaultAccess};
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::state::AppState;
use crate::transfer_budget::MAX_UNRESERVED_BYTE_COUNT;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GetVaultRequest {
    /// The etag of the blob that the client already has.
    if_none_match: Option<String>,
    /// Identifies the account when the request has no valid JWT.
    email: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct GetVaultResponse {
    /// Null before the first upload.
    #[schema(required = true, value_type = Option<String>)]
    etag: Option<Uuid>,
    /// Base64. Null before the first upload, and when `ifNoneMatch` is the current etag.
    #[schema(required = true)]
    blob: Option<String>,
}

/// Download the encrypted vault.
///
/// By `email`, an unknown address, an account with no vault and a wrong sync token all give the
/// same `FORBIDDEN`.
#[utoipa::path(
    post,
    path = "/api/v1/sync/get",
    operation_id = "sync.get",
    tag = "sync",
    security(("jwt" = [], "syncToken" = []), ("syncToken" = [])),
    responses(
        (status = 200, description = "The current vault", body = GetVaultResponse),
        (status = "default", description = "`UNAUTHORIZED`, `FORBIDDEN`", body = ErrorBody),
    )
)]
pub async fn get_vault(
    state: web::Data<AppState>,
    request: HttpRequest,
    jwt_subject: Option<AccountId>,
    body: web::Json<GetVaultRequest>,
) -> ApiResult<HttpResponse> {
    let account_id = match (jwt_subject, &body.email) {
        (Some(AccountId(account_id)), _) => account_id,
        (None, Some(email)) => find_account_id(&state, email).await?,
        (None, None) => return Err(ApiError::Unauthorized),
    };
    let access = VaultAccess {
        account_id,
        sync_token_hash: SyncTokenHash::from_header(&request)?,
    };
    let if_none_match = body.if_none_match.as_deref().map(parse_etag);

    match load_vault(&state, access, if_none_match).await? {
        (None, _) if jwt_subject.is_none() => Err(ApiError::Forbidden),
        (
            Some(Vault {
                etag,
                blob: Some(blob),
                ..
            }),
            permit,
        ) => Ok(build_blob_response(etag, &blob, permit)),
        (vault, _) => {
            let etag = vault.map(|vault| vault.etag);
            Ok(HttpResponse::Ok().json(GetVaultResponse { etag, blob: None }))
        }
    }
}

async fn find_account_id(state: &AppState, email: &str) -> ApiResult<Uuid> {
    let address = parse_email_address(email)?;
    let query = move |connection: &mut _| accounts::find_account_id(connection, address.as_ref());
    state.database.run(query).await?.ok_or(ApiError::Forbidden)
}

/// A small blob takes one query. A large one is read by a second, after reserving its size.
async fn load_vault(
    state: &AppState,
    access: VaultAccess,
    if_none_match: Option<Uuid>,
) -> ApiResult<(Option<Vault>, Option<OwnedSemaphorePermit>)> {
    let build_query = |max_byte_count| {
        let filter = BlobFilter {
            if_none_match,
            max_byte_count,
        };
        move |connection: &mut _| vaults::read_vault(connection, access, filter)
    };
    match state
        .database
        .run(build_query(MAX_UNRESERVED_BYTE_COUNT))
        .await?
    {
        Some(Vault {
            etag,
            blob: None,
            blob_byte_count,
        }) if Some(etag) != if_none_match => {
            let permit = state.transfer_budget.reserve_bytes(blob_byte_count).await?;
            let vault = state
                .database
                .run_transfer(blob_byte_count, build_query(MAX_BLOB_BYTE_COUNT))
                .await?;
            Ok((vault, Some(permit)))
        }
        vault => Ok((vault, None)),
    }
}

/// Writes a `GetVaultResponse` directly: Base64 needs no JSON escaping, and scanning it for
/// escapes costs more than encoding it.
fn build_blob_response(
    etag: Uuid,
    blob: &[u8],
    permit: Option<OwnedSemaphorePermit>,
) -> HttpResponse {
    let (head, tail) = (format!(r#"{{"etag":"{etag}","blob":""#), r#""}"#);
    let mut json = String::with_capacity(
        head.len() + base64_simd::STANDARD.encoded_length(blob.len()) + tail.len(),
    );
    json.push_str(&head);
    base64_simd::STANDARD.encode_append(blob, &mut json);
    json.push_str(tail);

    // Actix copies each chunk into its write buffer, so a large body is passed in slices. The
    // stream owns the permit until the last one is written.
    let mut remaining = web::Bytes::from(json);
    let byte_count = remaining.len() as u64;
    let chunks = std::iter::from_fn(move || {
        let _permit = &permit;
        let chunk = remaining.split_to(remaining.len().min(MAX_UNRESERVED_BYTE_COUNT));
        (!chunk.is_empty()).then_some(Ok::<_, Infallible>(chunk))
    });
    HttpResponse::Ok()
        .content_type(ContentType::json())
        .body(SizedStream::new(
            byte_count,
            futures_util::stream::iter(chunks),
        ))
}
