//! Scheduled work. Every instance runs it; row locks assign each row to one instance.

use actix_web::web;
use anyhow::Context;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::db::{jobs, rate_limits, sign_in_codes, subscriptions};
use crate::error::ApiResult;
use crate::state::AppState;

pub async fn start_scheduler(
    state: web::Data<AppState>,
    schedule: &str,
) -> anyhow::Result<JobScheduler> {
    let job = Job::new_async(schedule, move |_, _| Box::pin(run_jobs(state.clone())))
        .with_context(|| {
            format!("JOB_SCHEDULE must be a six-field cron expression, received `{schedule}`")
        })?;
    let scheduler = JobScheduler::new().await?;
    scheduler.add(job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

async fn run_jobs(state: web::Data<AppState>) {
    log_failure("delete_expired_rows", delete_expired_rows(&state).await);
    log_failure("delete_due_accounts", delete_due_accounts(&state).await);
    log_failure("refresh_subscriptions", refresh_subscriptions(&state).await);
}

fn log_failure(job: &str, result: ApiResult<()>) {
    if let Err(error) = result {
        let cause = error.get_cause().unwrap_or_else(|| error.to_string());
        tracing::warn!(job, cause, "job failed");
    }
}

async fn delete_expired_rows(state: &AppState) -> ApiResult<()> {
    state
        .database
        .run(sign_in_codes::delete_expired_codes)
        .await?;
    state
        .database
        .run(rate_limits::delete_expired_counters)
        .await
}

async fn delete_due_accounts(state: &AppState) -> ApiResult<()> {
    while state.database.run(jobs::delete_next_due_account).await? {
        tracing::info!("deleted an account on schedule");
    }
    Ok(())
}

async fn refresh_subscriptions(state: &AppState) -> ApiResult<()> {
    while let Some(id) = state
        .database
        .run(subscriptions::claim_next_due_subscription)
        .await?
    {
        // A failure leaves the row as it is, so an outage never ends a subscription.
        let result = match state.stores.fetch_subscription(id).await {
            Ok(subscription) => {
                let query = move |connection: &mut _| {
                    subscriptions::update_subscription(connection, &subscription)
                };
                state.database.run(query).await
            }
            Err(error) => Err(error),
        };
        log_failure("refresh_subscriptions", result);
    }
    Ok(())
}
