use utoipa::OpenApi;
use utoipa::openapi::security::{ApiKey, ApiKeyValue, Http, HttpAuthScheme, SecurityScheme};

use crate::auth::sync_token::SYNC_TOKEN_HEADER;
use crate::routes::{account, auth, breach, entitlement, sync_get, sync_put, sync_subscribe};

#[derive(OpenApi)]
#[openapi(
    info(title = "Sixfold API"),
    paths(
        auth::request_code,
        auth::verify_code,
        sync_get::get_vault,
        sync_put::put_vault,
        sync_subscribe::subscribe_to_vault,
        entitlement::verify_receipt,
        entitlement::get_entitlement,
        breach::get_range,
        account::delete_account,
    ),
    components(schemas(sync_subscribe::SubscribeRequest))
)]
struct ApiDocument;

pub fn build_document() -> utoipa::openapi::OpenApi {
    let mut document = ApiDocument::openapi();
    document.info.license = None;
    // As a header parameter, the sync token would become an input of each generated call.
    let sync_token = ApiKey::Header(ApiKeyValue::new(SYNC_TOKEN_HEADER));
    let components = document.components.get_or_insert_default();
    components.add_security_scheme(
        "jwt",
        SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
    );
    components.add_security_scheme("syncToken", SecurityScheme::ApiKey(sync_token));
    document
}
