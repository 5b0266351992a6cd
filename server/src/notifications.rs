//! Relays PostgreSQL notifications about an account to its WebSockets on this instance.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};
use std::thread;
use std::time::Duration;

use actix_web::web;
use diesel::connection::SimpleConnection;
use tokio::sync::watch;
use uuid::Uuid;

use crate::db::ACCOUNT_CHANNEL;
use crate::state::AppState;

/// Diesel exposes no socket to wait on, so the listener polls.
const POLL_INTERVAL: Duration = Duration::from_millis(50);
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Default)]
pub struct NotificationHub {
    senders: Mutex<HashMap<Uuid, watch::Sender<()>>>,
}

pub struct AccountSubscription<'a> {
    hub: &'a NotificationHub,
    account_id: Uuid,
    receiver: watch::Receiver<()>,
}

impl NotificationHub {
    pub fn subscribe_to_account(&self, account_id: Uuid) -> AccountSubscription<'_> {
        let receiver = self
            .lock_senders()
            .entry(account_id)
            .or_default()
            .subscribe();
        AccountSubscription {
            hub: self,
            account_id,
            receiver,
        }
    }

    fn notify_account(&self, account_id: Uuid) {
        if let Some(sender) = self.lock_senders().get(&account_id) {
            sender.send_replace(());
        }
    }

    fn notify_all_accounts(&self) {
        for sender in self.lock_senders().values() {
            sender.send_replace(());
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, watch::Sender<()>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl AccountSubscription<'_> {
    pub async fn wait_for_change(&mut self) {
        self.receiver
            .changed()
            .await
            .expect("the hub retains a sender while it has a subscription");
    }
}

impl Drop for AccountSubscription<'_> {
    fn drop(&mut self) {
        let mut senders = self.hub.lock_senders();
        // Release the receiver under the lock, so that concurrent drops count each other.
        self.receiver = watch::channel(()).1;
        if senders
            .get(&self.account_id)
            .is_some_and(watch::Sender::is_closed)
        {
            senders.remove(&self.account_id);
        }
    }
}

pub fn spawn_listener(state: web::Data<AppState>) {
    thread::spawn(move || {
        while let Err(error) = relay_notifications(&state) {
            tracing::warn!(%error, "notification listener disconnected");
            thread::sleep(RECONNECT_DELAY);
        }
    });
}

fn relay_notifications(state: &AppState) -> anyhow::Result<()> {
    let mut connection = state.database.open_dedicated_connection()?;
    connection.batch_execute(&format!("LISTEN {ACCOUNT_CHANNEL}"))?;
    // Notifications sent while there was no listener are lost.
    state.notification_hub.notify_all_accounts();

    while !state.shutdown.is_cancelled() {
        for notification in connection.notifications_iter() {
            state
                .notification_hub
                .notify_account(notification?.payload.parse()?);
        }
        thread::sleep(POLL_INTERVAL);
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn removes_an_account_with_its_last_subscription() {
        let hub = NotificationHub::default();
        let first = hub.subscribe_to_account(Uuid::nil());
        let second = hub.subscribe_to_account(Uuid::nil());

        drop(first);
        assert_eq!(hub.lock_senders().len(), 1);
        drop(second);
        assert_eq!(hub.lock_senders().len(), 0);
    }
}
