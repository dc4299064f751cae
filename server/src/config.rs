//! Server configuration, read from the environment.

use std::net::{IpAddr, SocketAddr};
use std::path::PathBuf;

use anyhow::{Context, ensure};
use lettre::message::Mailbox;
use sqlx::mysql::{MySqlConnectOptions, MySqlSslMode};
use url::Url;

#[derive(Clone, clap::Parser)]
pub struct Config {
    /// MySQL connection URL. A remote host requires `?ssl-mode=verify_identity`.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// SMTP connection URL. A remote host requires `smtps://` or `?tls=required`.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// Sender of every email.
    #[arg(long, env, default_value = "Muster <muster@localhost>")]
    pub mail_from: Mailbox,

    /// Listen address. A non-loopback address requires a TLS certificate.
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// Origin of the links in emails and of calendar feeds.
    #[arg(long, env, default_value = "http://127.0.0.1:8080")]
    pub public_url: Url,

    /// Directory that stores uploaded files.
    #[arg(long, env, default_value = "uploads")]
    pub upload_directory: PathBuf,

    /// PEM file with the certificate chain.
    #[arg(long, env)]
    pub tls_certificate_path: Option<PathBuf>,

    /// PEM file with the private key.
    #[arg(long, env)]
    pub tls_key_path: Option<PathBuf>,
}

impl Config {
    /// Fails if any connection would be plaintext outside the loopback interface.
    pub fn validate(&self) -> anyhow::Result<()> {
        ensure!(
            self.tls_certificate_path.is_some() == self.tls_key_path.is_some(),
            "TLS_CERTIFICATE_PATH and TLS_KEY_PATH must be set together"
        );
        ensure!(
            self.bind_address.ip().is_loopback() || self.tls_key_path.is_some(),
            "BIND_ADDRESS {} is not a loopback address: set TLS_CERTIFICATE_PATH and TLS_KEY_PATH",
            self.bind_address
        );
        ensure!(
            self.public_url.scheme() == "https"
                || self.public_url.host_str().is_some_and(is_loopback_host),
            "PUBLIC_URL {} is not a loopback URL: use https",
            self.public_url
        );

        let database_options = self.parse_database_url()?;
        ensure!(
            is_loopback_host(database_options.get_host())
                || matches!(database_options.get_ssl_mode(), MySqlSslMode::VerifyIdentity),
            "DATABASE_URL names a remote host: add ?ssl-mode=verify_identity"
        );

        let smtp_url = Url::parse(&self.smtp_url).context("SMTP_URL is not a valid URL")?;
        let requires_starttls =
            smtp_url.query_pairs().any(|(name, value)| name == "tls" && value == "required");
        ensure!(
            smtp_url.host_str().is_some_and(is_loopback_host)
                || smtp_url.scheme() == "smtps"
                || requires_starttls,
            "SMTP_URL names a remote host: use smtps:// or add ?tls=required"
        );
        Ok(())
    }

    pub fn parse_database_url(&self) -> anyhow::Result<MySqlConnectOptions> {
        let options: MySqlConnectOptions =
            self.database_url.parse().context("DATABASE_URL is not a valid MySQL URL")?;
        // SQLx defaults to TLS without verification, which on loopback only adds latency.
        if is_loopback_host(options.get_host())
            && matches!(options.get_ssl_mode(), MySqlSslMode::Preferred)
        {
            return Ok(options.ssl_mode(MySqlSslMode::Disabled));
        }
        Ok(options)
    }

    /// Returns the directory of uploads in progress.
    pub fn get_temporary_directory(&self) -> PathBuf {
        self.upload_directory.join("tmp")
    }

    /// Returns the absolute URL of `path`, which starts with a slash.
    pub fn build_public_url(&self, path: &str) -> String {
        format!("{}{path}", self.public_url.as_str().trim_end_matches('/'))
    }
}

fn is_loopback_host(host: &str) -> bool {
    let address = host.trim_matches(['[', ']']).parse::<IpAddr>();
    host == "localhost" || address.is_ok_and(|address| address.is_loopback())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_loopback_config() -> Config {
        Config {
            database_url: "mysql://root@127.0.0.1/muster".into(),
            smtp_url: "smtp://localhost:1025".into(),
            mail_from: "muster@example.com".parse().unwrap(),
            bind_address: "[::1]:8080".parse().unwrap(),
            public_url: "http://[::1]:8080".parse().unwrap(),
            upload_directory: "uploads".into(),
            tls_certificate_path: None,
            tls_key_path: None,
        }
    }

    fn get_validation_error(modify: impl FnOnce(&mut Config)) -> String {
        let mut config = create_loopback_config();
        modify(&mut config);
        config.validate().unwrap_err().to_string()
    }

    #[test]
    fn accepts_plaintext_on_loopback() {
        assert!(create_loopback_config().validate().is_ok());
    }

    #[test]
    fn accepts_remote_hosts_with_tls() {
        let config = Config {
            database_url: "mysql://db.example.com/muster?ssl-mode=verify_identity".into(),
            smtp_url: "smtp://mail.example.com?tls=required".into(),
            public_url: "https://muster.example.com".parse().unwrap(),
            ..create_loopback_config()
        };

        assert!(config.validate().is_ok());
    }

    #[test]
    fn rejects_plaintext_public_listener() {
        let error =
            get_validation_error(|config| config.bind_address = "0.0.0.0:80".parse().unwrap());

        assert!(error.starts_with("BIND_ADDRESS"), "{error}");
    }

    #[test]
    fn rejects_plaintext_public_url() {
        let error = get_validation_error(|config| {
            config.public_url = "http://example.com".parse().unwrap()
        });

        assert!(error.starts_with("PUBLIC_URL"), "{error}");
    }

    #[test]
    fn rejects_remote_database_without_certificate_verification() {
        let error = get_validation_error(|config| {
            config.database_url = "mysql://db.example.com/muster?ssl-mode=required".into();
        });

        assert!(error.starts_with("DATABASE_URL"), "{error}");
    }

    #[test]
    fn rejects_remote_smtp_with_optional_tls() {
        let error = get_validation_error(|config| {
            config.smtp_url = "smtp://mail.example.com?tls=opportunistic".into();
        });

        assert!(error.starts_with("SMTP_URL"), "{error}");
    }
}
