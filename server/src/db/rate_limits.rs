use chrono::{DateTime, TimeDelta, Utc};
use diesel::dsl::{case_when, now};
use diesel::prelude::*;
use diesel::sql_types::Integer;
use diesel::upsert::excluded;

use super::schema::rate_limits::dsl::{expires_at, key_hmac, rate_limits, request_count};
use crate::auth::keys::Hmac;
use crate::error::{ApiError, ApiResult};

/// A fixed window that starts with its first request.
#[derive(Clone)]
pub struct RateLimit {
    pub key_hmac: Hmac,
    pub max_request_count: i32,
    pub window: TimeDelta,
}

/// Counts one request against all of `limits`, or against none if one is exhausted.
pub fn count_request(connection: &mut PgConnection, limits: &[RateLimit]) -> ApiResult<()> {
    connection.transaction(|connection| {
        limits
            .iter()
            .try_for_each(|limit| increment_counter(connection, limit))
    })
}

/// Reverts `count_request` for a request that the server failed to complete.
pub fn revert_request(connection: &mut PgConnection, limits: &[RateLimit]) -> ApiResult<()> {
    for limit in limits {
        diesel::update(rate_limits.find(&limit.key_hmac))
            .set(request_count.eq(request_count - 1))
            .execute(connection)?;
    }
    Ok(())
}

pub fn delete_expired_counters(connection: &mut PgConnection) -> ApiResult<()> {
    diesel::delete(rate_limits.filter(expires_at.le(now))).execute(connection)?;
    Ok(())
}

fn increment_counter(connection: &mut PgConnection, limit: &RateLimit) -> ApiResult<()> {
    let current_time = Utc::now();
    let is_new_window = expires_at.le(current_time).or(request_count.le(0));
    let (count, window_end): (i32, DateTime<Utc>) = diesel::insert_into(rate_limits)
        .values((
            key_hmac.eq(&limit.key_hmac),
            request_count.eq(1),
            expires_at.eq(current_time + limit.window),
        ))
        .on_conflict(key_hmac)
        .do_update()
        .set((
            request_count
                .eq(case_when::<_, _, Integer>(is_new_window, 1).otherwise(request_count + 1)),
            expires_at.eq(case_when(is_new_window, excluded(expires_at)).otherwise(expires_at)),
        ))
        .returning((request_count, expires_at))
        .get_result(connection)?;

    if count > limit.max_request_count {
        let retry_after_seconds = (window_end - current_time).as_seconds_f64().ceil() as i32;
        return Err(ApiError::TooManyRequests {
            retry_after_seconds,
        });
    }
    Ok(())
}
