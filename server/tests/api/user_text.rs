//! Markup, formulas, quotes, path segments and line breaks in names stay text in every output.

use std::io::read_to_string;

use crate::exports::{download_archive, list_entry_names};
use crate::support::*;

const NAME: &str = "=1+1 <script> \"q\" ../x #panic()\r\nBcc: a";

/// Creates an event whose name, vendor company and moment title are all `NAME`.
async fn create_event_with_special_characters(pool: MySqlPool) -> (TestEvent, TestMember) {
    let event = TestEvent::create_with(pool, json!({"name": NAME})).await;
    let vendor = event.add_member("Vera", "vendor").await;
    vendor.account.patch("/me", json!({"company": NAME})).await.expect_success();
    event.planner.create_moment(json!({"title": NAME, "taggedVendorIds": [vendor.id]})).await;
    event.planner.generate_and_send_brief(&vendor.id).await;
    (event, vendor)
}

#[sqlx::test]
async fn html_email_escapes_markup(pool: MySqlPool) {
    let (event, vendor) = create_event_with_special_characters(pool).await;

    let email = event.app.take_only_email(&vendor.email).await;

    assert_contains(&email.html, "&lt;script&gt;");
    assert_not_contains(&email.html, "<script>");
}

#[sqlx::test]
async fn email_subject_is_one_line(pool: MySqlPool) {
    let (event, vendor) = create_event_with_special_characters(pool).await;

    assert_contains(
        &event.app.take_only_email(&vendor.email).await.subject,
        &NAME.replace("\r\n", " "),
    );
}

#[sqlx::test]
async fn vendor_page_escapes_markup(pool: MySqlPool) {
    let (event, vendor) = create_event_with_special_characters(pool).await;
    let link = TestClient::new(event.app.take_only_email(&vendor.email).await.get_first_link());

    let page = link.get("").await.to_text();

    assert_contains(&page, "&lt;script&gt; &quot;q&quot;");
    assert_not_contains(&page, "<script>");
}

#[sqlx::test]
async fn pdf_prints_markup_literally(pool: MySqlPool) {
    let (event, _) = create_event_with_special_characters(pool).await;

    assert_contains(
        &event.planner.get("/exports/timeline.pdf").await.to_pdf_text(),
        "=1+1 <script> \"q\" ../x #panic()",
    );
}

#[sqlx::test]
async fn pdf_prints_accented_greek_and_cyrillic_names(pool: MySqlPool) {
    let event = TestEvent::create_with(pool, json!({"name": "Zoë Δημήτρης Наталья"})).await;

    assert_contains(
        &event.planner.get("/exports/timeline.pdf").await.to_pdf_text(),
        "Zoë Δημήτρης Наталья",
    );
}

#[sqlx::test]
async fn csv_files_hold_no_formula(pool: MySqlPool) {
    let (event, vendor) = create_event_with_special_characters(pool).await;
    event.create_approved_coi(&vendor, VALID_EXPIRY).await;

    let timeline = event.planner.get("/exports/timeline.csv").await.to_text();
    let summary =
        read_to_string(download_archive(&event.planner).await.by_index(0).unwrap()).unwrap();

    for csv in [timeline, summary] {
        assert_contains(&csv, "\"'=1+1");
        assert_not_contains(&csv, "\"=");
    }
}

#[sqlx::test]
async fn archive_entry_name_is_one_path_component(pool: MySqlPool) {
    let (event, vendor) = create_event_with_special_characters(pool).await;
    event.create_approved_coi(&vendor, VALID_EXPIRY).await;

    assert_eq!(
        list_entry_names(&download_archive(&event.planner).await)[1],
        "=1+1 script q x #panic() Bcc a - Liability COI.pdf"
    );
}

#[sqlx::test]
async fn download_header_encodes_the_file_name(pool: MySqlPool) {
    let (event, _) = create_event_with_special_characters(pool).await;

    let response = event.planner.get("/exports/timeline.csv").await;

    let file_name = "%3D1%2B1%20script%20q%20x%20%23panic%28%29%20Bcc%20a%20-%20Run-of-show.csv";
    assert_eq!(
        response.headers["content-disposition"],
        format!("attachment; filename*=UTF-8''{file_name}")
    );
}

#[sqlx::test]
async fn calendar_feed_escapes_line_breaks(pool: MySqlPool) {
    let (_event, vendor) = create_event_with_special_characters(pool).await;

    let feed = vendor.subscribe_to_calendar().await.get("").await.to_text();

    assert_contains(&feed, r"#panic()\nBcc: a");
    assert_not_contains(&feed, "\nBcc");
}
