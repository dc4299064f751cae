//! Background work. Every job is safe to run twice and from two processes.

mod cleanup;
mod deliver_email;
mod notifications;
mod scheduler;

pub use cleanup::delete_expired_data;
pub use deliver_email::{deliver_due_emails, run_email_worker};
pub use notifications::*;
pub use scheduler::start_scheduler;
