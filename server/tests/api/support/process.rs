use std::collections::HashMap;
use std::net::SocketAddr;
use std::process::{Child, Command, ExitStatus};

use serde_json::Value;
use tempfile::NamedTempFile;

use super::wait_until;

pub const BINARY_PATH: &str = env!("CARGO_BIN_EXE_sixfold-server");

/// One instance of the server, killed on drop.
pub struct ServerProcess {
    pub address: SocketAddr,
    pub http_client: reqwest::Client,
    child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    /// Returns the log as the error if the server exits instead of listening.
    pub async fn start(environment: &HashMap<String, String>) -> Result<Self, String> {
        let log_file = NamedTempFile::new().unwrap();
        let mut child = Command::new(BINARY_PATH)
            .env_clear()
            .envs(environment)
            .stdout(log_file.reopen().unwrap())
            .spawn()
            .unwrap();

        let read_log = || std::fs::read_to_string(&log_file).unwrap();
        wait_until(async || {
            find_address(&read_log()).is_some() || child.try_wait().unwrap().is_some()
        })
        .await;
        let address = find_address(&read_log()).ok_or_else(read_log)?;
        let http_client = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .build()
            .unwrap();
        Ok(Self {
            address,
            http_client,
            child,
            log_file,
        })
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(&self.log_file).unwrap()
    }

    /// `signal_name` is an argument of kill(1), such as `TERM`.
    pub fn send_signal(&self, signal_name: &str) {
        let command = format!("kill -s {signal_name} {}", self.child.id());
        assert!(
            Command::new("sh")
                .args(["-c", &command])
                .status()
                .unwrap()
                .success()
        );
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_until(async || self.child.try_wait().unwrap().is_some()).await;
        self.child.wait().unwrap()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
        if std::thread::panicking() {
            eprintln!("server log:\n{}", self.read_log());
        }
    }
}

fn find_address(log: &str) -> Option<SocketAddr> {
    log.lines()
        .filter_map(|line| serde_json::from_str::<Value>(line).ok())
        .find_map(|entry| entry["address"].as_str()?.parse().ok())
}
