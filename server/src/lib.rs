//! The Muster server. `docs/architecture.md` describes the modules and their dependency order.

pub mod accounts;
pub mod auth;
pub mod config;
pub mod database;
pub mod documents;
pub mod email;
pub mod error;
pub mod events;
pub mod extract;
pub mod files;
pub mod input;
pub mod members;
pub mod rate_limit;
pub mod realtime;
pub mod secrets;
pub mod state;
pub mod templates;
pub mod time;
pub mod timeline;
pub mod transaction;
