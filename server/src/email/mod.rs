//! The email outbox, email rendering and the SMTP client.

mod outbox;
mod render;
mod smtp;

pub use outbox::*;
pub use render::*;
pub use smtp::*;
