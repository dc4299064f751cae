mod app;
mod client;
mod event;
mod smtp;

pub use app::*;
pub use chrono::{DateTime, TimeDelta, Utc};
pub use client::*;
pub use event::*;
pub use serde_json::{Value, json};
pub use sqlx::MySqlPool;
pub use uuid::Uuid;

/// Returns `defaults` with the fields of `overrides` replaced.
pub fn merge_json(mut defaults: Value, overrides: Value) -> Value {
    defaults.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    defaults
}

pub fn get_id(resource: &Value) -> &str {
    resource["id"].as_str().unwrap()
}

/// Returns the array of the values that the elements of `list` have for `field`.
pub fn collect_field(list: &Value, field: &str) -> Value {
    list.as_array().unwrap().iter().map(|element| element[field].clone()).collect()
}

pub fn parse_instant(text: &str) -> DateTime<Utc> {
    text.parse().unwrap()
}

pub fn create_pdf_bytes(size_bytes: usize) -> Vec<u8> {
    let mut bytes = b"%PDF-1.4\n".to_vec();
    bytes.resize(size_bytes, b' ');
    bytes
}
