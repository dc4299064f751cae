//! A minimal SMTP listener that records what it receives.

use std::sync::{Arc, Mutex};

use mail_parser::{Address, MessageParser};
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

#[derive(Debug)]
pub struct ReceivedEmail {
    pub recipient: String,
    pub reply_to: Option<String>,
    pub subject: String,
    pub text: String,
    pub html: String,
}

impl ReceivedEmail {
    pub fn get_first_link(&self) -> &str {
        self.text.lines().find(|line| line.contains("://")).unwrap()
    }
}

#[derive(Default)]
pub struct SmtpListener {
    pub emails: Mutex<Vec<ReceivedEmail>>,
    /// Replaces the positive reply to `RCPT TO`.
    pub recipient_error: Mutex<Option<&'static str>>,
}

impl SmtpListener {
    /// Returns the listener and its URL.
    pub async fn start() -> (Arc<Self>, String) {
        let socket = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", socket.local_addr().unwrap());
        let listener = Arc::new(Self::default());
        let task_listener = listener.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = socket.accept().await {
                tokio::spawn(task_listener.clone().serve_connection(stream));
            }
        });
        (listener, url)
    }

    async fn serve_connection(self: Arc<Self>, stream: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 ready\r\n").await?;

        while let Some(command) = lines.next_line().await? {
            if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                let mut source = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    source += &format!("{}\r\n", line.strip_prefix('.').unwrap_or(&line));
                }
                self.emails.lock().unwrap().push(parse_email(&source));
            }
            let error =
                self.recipient_error.lock().unwrap().filter(|_| command.starts_with("RCPT"));
            writer.write_all(format!("{}\r\n", error.unwrap_or("250 ok")).as_bytes()).await?;
        }
        Ok(())
    }
}

fn parse_email(source: &str) -> ReceivedEmail {
    let message = MessageParser::default().parse(source).unwrap();
    let get_address = |header: Option<&Address>| Some(header?.first()?.address()?.to_owned());
    ReceivedEmail {
        recipient: get_address(message.to()).unwrap(),
        reply_to: get_address(message.reply_to()),
        subject: message.subject().unwrap().to_owned(),
        text: message.body_text(0).unwrap().replace("\r\n", "\n"),
        html: message.body_html(0).unwrap().into_owned(),
    }
}
