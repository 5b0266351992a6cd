//! The Sixfold server. With no argument it serves the API; `openapi` prints the OpenAPI document.

#[cfg(all(target_os = "linux", target_env = "gnu"))]
mod allocator;
mod auth;
mod breach_dataset;
mod config;
mod db;
mod error;
mod http;
mod jobs;
mod mail;
mod notifications;
mod routes;
mod server;
mod state;
mod stores;
mod transfer_budget;

use std::process::ExitCode;

use tracing_subscriber::EnvFilter;

#[actix_web::main]
async fn main() -> ExitCode {
    #[cfg(all(target_os = "linux", target_env = "gnu"))]
    allocator::configure_allocator();
    initialize_logging();
    match run_command(std::env::args().nth(1).as_deref()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            tracing::error!("{error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Option<&str>) -> anyhow::Result<()> {
    match command {
        None => server::run_server(config::Config::from_env()?).await,
        Some("openapi") => {
            println!("{}", http::openapi::build_document().to_pretty_json()?);
            Ok(())
        }
        Some(other) => anyhow::bail!("command must be absent or `openapi`, received `{other}`"),
    }
}

fn initialize_logging() {
    let filter = EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| EnvFilter::new("warn,sixfold_server=info"));
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_env_filter(filter)
        .init();
}
