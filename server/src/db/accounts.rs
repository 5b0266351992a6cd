use diesel::prelude::*;
use uuid::Uuid;

use super::schema::accounts;
use super::{ACCOUNT_CHANNEL, pg_notify};
use crate::error::{ApiError, ApiResult};

/// Ids are random, so a JWT of a deleted account never matches a new account of the same address.
pub fn find_or_create_account(connection: &mut PgConnection, email: &str) -> ApiResult<Uuid> {
    Ok(diesel::insert_into(accounts::table)
        .values((accounts::id.eq(Uuid::new_v4()), accounts::email.eq(email)))
        .on_conflict(accounts::email)
        // `DO NOTHING` would return no row for an existing account.
        .do_update()
        .set(accounts::email.eq(email))
        .returning(accounts::id)
        .get_result(connection)?)
}

pub fn find_account_id(connection: &mut PgConnection, email: &str) -> ApiResult<Option<Uuid>> {
    Ok(accounts::table
        .filter(accounts::email.eq(email))
        .select(accounts::id)
        .first(connection)
        .optional()?)
}

/// Fails with `Unauthorized` when the account was deleted.
pub fn get_email(connection: &mut PgConnection, account_id: Uuid) -> ApiResult<String> {
    accounts::table
        .find(account_id)
        .select(accounts::email)
        .first(connection)
        .optional()?
        .ok_or(ApiError::Unauthorized)
}

/// Cascades to the vault, subscriptions and jobs, and closes the account's WebSockets.
pub fn delete_account(connection: &mut PgConnection, account_id: Uuid) -> ApiResult<()> {
    diesel::delete(accounts::table.find(account_id))
        .returning(pg_notify(ACCOUNT_CHANNEL, account_id.to_string()))
        .execute(connection)?;
    Ok(())
}

pub fn ensure_account_exists(connection: &mut PgConnection, account_id: Uuid) -> ApiResult<()> {
    get_email(connection, account_id).map(drop)
}
