use diesel::dsl::{case_when, exists};
use diesel::prelude::*;
use diesel::sql_types::Binary;
use uuid::Uuid;

use super::prepared_update::PreparedUpdate;
use super::schema::{accounts, vaults};
use super::{ACCOUNT_CHANNEL, jobs, pg_notify, subscriptions};
use crate::auth::sync_token::SyncTokenHash;
use crate::error::{ApiError, ApiResult};

#[diesel::declare_sql_function]
extern "SQL" {
    /// Reads the size from the TOAST pointer, without fetching the value.
    fn octet_length(value: Binary) -> diesel::sql_types::Integer;
}

#[derive(Clone, Copy)]
pub struct VaultAccess {
    pub account_id: Uuid,
    pub sync_token_hash: SyncTokenHash,
}

/// Limits the cases in which `read_vault` fetches the blob.
#[derive(Clone, Copy)]
pub struct BlobFilter {
    pub if_none_match: Option<Uuid>,
    pub max_byte_count: usize,
}

pub struct Vault {
    pub etag: Uuid,
    pub blob_byte_count: usize,
    pub blob: Option<Vec<u8>>,
}

pub struct VaultWrite {
    pub if_match: Option<Uuid>,
    pub blob: Vec<u8>,
    pub new_sync_token_hash: SyncTokenHash,
}

type VaultRow = (Uuid, Vec<u8>, i32, Option<Vec<u8>>);

/// Checks that the account exists (`Unauthorized`) and that the sync token matches (`Forbidden`),
/// and cancels a scheduled deletion. Returns `None` before the first upload, for any token.
pub fn read_vault(
    connection: &mut PgConnection,
    access: VaultAccess,
    filter: BlobFilter,
) -> ApiResult<Option<Vault>> {
    let max_byte_count = i32::try_from(filter.max_byte_count).map_err(ApiError::internal)?;
    let includes_blob = vaults::sync_token_hash
        .eq(access.sync_token_hash.as_bytes())
        .and(
            vaults::etag
                .nullable()
                .is_distinct_from(filter.if_none_match),
        )
        .and(octet_length(vaults::blob).le(max_byte_count));
    let vault_columns = (
        vaults::etag,
        vaults::sync_token_hash,
        octet_length(vaults::blob),
        case_when(includes_blob, vaults::blob),
    );
    let (row, is_deletion_scheduled): (Option<VaultRow>, bool) = accounts::table
        .left_join(vaults::table)
        .filter(accounts::id.eq(access.account_id))
        .select((
            vault_columns.nullable(),
            exists(jobs::filter_deletion(access.account_id)),
        ))
        .get_result(connection)
        .optional()?
        .ok_or(ApiError::Unauthorized)?;

    let Some((etag, stored_hash, blob_byte_count, blob)) = row else {
        return Ok(None);
    };
    access.sync_token_hash.verify_against(&stored_hash)?;
    if is_deletion_scheduled {
        jobs::cancel_deletion(connection, access.account_id)?;
    }
    Ok(Some(Vault {
        etag,
        blob_byte_count: blob_byte_count as usize,
        blob,
    }))
}

/// `read_vault` without the blob.
pub fn read_etag(connection: &mut PgConnection, access: VaultAccess) -> ApiResult<Option<Uuid>> {
    let filter = BlobFilter {
        if_none_match: None,
        max_byte_count: 0,
    };
    Ok(read_vault(connection, access, filter)?.map(|vault| vault.etag))
}

/// `read_etag` that also requires premium.
pub fn authorize_write(
    connection: &mut PgConnection,
    access: VaultAccess,
) -> ApiResult<Option<Uuid>> {
    let current_etag = read_etag(connection, access)?;
    if !subscriptions::is_premium(connection, access.account_id)? {
        return Err(ApiError::PaymentRequired);
    }
    Ok(current_etag)
}

/// Stores the blob if `write.if_match` is the current etag, and returns the new etag.
pub fn write_vault(
    connection: &mut PgConnection,
    access: VaultAccess,
    write: &VaultWrite,
) -> ApiResult<Uuid> {
    let new_etag = Uuid::new_v4();
    let account_id = access.account_id;
    let values = (
        vaults::etag.eq(new_etag),
        vaults::sync_token_hash.eq(write.new_sync_token_hash.as_bytes()),
        vaults::blob.eq(&write.blob),
    );
    let results = (
        pg_notify(ACCOUNT_CHANNEL, account_id.to_string()),
        exists(jobs::filter_deletion(account_id)),
    );

    let outcome = if let Some(expected_etag) = write.if_match {
        let is_premium = exists(subscriptions::filter_premium_subscriptions(account_id));
        let update = PreparedUpdate {
            table: vaults::table,
            changeset: values.as_changeset(),
            predicate: vaults::account_id
                .eq(account_id)
                .and(vaults::etag.eq(expected_etag))
                .and(vaults::sync_token_hash.eq(access.sync_token_hash.as_bytes()))
                .and(is_premium),
            returning: results,
        };
        update.get_result::<(String, bool)>(connection)
    } else {
        authorize_write(connection, access)?;
        diesel::insert_into(vaults::table)
            .values((vaults::account_id.eq(account_id), values))
            .on_conflict_do_nothing()
            .returning(results)
            .get_result(connection)
    };

    let Some((_, is_deletion_scheduled)) = outcome.optional()? else {
        // No row was written. Determine which of the conditions failed.
        let current_etag = authorize_write(connection, access)?;
        return Err(ApiError::PreconditionFailed { current_etag });
    };
    if is_deletion_scheduled {
        jobs::cancel_deletion(connection, account_id)?;
    }
    Ok(new_etag)
}
