use std::time::{Duration, Instant};

use diesel::PgConnection;
use diesel::r2d2::{ConnectionManager, Error, ManageConnection};

/// A connection that completed a query this recently is checked out without a ping.
const PING_AFTER_IDLE: Duration = Duration::from_secs(1);

pub struct TrackedConnection {
    pub connection: PgConnection,
    pub last_used_at: Instant,
    /// When false, the pool closes the connection instead of reusing it.
    pub is_reusable: bool,
}

/// Diesel's manager pings on every checkout, which doubles the round trips of most requests.
/// This one pings idle connections only, and discards a connection after a failure.
pub struct TrackedConnectionManager(pub ConnectionManager<PgConnection>);

impl ManageConnection for TrackedConnectionManager {
    type Connection = TrackedConnection;
    type Error = Error;

    fn connect(&self) -> Result<TrackedConnection, Error> {
        Ok(TrackedConnection {
            connection: self.0.connect()?,
            last_used_at: Instant::now(),
            is_reusable: true,
        })
    }

    fn is_valid(&self, tracked: &mut TrackedConnection) -> Result<(), Error> {
        if tracked.last_used_at.elapsed() < PING_AFTER_IDLE {
            return Ok(());
        }
        self.0.is_valid(&mut tracked.connection)
    }

    fn has_broken(&self, tracked: &mut TrackedConnection) -> bool {
        !tracked.is_reusable || self.0.has_broken(&mut tracked.connection)
    }
}
