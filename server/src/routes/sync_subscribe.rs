use std::convert::Infallible;
use std::time::Duration;

use actix_web::{HttpRequest, HttpResponse, ResponseError, web};
use actix_ws::{CloseCode, Message, MessageStream, Session};
use serde::{Deserialize, Serialize};
use tokio::time::{Instant, interval_at, timeout};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::sync_token::SyncTokenHash;
use crate::db::vaults::{self, VaultAccess};
use crate::error::{ApiError, ErrorBody};
use crate::http::json::build_parse_error;
use crate::state::AppState;

const MAX_MESSAGE_BYTE_COUNT: usize = 4096;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const PING_INTERVAL: Duration = Duration::from_secs(30);
const CLOSE_TIMEOUT: Duration = Duration::from_secs(1);
/// An error closes the socket with this plus its HTTP status, such as 4403.
const ERROR_CLOSE_CODE_BASE: u16 = 4000;

/// The client's first message.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubscribeRequest {
    /// The JWT.
    token: String,
    sync_token: String,
}

/// Sent once after authentication, and then whenever the etag has changed.
#[derive(Serialize, ToSchema)]
pub struct SubscribeEvent {
    /// Null before the first upload.
    #[schema(required = true, value_type = Option<String>)]
    etag: Option<Uuid>,
}

/// The reason why a socket ends.
struct Disconnect(CloseCode);

impl From<ApiError> for Disconnect {
    fn from(error: ApiError) -> Self {
        Self(CloseCode::Other(
            ERROR_CLOSE_CODE_BASE + error.status_code().as_u16(),
        ))
    }
}

impl From<actix_ws::Closed> for Disconnect {
    fn from(_: actix_ws::Closed) -> Self {
        Self(CloseCode::Normal)
    }
}

/// Open a WebSocket that reports changes of the vault.
///
/// The client sends a `SubscribeRequest` within 10 seconds. An error closes the socket with 4000
/// plus its HTTP status, and a shutdown with 1012.
#[utoipa::path(
    get,
    path = "/api/v1/sync/subscribe",
    operation_id = "sync.subscribe",
    tag = "sync",
    responses(
        (status = 101, description = "The server's messages", body = SubscribeEvent),
        (status = "default", description = "`BAD_REQUEST`", body = ErrorBody),
    )
)]
pub async fn subscribe_to_vault(
    state: web::Data<AppState>,
    request: HttpRequest,
    payload: web::Payload,
) -> actix_web::Result<HttpResponse> {
    let (response, mut session, messages) = actix_ws::handle(&request, payload)?;
    let mut messages = messages.max_frame_size(MAX_MESSAGE_BYTE_COUNT);

    actix_web::rt::spawn(async move {
        let close_code = tokio::select! {
            Err(Disconnect(close_code)) = serve_socket(&state, &mut session, &mut messages) => close_code,
            () = state.shutdown.cancelled() => CloseCode::Restart,
        };
        // A failure means that the client has already disconnected or stopped reading.
        let _ = timeout(CLOSE_TIMEOUT, session.close(Some(close_code.into()))).await;
    });
    Ok(response)
}

async fn serve_socket(
    state: &AppState,
    session: &mut Session,
    messages: &mut MessageStream,
) -> Result<Infallible, Disconnect> {
    let SubscribeRequest { token, sync_token } =
        timeout(AUTHENTICATION_TIMEOUT, receive_request(session, messages))
            .await
            .map_err(|_| ApiError::Timeout)??;
    let access = VaultAccess {
        account_id: state.keys.verify_jwt(&token)?,
        sync_token_hash: SyncTokenHash::from_token(sync_token.as_bytes())
            .ok_or(ApiError::Forbidden)?,
    };
    // Checks both tokens again each time, so that a replaced sync token or a deleted account
    // closes the socket.
    let read_etag = async || {
        state.keys.verify_jwt(&token)?;
        let query = move |connection: &mut _| vaults::read_etag(connection, access);
        // Boxed, so that an idle socket does not hold the memory of this future.
        Box::pin(state.database.run(query)).await
    };

    // Subscribe before the first read, so that no put falls between the two.
    let mut subscription = state
        .notification_hub
        .subscribe_to_account(access.account_id);
    let mut sent_etag = read_etag().await?;
    send_event(session, sent_etag).await?;

    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    let mut is_awaiting_pong = false;
    loop {
        tokio::select! {
            () = subscription.wait_for_change() => {
                let etag = read_etag().await?;
                if etag != sent_etag {
                    send_event(session, etag).await?;
                    sent_etag = etag;
                }
            }
            message = messages.recv() => {
                handle_control_frame(session, message).await?;
                is_awaiting_pong = false;
            }
            _ = ping_timer.tick() => {
                if is_awaiting_pong {
                    return Err(ApiError::Timeout.into());
                }
                session.ping(b"").await?;
                is_awaiting_pong = true;
            }
        }
    }
}

async fn receive_request(
    session: &mut Session,
    messages: &mut MessageStream,
) -> Result<SubscribeRequest, Disconnect> {
    loop {
        match messages.recv().await {
            Some(Ok(Message::Text(text))) => {
                return Ok(serde_json::from_str(&text).map_err(build_parse_error)?);
            }
            other => handle_control_frame(session, other).await?,
        }
    }
}

async fn handle_control_frame(
    session: &mut Session,
    message: Option<Result<Message, actix_ws::ProtocolError>>,
) -> Result<(), Disconnect> {
    match message {
        Some(Ok(Message::Ping(bytes))) => Ok(session.pong(&bytes).await?),
        Some(Ok(Message::Close(_))) | None => Err(Disconnect(CloseCode::Normal)),
        Some(Ok(_)) => Ok(()),
        Some(Err(_)) => Err(Disconnect(CloseCode::Protocol)),
    }
}

async fn send_event(session: &mut Session, etag: Option<Uuid>) -> Result<(), Disconnect> {
    let json = serde_json::to_string(&SubscribeEvent { etag }).map_err(ApiError::internal)?;
    Ok(session.text(json).await?)
}
