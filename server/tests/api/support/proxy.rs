use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use url::Url;

/// A TCP proxy in front of PostgreSQL, which simulates an outage for one test only.
pub struct DatabaseProxy {
    pub url: String,
    is_available: watch::Sender<bool>,
}

impl DatabaseProxy {
    pub async fn start(database_url: &Url) -> Self {
        let upstream = database_url.socket_addrs(|| Some(5432)).unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = database_url.clone();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();

        let (is_available, receiver) = watch::channel(true);
        tokio::spawn(async move {
            while let Ok((mut client, _)) = listener.accept().await {
                let mut server = TcpStream::connect(&*upstream).await.unwrap();
                let mut receiver = receiver.clone();
                tokio::spawn(async move {
                    tokio::select! {
                        biased;
                        _ = receiver.wait_for(|is_available| !is_available) => {}
                        _ = copy_bidirectional(&mut client, &mut server) => {}
                    }
                });
            }
        });
        Self {
            url: url.into(),
            is_available,
        }
    }

    /// While unavailable, existing and new connections are closed.
    pub fn set_available(&self, is_available: bool) {
        self.is_available.send_replace(is_available);
    }
}
