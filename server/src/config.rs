use std::net::{IpAddr, Ipv4Addr, SocketAddr};
use std::num::{NonZeroU16, NonZeroU32};
use std::path::{Path, PathBuf};

use anyhow::{Context, anyhow};
use ipnet::IpNet;
use secrecy::SecretString;
use serde::Deserialize;
use url::Url;

/// Each field is read from the environment variable of the same name in upper case.
#[derive(Debug, Deserialize)]
pub struct Config {
    pub database_url: SecretString,
    pub auth_secret: SecretString,
    pub smtp_url: SecretString,
    pub mail_from: String,

    pub app_store_root_certificate_path: PathBuf,
    pub app_store_private_key_path: PathBuf,
    pub app_store_key_id: String,
    pub app_store_issuer_id: String,
    pub app_store_app_id: i64,
    /// Replaces the origin of both App Store environments.
    pub app_store_api_url: Option<Url>,

    pub google_play_service_account_path: PathBuf,
    pub google_play_api_url: Option<Url>,

    #[serde(default = "get_default_listen_address")]
    pub listen_address: SocketAddr,
    #[serde(default = "get_default_pool_size")]
    pub database_pool_size: NonZeroU32,
    #[serde(default)]
    pub trusted_proxies: Vec<IpNet>,
    #[serde(default = "get_default_ip_limit")]
    pub requests_per_ip_per_hour: NonZeroU16,
    #[serde(default = "get_default_static_directory")]
    pub static_directory: PathBuf,
    pub breach_dataset_path: Option<PathBuf>,
    /// A cron expression with six fields, seconds first.
    #[serde(default = "get_default_job_schedule")]
    pub job_schedule: String,
}

impl Config {
    pub fn from_env() -> anyhow::Result<Self> {
        envy::from_env().map_err(|error| match error {
            envy::Error::MissingValue(field) => anyhow!("{} must be set", field.to_uppercase()),
            envy::Error::Custom(message) => anyhow!("invalid environment variable: {message}"),
        })
    }

    pub fn get_breach_dataset_path(&self) -> PathBuf {
        self.breach_dataset_path
            .clone()
            .unwrap_or_else(|| self.static_directory.join("breached-passwords.txt"))
    }
}

/// Reads the file that the environment variable `variable_name` points to.
pub fn read_configured_file(variable_name: &str, path: &Path) -> anyhow::Result<Vec<u8>> {
    std::fs::read(path).with_context(|| format!("cannot read {variable_name} {}", path.display()))
}

fn get_default_listen_address() -> SocketAddr {
    SocketAddr::new(IpAddr::V4(Ipv4Addr::LOCALHOST), 8080)
}

fn get_default_pool_size() -> NonZeroU32 {
    const { NonZeroU32::new(10).unwrap() }
}

fn get_default_ip_limit() -> NonZeroU16 {
    const { NonZeroU16::new(60).unwrap() }
}

fn get_default_static_directory() -> PathBuf {
    PathBuf::from("static")
}

fn get_default_job_schedule() -> String {
    "0 */10 * * * *".to_owned()
}
