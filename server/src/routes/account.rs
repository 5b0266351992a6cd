use actix_web::{HttpRequest, web};
use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::AccountId;
use crate::auth::sync_token::{SYNC_TOKEN_HEADER, SyncTokenHash};
use crate::db::vaults::{self, VaultAccess};
use crate::db::{accounts, jobs};
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::mail::templates::render_deletion_email;
use crate::state::AppState;

const DELETION_DELAY: TimeDelta = TimeDelta::days(30);

#[derive(Deserialize, ToSchema)]
pub struct DeleteAccountRequest {
    /// BCP 47 tag of the language of the email that announces a scheduled deletion.
    language: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeleteAccountResponse {
    /// When the account will be deleted. Null when it has been deleted already.
    #[schema(required = true)]
    deletion_scheduled_at: Option<DateTime<Utc>>,
}

/// Delete the account and its vault.
///
/// With the sync token, the deletion is immediate. Without it, the owner is emailed and the
/// deletion happens after 30 days, unless a sync request with the token cancels it.
#[utoipa::path(
    post,
    path = "/api/v1/account/delete",
    operation_id = "account.delete",
    tag = "account",
    security(("jwt" = [], "syncToken" = []), ("jwt" = [])),
    responses(
        (status = 200, description = "Deleted or scheduled", body = DeleteAccountResponse),
        (status = "default", description = "`UNAUTHORIZED`, `FORBIDDEN`", body = ErrorBody),
    )
)]
pub async fn delete_account(
    state: web::Data<AppState>,
    request: HttpRequest,
    AccountId(account_id): AccountId,
    body: web::Json<DeleteAccountRequest>,
) -> ApiResult<web::Json<DeleteAccountResponse>> {
    let deletion_scheduled_at = if request.headers().contains_key(SYNC_TOKEN_HEADER) {
        let sync_token_hash = SyncTokenHash::from_header(&request)?;
        delete_immediately(
            &state,
            VaultAccess {
                account_id,
                sync_token_hash,
            },
        )
        .await?;
        None
    } else {
        Some(schedule_deletion(&state, account_id, body.language.as_deref()).await?)
    };
    Ok(web::Json(DeleteAccountResponse {
        deletion_scheduled_at,
    }))
}

async fn delete_immediately(state: &AppState, access: VaultAccess) -> ApiResult<()> {
    state
        .database
        .run(move |connection| {
            // Fails unless the sync token matches.
            vaults::read_etag(connection, access)?;
            accounts::delete_account(connection, access.account_id)
        })
        .await
}

async fn schedule_deletion(
    state: &AppState,
    account_id: Uuid,
    language: Option<&str>,
) -> ApiResult<DateTime<Utc>> {
    let (email, existing_time) = state
        .database
        .run(move |connection| {
            let email = accounts::get_email(connection, account_id)?;
            Ok((email, jobs::find_deletion_time(connection, account_id)?))
        })
        .await?;
    if let Some(existing_time) = existing_time {
        return Ok(existing_time);
    }

    // Send first, so that no deletion is ever scheduled without notice.
    let run_at = Utc::now().trunc_subsecs(0) + DELETION_DELAY;
    let address = email.parse().map_err(ApiError::internal)?;
    state
        .mailer
        .send_email(address, render_deletion_email(language, run_at))
        .await?;
    state
        .database
        .run(move |connection| jobs::schedule_deletion(connection, account_id, run_at))
        .await
}
