use chrono::{TimeDelta, Utc};
use diesel::dsl::now;
use diesel::prelude::*;

use super::schema::sign_in_codes;
use crate::auth::keys::Hmac;
use crate::error::{ApiError, ApiResult};

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPT_COUNT: i32 = 5;

pub struct HashedCode {
    pub email_hmac: Hmac,
    pub code_hmac: Hmac,
}

/// Replaces any earlier code of the same address.
pub fn store_code(connection: &mut PgConnection, code: &HashedCode) -> ApiResult<()> {
    let values = (
        sign_in_codes::code_hmac.eq(&code.code_hmac),
        sign_in_codes::attempt_count.eq(0),
        sign_in_codes::expires_at.eq(Utc::now() + CODE_LIFETIME),
    );
    diesel::insert_into(sign_in_codes::table)
        .values((sign_in_codes::email_hmac.eq(&code.email_hmac), values))
        .on_conflict(sign_in_codes::email_hmac)
        .do_update()
        .set(values)
        .execute(connection)?;
    Ok(())
}

/// Succeeds at most once for each stored code.
pub fn redeem_code(connection: &mut PgConnection, code: &HashedCode) -> ApiResult<()> {
    let row = sign_in_codes::table.find(&code.email_hmac);
    let is_match = sign_in_codes::code_hmac.eq(&code.code_hmac);

    // One statement counts the attempt and compares, so concurrent guesses get no extra attempts.
    let (attempt_count, is_correct): (i32, bool) = diesel::update(row)
        .filter(sign_in_codes::attempt_count.lt(MAX_ATTEMPT_COUNT))
        .filter(sign_in_codes::expires_at.gt(now))
        .set(sign_in_codes::attempt_count.eq(sign_in_codes::attempt_count + 1))
        .returning((sign_in_codes::attempt_count, is_match))
        .get_result(connection)
        .optional()?
        .ok_or(ApiError::CodeExpired)?;
    if !is_correct {
        let remaining_attempt_count = MAX_ATTEMPT_COUNT - attempt_count;
        return Err(ApiError::InvalidCode {
            remaining_attempt_count,
        });
    }

    match diesel::delete(row.filter(is_match)).execute(connection)? {
        0 => Err(ApiError::CodeExpired),
        _ => Ok(()),
    }
}

pub fn delete_expired_codes(connection: &mut PgConnection) -> ApiResult<()> {
    diesel::delete(sign_in_codes::table.filter(sign_in_codes::expires_at.le(now)))
        .execute(connection)?;
    Ok(())
}
