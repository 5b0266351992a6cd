use std::time::Duration;

use actix_web::{App, HttpServer, middleware, web};
use anyhow::{Context, ensure};
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;

use crate::config::Config;
use crate::state::AppState;
use crate::{http, jobs, notifications, routes};

const SHUTDOWN_TIMEOUT_SECONDS: u64 = 20;
/// Exceeds the usual 60 s idle timeout of a proxy, which would otherwise send requests on
/// connections that the server is closing.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(75);
/// How long the rest of a rejected request's body is discarded. Closing the socket at once would
/// reset the connection before the client has read the status.
const LINGER_TIMEOUT: Duration = Duration::from_secs(5);

/// Serves the API until SIGTERM or SIGINT, then completes the requests in progress.
pub async fn run_server(config: Config) -> anyhow::Result<()> {
    let static_directory = config.static_directory.clone();
    ensure!(
        static_directory.is_dir(),
        "STATIC_DIRECTORY must be a directory, received {}",
        static_directory.display()
    );
    let state = web::Data::new(AppState::new(&config)?);
    state.database.run_migrations()?;
    cancel_on_signal(state.shutdown.clone())?;
    notifications::spawn_listener(state.clone());
    let mut scheduler = jobs::start_scheduler(state.clone(), &config.job_schedule).await?;

    let shutdown = state.shutdown.clone();
    let server = HttpServer::new(move || {
        App::new()
            .app_data(state.clone())
            .app_data(http::json::build_json_config())
            .wrap(middleware::from_fn(http::middleware::finalize_response))
            .configure(routes::configure_routes)
            .service(actix_files::Files::new("/", &static_directory))
    })
    .tcp_nodelay(true)
    .keep_alive(KEEP_ALIVE_TIMEOUT)
    .client_disconnect_timeout(LINGER_TIMEOUT)
    .shutdown_signal(shutdown.cancelled_owned())
    .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
    .bind(config.listen_address)
    .with_context(|| format!("cannot bind LISTEN_ADDRESS {}", config.listen_address))?;

    tracing::info!(address = %server.addrs()[0], "listening");
    server.run().await?;
    scheduler.shutdown().await?;
    tracing::info!("stopped");
    Ok(())
}

fn cancel_on_signal(shutdown: CancellationToken) -> std::io::Result<()> {
    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    tokio::spawn(async move {
        tokio::select! {
            _ = terminate.recv() => {}
            _ = interrupt.recv() => {}
        }
        shutdown.cancel();
    });
    Ok(())
}
