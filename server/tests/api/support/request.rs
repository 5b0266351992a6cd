use reqwest::RequestBuilder;
use reqwest::header::HeaderMap;
use serde_json::{Value, json};

use super::process::ServerProcess;

/// The credentials of a request.
#[derive(Clone, Default)]
pub struct Account {
    pub token: Option<String>,
    pub sync_token: Option<String>,
}

impl Account {
    pub fn with_sync_token(&self, sync_token: Option<&str>) -> Self {
        Self {
            token: self.token.clone(),
            sync_token: sync_token.map(str::to_owned),
        }
    }

    pub fn without_jwt(&self) -> Self {
        Self {
            token: None,
            sync_token: self.sync_token.clone(),
        }
    }
}

pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub text: String,
}

impl ApiResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        Self::try_receive(request).await.unwrap()
    }

    pub async fn try_receive(request: RequestBuilder) -> reqwest::Result<Self> {
        let response = request.send().await?;
        Ok(Self {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            text: response.text().await?,
        })
    }

    /// Returns the body, which is `null` if it is not JSON.
    #[track_caller]
    pub fn assert_success(&self) -> Value {
        assert!(self.status < 300, "status {}: {}", self.status, self.text);
        serde_json::from_str(&self.text).unwrap_or_default()
    }

    /// Returns the error's `data`.
    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) -> Value {
        assert_eq!(self.status, expected_status, "{}", self.text);
        let body: Value = serde_json::from_str(&self.text).unwrap();
        assert_eq!(body["code"], expected_code);
        assert!(body["message"].is_string());
        body["data"].clone()
    }

    #[track_caller]
    pub fn get_etag(&self) -> String {
        self.assert_success()["etag"].as_str().unwrap().to_owned()
    }

    #[track_caller]
    pub fn get_blob(&self) -> Vec<u8> {
        base64_simd::STANDARD
            .decode_to_vec(self.assert_success()["blob"].as_str().unwrap())
            .unwrap()
    }
}

pub fn build_put_body(if_match: Option<&str>, blob: &[u8]) -> Value {
    json!({ "ifMatch": if_match, "blob": base64_simd::STANDARD.encode_to_string(blob) })
}

impl ServerProcess {
    pub async fn get(&self, path: &str) -> ApiResponse {
        ApiResponse::receive(
            self.http_client
                .get(format!("http://{}{path}", self.address)),
        )
        .await
    }

    /// `procedure` is the path after `/api/v1/`.
    pub fn build_post(&self, account: &Account, procedure: &str) -> RequestBuilder {
        let mut request = self
            .http_client
            .post(format!("http://{}/api/v1/{procedure}", self.address));
        if let Some(token) = &account.token {
            request = request.bearer_auth(token);
        }
        if let Some(sync_token) = &account.sync_token {
            request = request.header("X-Sync-Token", sync_token);
        }
        request
    }

    pub async fn post(&self, procedure: &str, body: Value) -> ApiResponse {
        self.post_as(&Account::default(), procedure, body).await
    }

    pub async fn post_as(&self, account: &Account, procedure: &str, body: Value) -> ApiResponse {
        ApiResponse::receive(self.build_post(account, procedure).json(&body)).await
    }

    pub async fn get_vault(&self, account: &Account) -> ApiResponse {
        self.post_as(account, "sync/get", json!({})).await
    }

    pub async fn put_blob(
        &self,
        account: &Account,
        if_match: Option<&str>,
        blob: &[u8],
    ) -> ApiResponse {
        self.post_as(account, "sync/put", build_put_body(if_match, blob))
            .await
    }

    pub async fn is_premium(&self, account: &Account) -> bool {
        let response = self.post_as(account, "entitlement/get", json!({})).await;
        response.assert_success()["isPremium"].as_bool().unwrap()
    }
}
