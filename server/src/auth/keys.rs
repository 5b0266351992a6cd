use anyhow::ensure;
use aws_lc_rs::hmac;
use chrono::{TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const MIN_SECRET_LENGTH: usize = 32;
const JWT_ALGORITHM: Algorithm = Algorithm::HS256;
const JWT_LIFETIME: TimeDelta = TimeDelta::days(90);

pub type Hmac = Vec<u8>;

#[derive(Serialize, Deserialize)]
struct Claims {
    sub: Uuid,
    iat: i64,
    exp: i64,
}

/// The keys derived from `AUTH_SECRET`.
pub struct AuthKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    storage_key: hmac::Key,
}

impl AuthKeys {
    pub fn new(secret: &SecretString) -> anyhow::Result<Self> {
        let secret = secret.expose_secret().as_bytes();
        ensure!(
            secret.len() >= MIN_SECRET_LENGTH,
            "AUTH_SECRET must be at least {MIN_SECRET_LENGTH} bytes, received {}",
            secret.len()
        );
        let root_key = hmac::Key::new(hmac::HMAC_SHA256, secret);
        let jwt_secret = hmac::sign(&root_key, b"jwt");
        let storage_secret = hmac::sign(&root_key, b"storage");
        Ok(Self {
            encoding_key: EncodingKey::from_secret(jwt_secret.as_ref())?,
            decoding_key: DecodingKey::from_secret(jwt_secret.as_ref())?,
            validation: Validation::new(JWT_ALGORITHM),
            storage_key: hmac::Key::new(hmac::HMAC_SHA256, storage_secret.as_ref()),
        })
    }

    pub fn issue_jwt(&self, account_id: Uuid) -> ApiResult<String> {
        let now = Utc::now();
        let claims = Claims {
            sub: account_id,
            iat: now.timestamp(),
            exp: (now + JWT_LIFETIME).timestamp(),
        };
        jsonwebtoken::encode(&Header::new(JWT_ALGORITHM), &claims, &self.encoding_key)
            .map_err(ApiError::internal)
    }

    /// Returns the account id that `token` was issued for.
    pub fn verify_jwt(&self, token: &str) -> ApiResult<Uuid> {
        jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)
            .map(|data| data.claims.sub)
            .map_err(|_| ApiError::Unauthorized)
    }

    /// Computes what the database stores instead of a code, an email address or an IP address.
    /// No element of `parts` may contain NUL, which separates them.
    pub fn compute_hmac(&self, parts: &[&str]) -> Hmac {
        hmac::sign(&self.storage_key, parts.join("\0").as_bytes())
            .as_ref()
            .to_vec()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_keys(character: &str) -> AuthKeys {
        AuthKeys::new(&character.repeat(MIN_SECRET_LENGTH).into()).unwrap()
    }

    fn sign_jwt(keys: &AuthKeys, algorithm: Algorithm, lifetime: TimeDelta) -> String {
        let exp = (Utc::now() + lifetime).timestamp();
        let claims = Claims {
            sub: Uuid::nil(),
            iat: 0,
            exp,
        };
        jsonwebtoken::encode(&Header::new(algorithm), &claims, &keys.encoding_key).unwrap()
    }

    #[test]
    fn rejects_an_expired_jwt() {
        let keys = build_keys("a");
        assert!(
            keys.verify_jwt(&sign_jwt(&keys, JWT_ALGORITHM, TimeDelta::hours(-1)))
                .is_err()
        );
    }

    #[test]
    fn rejects_another_algorithm_with_the_same_key() {
        let keys = build_keys("a");
        assert!(
            keys.verify_jwt(&sign_jwt(&keys, Algorithm::HS512, JWT_LIFETIME))
                .is_err()
        );
    }

    #[test]
    fn rejects_a_jwt_of_another_secret() {
        let token = build_keys("a").issue_jwt(Uuid::nil()).unwrap();
        assert!(build_keys("b").verify_jwt(&token).is_err());
    }
}
