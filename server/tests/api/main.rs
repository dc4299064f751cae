//! Integration tests over the real router, MySQL and an SMTP listener.

mod account_deletion;
mod authorization;
mod briefs;
mod document_requests;
mod duplication;
mod email_delivery;
mod events;
mod exports;
mod files;
mod import;
mod invitations;
mod limits;
mod members;
mod messages;
mod photos;
mod reminders;
mod requirements;
mod sign_in;
mod submissions;
mod support;
mod timeline;
mod timeline_emails;
mod user_text;
mod vendor_page;
mod venue_rules;
