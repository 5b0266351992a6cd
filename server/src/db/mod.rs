//! The connection pool, and one module of queries for each table.

pub mod accounts;
mod connection_manager;
pub mod jobs;
mod prepared_update;
pub mod rate_limits;
mod schema;
pub mod sign_in_codes;
pub mod subscriptions;
pub mod vaults;

use std::sync::Arc;
use std::time::{Duration, Instant};

use anyhow::{Context, anyhow};
use diesel::connection::SimpleConnection;
use diesel::prelude::*;
use diesel::r2d2::{ConnectionManager, Pool};
use diesel::sql_types::Text;
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};
use secrecy::{ExposeSecret, SecretString};
use tokio::sync::Semaphore;
use url::Url;

use self::connection_manager::TrackedConnectionManager;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};

/// Its payload is the id of an account whose vault changed or that was deleted.
pub const ACCOUNT_CHANNEL: &str = "account_changed";

const MIGRATIONS: EmbeddedMigrations = embed_migrations!();
/// Any value that is the same on all instances.
const MIGRATION_LOCK_ID: i64 = 6;
const CHECKOUT_TIMEOUT: Duration = Duration::from_secs(2);
const QUERY_TIMEOUT: Duration = Duration::from_secs(5);
const LARGE_TRANSFER_TIMEOUT: Duration = Duration::from_secs(30);
const LARGE_TRANSFER_BYTE_COUNT: usize = 2 * 1024 * 1024;
/// Without these, libpq waits for minutes or hours on a host that stopped responding.
const DEFAULT_CONNECTION_PARAMETERS: [(&str, &str); 4] = [
    ("connect_timeout", "5"),
    ("keepalives_idle", "10"),
    ("keepalives_interval", "5"),
    ("tcp_user_timeout", "20000"),
];

#[diesel::declare_sql_function]
extern "SQL" {
    /// Returns `void`, which has the same wire format as empty text.
    fn pg_notify(channel: Text, payload: Text) -> Text;
}

pub struct Database {
    url: SecretString,
    pool: Pool<TrackedConnectionManager>,
    /// One permit for each connection, so that waiting requests occupy no thread.
    permits: Arc<Semaphore>,
}

impl Database {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let url = add_default_parameters(&config.database_url)?;
        let pool_size = config.database_pool_size;
        let pool = Pool::builder()
            .max_size(pool_size.into())
            .min_idle(Some(0))
            .connection_timeout(CHECKOUT_TIMEOUT)
            .build_unchecked(TrackedConnectionManager(ConnectionManager::new(
                url.expose_secret(),
            )));
        let permits = Arc::new(Semaphore::new(pool_size.into()));
        Ok(Self { url, pool, permits })
    }

    pub fn open_dedicated_connection(&self) -> anyhow::Result<PgConnection> {
        PgConnection::establish(self.url.expose_secret()).context("cannot connect to DATABASE_URL")
    }

    pub fn run_migrations(&self) -> anyhow::Result<()> {
        let mut connection = self.open_dedicated_connection()?;
        // Serialises instances that start together. Closing the connection releases the lock.
        connection.batch_execute(&format!("SELECT pg_advisory_lock({MIGRATION_LOCK_ID})"))?;
        connection
            .run_pending_migrations(MIGRATIONS)
            .map_err(|error| anyhow!("migration failed: {error}"))?;
        Ok(())
    }

    /// Runs `query` on a pooled connection, off the worker thread.
    pub async fn run<T: Send + 'static>(
        &self,
        query: impl FnOnce(&mut PgConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        self.run_transfer(0, query).await
    }

    /// Like `run`, for a `query` that reads or writes `byte_count` bytes.
    pub async fn run_transfer<T: Send + 'static>(
        &self,
        byte_count: usize,
        query: impl FnOnce(&mut PgConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let is_large = byte_count > LARGE_TRANSFER_BYTE_COUNT;
        let timeout = if is_large {
            LARGE_TRANSFER_TIMEOUT
        } else {
            QUERY_TIMEOUT
        };
        let pool = self.pool.clone();

        let execution = async {
            let permit = self
                .permits
                .clone()
                .acquire_owned()
                .await
                .map_err(ApiError::internal)?;
            let task = tokio::task::spawn_blocking(move || {
                let _permit = permit;
                let mut tracked = pool
                    .get()
                    .map_err(|error| ApiError::unavailable("database", error))?;
                let result = query(&mut tracked.connection);
                tracked.last_used_at = Instant::now();
                // libpq never shrinks a connection's buffers, so close it after a large transfer.
                tracked.is_reusable =
                    !is_large && !matches!(result, Err(ApiError::Unavailable { .. }));
                result
            });
            task.await.map_err(ApiError::internal)?
        };
        tokio::time::timeout(timeout, execution)
            .await
            .map_err(|elapsed| ApiError::unavailable("database", elapsed))?
    }
}

pub fn ping_database(connection: &mut PgConnection) -> ApiResult<()> {
    Ok(connection.batch_execute("SELECT 1")?)
}

fn add_default_parameters(url: &SecretString) -> anyhow::Result<SecretString> {
    let mut url =
        Url::parse(url.expose_secret()).context("DATABASE_URL must be a postgres:// URL")?;
    for (name, value) in DEFAULT_CONNECTION_PARAMETERS {
        if !url
            .query_pairs()
            .any(|(existing_name, _)| existing_name == name)
        {
            url.query_pairs_mut().append_pair(name, value);
        }
    }
    Ok(String::from(url).into())
}
