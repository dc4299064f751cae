//! Renders one email template as both a text and an HTML body.

use minijinja::{Value, context};

use crate::error::ApiResult;
use crate::templates::{HTML_TEMPLATES, TEXT_TEMPLATES};

pub struct EmailContent {
    pub subject: String,
    pub text_body: String,
    pub html_body: String,
}

pub fn render_email(template: &str, variables: Value) -> ApiResult<EmailContent> {
    let path = format!("email/{template}.jinja");
    let text = TEXT_TEMPLATES
        .get_template(&path)?
        .render(context! { format => "txt", ..variables.clone() })?;
    let html_body =
        HTML_TEMPLATES.get_template(&path)?.render(context! { format => "html", ..variables })?;

    // The first line of the text layout is the subject.
    let (subject, text_body) = text.split_once('\n').unwrap_or((&text, ""));
    Ok(EmailContent {
        subject: subject.to_owned(),
        text_body: text_body.trim().to_owned(),
        html_body,
    })
}
