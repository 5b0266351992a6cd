use actix_web::{HttpResponse, web};
use serde_json::json;

use crate::db;
use crate::error::ApiResult;
use crate::state::AppState;

pub async fn check_health(state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    state.database.run(db::ping_database).await?;
    Ok(HttpResponse::Ok().json(json!({ "status": "ok" })))
}
