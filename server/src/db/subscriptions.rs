use chrono::{DateTime, TimeDelta, Utc};
use diesel::dsl::{auto_type, exists, max, now};
use diesel::prelude::*;
use uuid::Uuid;

use super::schema::subscriptions;
use crate::error::ApiResult;
use crate::stores::{Subscription, SubscriptionId};

/// How long a subscription outlives its expiry while the store has not confirmed the expiry.
const OUTAGE_GRACE_PERIOD: TimeDelta = TimeDelta::days(30);
const CHECK_INTERVAL: TimeDelta = TimeDelta::days(1);
const RETRY_INTERVAL: TimeDelta = TimeDelta::hours(1);

#[auto_type]
pub(super) fn filter_premium_subscriptions(account_id: Uuid) -> _ {
    let min_expiry: DateTime<Utc> = Utc::now() - OUTAGE_GRACE_PERIOD;
    subscriptions::table
        .filter(subscriptions::account_id.eq(account_id))
        .filter(subscriptions::is_active)
        .filter(subscriptions::expires_at.gt(min_expiry))
}

pub fn is_premium(connection: &mut PgConnection, account_id: Uuid) -> ApiResult<bool> {
    Ok(diesel::select(exists(filter_premium_subscriptions(account_id))).get_result(connection)?)
}

/// Returns the latest expiry of the subscriptions that grant premium.
pub fn find_premium_expiry(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> ApiResult<Option<DateTime<Utc>>> {
    Ok(filter_premium_subscriptions(account_id)
        .select(max(subscriptions::expires_at))
        .get_result(connection)?)
}

/// Binds `subscription` to `account_id`, which removes it from any other account.
pub fn bind_subscription(
    connection: &mut PgConnection,
    subscription: &Subscription,
    account_id: Uuid,
) -> ApiResult<()> {
    let id = &subscription.id;
    let key = (
        subscriptions::store.eq(id.store.as_str()),
        subscriptions::transaction_id.eq(&id.transaction_id),
    );
    let values = (
        subscriptions::account_id.eq(account_id),
        build_status_columns(subscription),
    );

    connection.transaction(|connection| {
        if let Some(replaced_transaction_id) = &subscription.replaced_transaction_id {
            let replaced_row =
                subscriptions::table.find((id.store.as_str(), replaced_transaction_id));
            diesel::delete(replaced_row).execute(connection)?;
        }
        diesel::insert_into(subscriptions::table)
            .values((key, values))
            .on_conflict((subscriptions::store, subscriptions::transaction_id))
            .do_update()
            .set(values)
            .execute(connection)?;
        Ok(())
    })
}

/// Records the store's answer if the subscription is bound to an account.
pub fn update_subscription(
    connection: &mut PgConnection,
    subscription: &Subscription,
) -> ApiResult<()> {
    let id = &subscription.id;
    diesel::update(subscriptions::table.find((id.store.as_str(), &id.transaction_id)))
        .set(build_status_columns(subscription))
        .execute(connection)?;
    Ok(())
}

/// Postpones the check of one due subscription by `RETRY_INTERVAL`, so that no other instance
/// takes it, and returns it.
pub fn claim_next_due_subscription(
    connection: &mut PgConnection,
) -> ApiResult<Option<SubscriptionId>> {
    connection.transaction(|connection| {
        let Some((store, transaction_id)) = subscriptions::table
            .filter(subscriptions::next_check_at.le(now))
            .select((subscriptions::store, subscriptions::transaction_id))
            .for_update()
            .skip_locked()
            .first::<(String, String)>(connection)
            .optional()?
        else {
            return Ok(None);
        };
        diesel::update(subscriptions::table.find((&store, &transaction_id)))
            .set(subscriptions::next_check_at.eq(Utc::now() + RETRY_INTERVAL))
            .execute(connection)?;
        Ok(Some(SubscriptionId {
            store: store.parse()?,
            transaction_id,
        }))
    })
}

#[auto_type(no_type_alias)]
fn build_status_columns(subscription: &Subscription) -> _ {
    let is_active: bool = subscription.is_active;
    let expires_at: Option<DateTime<Utc>> = subscription.expires_at;
    let next_check_at: DateTime<Utc> = Utc::now() + CHECK_INTERVAL;
    (
        subscriptions::is_active.eq(is_active),
        subscriptions::expires_at.eq(expires_at),
        subscriptions::next_check_at.eq(next_check_at),
    )
}
