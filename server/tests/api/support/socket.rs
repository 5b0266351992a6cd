use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::WAIT_TIMEOUT;
use super::process::ServerProcess;
use super::request::Account;

pub struct Socket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl Socket {
    pub async fn open(server: &ServerProcess) -> Self {
        let url = format!("ws://{}/api/v1/sync/subscribe", server.address);
        Self(connect_async(url).await.unwrap().0)
    }

    /// Returns an authenticated socket whose first event has been consumed.
    pub async fn subscribe(server: &ServerProcess, account: &Account) -> Self {
        let mut socket = Self::open(server).await;
        socket.send_credentials(account).await;
        socket.receive_etag().await;
        socket
    }

    pub async fn send_credentials(&mut self, account: &Account) {
        let request = json!({ "token": account.token, "syncToken": account.sync_token });
        self.0
            .send(Message::text(request.to_string()))
            .await
            .unwrap();
    }

    pub async fn receive_etag(&mut self) -> Value {
        match self.receive_message().await {
            Message::Text(text) => serde_json::from_str::<Value>(&text).unwrap()["etag"].clone(),
            other => panic!("expected a text message, received {other:?}"),
        }
    }

    pub async fn receive_close_code(mut self) -> u16 {
        match self.receive_message().await {
            Message::Close(Some(frame)) => frame.code.into(),
            other => panic!("expected a close frame, received {other:?}"),
        }
    }

    async fn receive_message(&mut self) -> Message {
        let message = tokio::time::timeout(WAIT_TIMEOUT, self.0.next()).await;
        message.unwrap().unwrap().unwrap()
    }
}
