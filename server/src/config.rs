use std::env::{self, VarError};
use std::fmt::Display;
use std::net::{IpAddr, Ipv4Addr, SocketAddr};
use std::num::NonZeroU16;
use std::path::{Path, PathBuf};
use std::str::FromStr;

use anyhow::{Context, anyhow, bail};
use ipnet::IpNet;
use secrecy::SecretString;
use url::Url;

const DEFAULT_LISTEN_ADDRESS: SocketAddr = SocketAddr::new(IpAddr::V4(Ipv4Addr::LOCALHOST), 8080);
const DEFAULT_POOL_SIZE: u16 = 10;
const DEFAULT_REQUESTS_PER_IP_PER_HOUR: u16 = 60;
const DEFAULT_JOB_SCHEDULE: &str = "0 */10 * * * *";

/// The environment variables of docs/server.md.
pub struct Config {
    pub database_url: SecretString,
    pub database_pool_size: u16,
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

    pub listen_address: SocketAddr,
    pub trusted_proxies: Vec<IpNet>,
    pub requests_per_ip_per_hour: u16,
    pub static_directory: PathBuf,
    pub breach_dataset_path: PathBuf,
    /// A cron expression with six fields, seconds first.
    pub job_schedule: String,
}

impl Config {
    pub fn from_env() -> anyhow::Result<Self> {
        let static_directory =
            read_optional("STATIC_DIRECTORY")?.unwrap_or(PathBuf::from("static"));
        Ok(Self {
            database_url: read_secret("DATABASE_URL")?,
            database_pool_size: read_optional("DATABASE_POOL_SIZE")?
                .map_or(DEFAULT_POOL_SIZE, NonZeroU16::get),
            auth_secret: read_secret("AUTH_SECRET")?,
            smtp_url: read_secret("SMTP_URL")?,
            mail_from: read_required("MAIL_FROM")?,

            app_store_root_certificate_path: read_required("APP_STORE_ROOT_CERTIFICATE_PATH")?,
            app_store_private_key_path: read_required("APP_STORE_PRIVATE_KEY_PATH")?,
            app_store_key_id: read_required("APP_STORE_KEY_ID")?,
            app_store_issuer_id: read_required("APP_STORE_ISSUER_ID")?,
            app_store_app_id: read_required("APP_STORE_APP_ID")?,
            app_store_api_url: read_optional("APP_STORE_API_URL")?,
            google_play_service_account_path: read_required("GOOGLE_PLAY_SERVICE_ACCOUNT_PATH")?,
            google_play_api_url: read_optional("GOOGLE_PLAY_API_URL")?,

            listen_address: read_optional("LISTEN_ADDRESS")?.unwrap_or(DEFAULT_LISTEN_ADDRESS),
            trusted_proxies: read_networks("TRUSTED_PROXIES")?,
            requests_per_ip_per_hour: read_optional("REQUESTS_PER_IP_PER_HOUR")?
                .map_or(DEFAULT_REQUESTS_PER_IP_PER_HOUR, NonZeroU16::get),
            breach_dataset_path: read_optional("BREACH_DATASET_PATH")?
                .unwrap_or(static_directory.join("breached-passwords.txt")),
            static_directory,
            job_schedule: read_optional("JOB_SCHEDULE")?.unwrap_or(DEFAULT_JOB_SCHEDULE.to_owned()),
        })
    }
}

/// Reads the file that the environment variable `variable_name` points to.
pub fn read_configured_file(variable_name: &str, path: &Path) -> anyhow::Result<Vec<u8>> {
    std::fs::read(path).with_context(|| format!("cannot read {variable_name} {}", path.display()))
}

/// An empty variable counts as unset.
fn read_optional<T: FromStr<Err: Display>>(name: &str) -> anyhow::Result<Option<T>> {
    match env::var(name) {
        Ok(value) if !value.is_empty() => value
            .parse()
            .map(Some)
            .map_err(|error| anyhow!("{name} is invalid ({error}), received `{value}`")),
        Ok(_) | Err(VarError::NotPresent) => Ok(None),
        Err(VarError::NotUnicode(_)) => bail!("{name} must be UTF-8"),
    }
}

fn read_required<T: FromStr<Err: Display>>(name: &str) -> anyhow::Result<T> {
    read_optional(name)?.with_context(|| format!("{name} must be set"))
}

/// Parsing a `String` cannot fail, so no error quotes the value.
fn read_secret(name: &str) -> anyhow::Result<SecretString> {
    read_required::<String>(name).map(SecretString::from)
}

fn read_networks(name: &str) -> anyhow::Result<Vec<IpNet>> {
    let list: String = read_optional(name)?.unwrap_or_default();
    list.split_terminator(',')
        .map(str::trim)
        .map(|entry| {
            let network = entry
                .parse()
                .or_else(|_| entry.parse::<IpAddr>().map(IpNet::from));
            network.with_context(|| {
                format!("{name} must list IP addresses or networks, received `{entry}`")
            })
        })
        .collect()
}
