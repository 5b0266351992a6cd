use chrono::{DateTime, Utc};
use diesel::dsl::{auto_type, now};
use diesel::prelude::*;
use uuid::Uuid;

use super::accounts;
use super::schema::jobs;
use crate::error::ApiResult;

const DELETE_ACCOUNT: &str = "delete_account";

#[auto_type]
pub(super) fn filter_deletion(account_id: Uuid) -> _ {
    let key: (Uuid, &'static str) = (account_id, DELETE_ACCOUNT);
    jobs::table.find(key)
}

pub fn find_deletion_time(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> ApiResult<Option<DateTime<Utc>>> {
    Ok(filter_deletion(account_id)
        .select(jobs::run_at)
        .first(connection)
        .optional()?)
}

/// Returns the time of the deletion, which is that of an existing job if there is one.
pub fn schedule_deletion(
    connection: &mut PgConnection,
    account_id: Uuid,
    run_at: DateTime<Utc>,
) -> ApiResult<DateTime<Utc>> {
    Ok(diesel::insert_into(jobs::table)
        .values((
            jobs::account_id.eq(account_id),
            jobs::kind.eq(DELETE_ACCOUNT),
            jobs::run_at.eq(run_at),
        ))
        .on_conflict((jobs::account_id, jobs::kind))
        .do_update()
        .set(jobs::run_at.eq(jobs::run_at))
        .returning(jobs::run_at)
        .get_result(connection)?)
}

pub fn cancel_deletion(connection: &mut PgConnection, account_id: Uuid) -> ApiResult<()> {
    diesel::delete(filter_deletion(account_id)).execute(connection)?;
    Ok(())
}

/// Returns false when no deletion is due.
pub fn delete_next_due_account(connection: &mut PgConnection) -> ApiResult<bool> {
    connection.transaction(|connection| {
        let account_id = jobs::table
            .filter(jobs::kind.eq(DELETE_ACCOUNT).and(jobs::run_at.le(now)))
            .select(jobs::account_id)
            .for_update()
            .skip_locked()
            .first(connection)
            .optional()?;
        if let Some(account_id) = account_id {
            accounts::delete_account(connection, account_id)?;
        }
        Ok(account_id.is_some())
    })
}
