//! Template environments for emails and pages, with filters that format in the event's zone.

use std::sync::LazyLock;

use chrono::{DateTime, NaiveDate, Utc};
use minijinja::syntax::SyntaxConfig;
use minijinja::value::Serde;
use minijinja::{AutoEscape, Environment, Error, ErrorKind, State, UndefinedBehavior};

use crate::text::collapse_whitespace;
use crate::time::{self, TimeZone};

pub static HTML_TEMPLATES: LazyLock<Environment> =
    LazyLock::new(|| create_environment(AutoEscape::Html));
pub static TEXT_TEMPLATES: LazyLock<Environment> =
    LazyLock::new(|| create_environment(AutoEscape::None));

fn create_environment(auto_escape: AutoEscape) -> Environment<'static> {
    let syntax = SyntaxConfig::builder().trim_blocks(true).lstrip_blocks(true).build();

    let mut environment = Environment::new();
    environment.set_syntax(syntax.expect("the default delimiters are valid"));
    // Debug output would copy template variables, such as vendor links, into the log.
    environment.set_debug(false);
    environment.set_undefined_behavior(UndefinedBehavior::Strict);
    environment.set_auto_escape_callback(move |_| auto_escape.clone());
    environment.add_filter("format_date", format_date);
    environment.add_filter("format_time", format_time);
    environment.add_filter("format_period", format_period);

    environment.add_filter("format_calendar_date", |Serde(date): Serde<NaiveDate>| {
        time::format_date(date)
    });

    environment.add_filter("collapse_whitespace", |text: &str| collapse_whitespace(text));
    minijinja_embed::load_templates!(&mut environment);
    environment
}

fn get_event_time_zone(state: &State) -> Result<TimeZone, Error> {
    let name = state.lookup("event").unwrap_or_default().get_attr("timeZone")?;
    name.to_string()
        .parse()
        .map_err(|message: String| Error::new(ErrorKind::InvalidOperation, message))
}

fn format_date(state: &State, Serde(instant): Serde<DateTime<Utc>>) -> Result<String, Error> {
    Ok(get_event_time_zone(state)?.format_date(instant))
}

fn format_time(state: &State, Serde(instant): Serde<DateTime<Utc>>) -> Result<String, Error> {
    Ok(get_event_time_zone(state)?.format_time(instant))
}

fn format_period(
    state: &State,
    Serde(starts_at): Serde<DateTime<Utc>>,
    duration_min: i32,
) -> Result<String, Error> {
    Ok(get_event_time_zone(state)?.format_period(starts_at, duration_min))
}
