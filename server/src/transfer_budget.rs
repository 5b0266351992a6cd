//! Bounds the memory that concurrent uploads and downloads of large blobs occupy.

use std::sync::Arc;
use std::time::Duration;

use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use crate::error::{ApiError, ApiResult};

/// Transfers up to this size need no reservation, so that they never queue behind large ones.
pub const MAX_UNRESERVED_BYTE_COUNT: usize = 256 * 1024;
/// A transfer occupies about three times its reservation, in the copies of Diesel and libpq.
const CAPACITY_BYTE_COUNT: usize = 72 * 1024 * 1024;
const RESERVATION_TIMEOUT: Duration = Duration::from_secs(30);

pub struct TransferBudget(Arc<Semaphore>);

impl Default for TransferBudget {
    fn default() -> Self {
        Self(Arc::new(Semaphore::new(CAPACITY_BYTE_COUNT)))
    }
}

impl TransferBudget {
    /// Waits until `byte_count` bytes are free. Dropping the permit releases them.
    pub async fn reserve_bytes(&self, byte_count: usize) -> ApiResult<OwnedSemaphorePermit> {
        let permit_count = u32::try_from(byte_count).map_err(ApiError::internal)?;
        tokio::time::timeout(
            RESERVATION_TIMEOUT,
            self.0.clone().acquire_many_owned(permit_count),
        )
        .await
        .map_err(|elapsed| ApiError::unavailable("transfer capacity", elapsed))?
        .map_err(ApiError::internal)
    }
}

#[cfg(test)]
mod tests {
    use futures_util::FutureExt;

    use super::*;

    #[tokio::test]
    async fn delays_a_reservation_until_bytes_are_released() {
        let budget = TransferBudget::default();
        let permit = budget.reserve_bytes(CAPACITY_BYTE_COUNT).await.unwrap();
        assert!(budget.reserve_bytes(1).now_or_never().is_none());

        drop(permit);

        assert!(budget.reserve_bytes(1).await.is_ok());
    }
}
