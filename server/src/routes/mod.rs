pub mod account;
pub mod auth;
pub mod breach;
pub mod entitlement;
mod health;
pub mod sync_get;
pub mod sync_put;
pub mod sync_subscribe;

use actix_web::web::{self, resource};
use uuid::Uuid;

const MAX_BLOB_BYTE_COUNT: usize = 16 * 1024 * 1024;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .service(resource("/health").get(health::check_health))
        .service(
            web::scope("/api/v1")
                .service(resource("/auth/request-code").post(auth::request_code))
                .service(resource("/auth/verify-code").post(auth::verify_code))
                .service(resource("/sync/get").post(sync_get::get_vault))
                .service(resource("/sync/put").post(sync_put::put_vault))
                .service(resource("/sync/subscribe").get(sync_subscribe::subscribe_to_vault))
                .service(resource("/entitlement/verify").post(entitlement::verify_receipt))
                .service(resource("/entitlement/get").post(entitlement::get_entitlement))
                .service(resource("/breach/range").post(breach::get_range))
                .service(resource("/account/delete").post(account::delete_account)),
        );
}

/// Etags are opaque to clients, so a malformed one is not an error. It matches no vault.
fn parse_etag(etag: &str) -> Uuid {
    etag.parse().unwrap_or(Uuid::nil())
}
