use ipnet::IpNet;
use tokio_util::sync::CancellationToken;

use crate::auth::keys::AuthKeys;
use crate::breach_dataset::BreachDataset;
use crate::config::Config;
use crate::db::Database;
use crate::mail::Mailer;
use crate::notifications::NotificationHub;
use crate::stores::Stores;
use crate::transfer_budget::TransferBudget;

/// What the handlers and jobs of one instance share.
pub struct AppState {
    pub keys: AuthKeys,
    pub mailer: Mailer,
    pub stores: Stores,
    pub breach_dataset: BreachDataset,
    pub database: Database,
    pub notification_hub: NotificationHub,
    pub transfer_budget: TransferBudget,
    pub trusted_proxies: Vec<IpNet>,
    pub requests_per_ip_per_hour: i32,
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        Ok(Self {
            keys: AuthKeys::new(&config.auth_secret)?,
            mailer: Mailer::new(config)?,
            stores: Stores::new(config)?,
            breach_dataset: BreachDataset::open(&config.breach_dataset_path)?,
            database: Database::new(config)?,
            notification_hub: NotificationHub::default(),
            transfer_budget: TransferBudget::default(),
            trusted_proxies: config.trusted_proxies.clone(),
            requests_per_ip_per_hour: config.requests_per_ip_per_hour.into(),
            shutdown: CancellationToken::new(),
        })
    }
}
