//! In-memory rate limits with fixed windows.

use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering::Relaxed};
use std::time::Duration;

use moka::sync::Cache;

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_KEY_COUNT: u64 = 100_000;

/// Limits per IP address are high because 500 people may share one venue's Wi-Fi.
pub struct RateLimits {
    pub sign_in_codes_per_email: RateLimit,
    pub sign_in_codes_per_ip: RateLimit,
    pub invalid_invite_codes_per_user: RateLimit,
    pub invalid_invite_codes_per_ip: RateLimit,
    pub invitations_per_user: RateLimit,
}

impl Default for RateLimits {
    fn default() -> Self {
        let hour = Duration::from_hours(1);
        Self {
            sign_in_codes_per_email: RateLimit::new(
                "sign-in codes per email address",
                10,
                hour / 2,
            ),
            sign_in_codes_per_ip: RateLimit::new("sign-in codes per IP address", 2000, hour),
            invalid_invite_codes_per_user: RateLimit::new(
                "invalid invite codes per account",
                10,
                hour,
            ),
            invalid_invite_codes_per_ip: RateLimit::new(
                "invalid invite codes per IP address",
                300,
                hour,
            ),
            invitations_per_user: RateLimit::new("invitations per organizer", 1000, hour * 24),
        }
    }
}

pub struct RateLimit {
    description: &'static str,
    max_count: usize,
    window: Duration,
    counters: Cache<String, Arc<AtomicUsize>>,
}

impl RateLimit {
    fn new(description: &'static str, max_count: usize, window: Duration) -> Self {
        let counters = Cache::builder().max_capacity(MAX_KEY_COUNT).time_to_live(window).build();
        Self { description, max_count, window, counters }
    }

    /// Counts `amount` uses for `key`, or fails without counting if they exceed the limit.
    pub fn consume(&self, key: impl ToString, amount: usize) -> ApiResult<()> {
        let counter = self.counters.get_with(key.to_string(), Arc::default);
        let add_within_limit =
            |count| Some(count + amount).filter(|total| *total <= self.max_count);
        if counter.fetch_update(Relaxed, Relaxed, add_within_limit).is_err() {
            let message = format!(
                "limit of {} {} in {} minutes exceeded",
                self.max_count,
                self.description,
                self.window.as_secs() / 60
            );
            return Err(ApiError::new(ErrorCode::RateLimited, message));
        }
        Ok(())
    }

    /// Reverts one use, for a limit that counts only failed attempts.
    pub fn refund(&self, key: impl ToString) {
        if let Some(counter) = self.counters.get(&key.to_string()) {
            counter.update(Relaxed, Relaxed, |count| count.saturating_sub(1));
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_exhausted_limit(key: &str) -> RateLimit {
        let limit = RateLimit::new("requests", 2, Duration::from_hours(1));
        limit.consume(key, 2).unwrap();
        limit
    }

    #[test]
    fn error_names_the_limit() {
        let error = create_exhausted_limit("a").consume("a", 1).unwrap_err();

        assert_eq!(error.message, "limit of 2 requests in 60 minutes exceeded");
    }

    #[test]
    fn keys_are_independent() {
        assert!(create_exhausted_limit("a").consume("b", 1).is_ok());
    }

    #[test]
    fn refund_restores_one_use() {
        let limit = create_exhausted_limit("a");

        limit.refund("a");

        assert!(limit.consume("a", 1).is_ok());
        assert!(limit.consume("a", 1).is_err());
    }
}
