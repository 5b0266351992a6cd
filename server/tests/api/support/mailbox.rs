use std::io;
use std::sync::{Arc, Mutex};

use mail_parser::MessageParser;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

#[derive(Clone, Copy, Default, PartialEq)]
pub enum SmtpMode {
    #[default]
    Accepting,
    /// Accepts the connection and never replies.
    Silent,
    /// Replies to `RCPT` with an error that quotes the address.
    Rejecting,
}

#[derive(Clone)]
pub struct Email {
    pub recipient: String,
    pub subject: String,
    pub text: String,
}

#[derive(Default)]
struct MailboxState {
    mode: SmtpMode,
    emails: Vec<Email>,
}

/// A minimal SMTP server.
pub struct Mailbox {
    pub url: String,
    state: Arc<Mutex<MailboxState>>,
}

impl Mailbox {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let state = Arc::<Mutex<MailboxState>>::default();
        let server_state = state.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, server_state.clone()));
            }
        });
        Self { url, state }
    }

    pub fn set_mode(&self, mode: SmtpMode) {
        self.state.lock().unwrap().mode = mode;
    }

    pub fn get_emails(&self) -> Vec<Email> {
        self.state.lock().unwrap().emails.clone()
    }

    pub fn get_latest_email(&self) -> Email {
        self.get_emails().pop().expect("mailbox is empty")
    }

    pub fn get_latest_code(&self) -> String {
        let text = self.get_latest_email().text;
        let is_code = |line: &&str| line.len() == 6 && line.parse::<u32>().is_ok();
        text.lines()
            .find(is_code)
            .expect("email has no code")
            .to_owned()
    }
}

async fn serve_connection(stream: TcpStream, state: Arc<Mutex<MailboxState>>) -> io::Result<()> {
    let mode = state.lock().unwrap().mode;
    if mode == SmtpMode::Silent {
        return std::future::pending().await;
    }
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;

    while let Some(command) = lines.next_line().await? {
        if command.starts_with("RCPT") && mode == SmtpMode::Rejecting {
            writer
                .write_all(format!("451 rejected {command}\r\n").as_bytes())
                .await?;
            continue;
        }
        if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut source = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                source += &format!("{line}\r\n");
            }
            state.lock().unwrap().emails.push(parse_email(&source));
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}

fn parse_email(source: &str) -> Email {
    let message = MessageParser::default().parse(source).unwrap();
    Email {
        recipient: message
            .to()
            .unwrap()
            .first()
            .unwrap()
            .address()
            .unwrap()
            .to_owned(),
        subject: message.subject().unwrap().to_owned(),
        text: message.body_text(0).unwrap().into_owned(),
    }
}
