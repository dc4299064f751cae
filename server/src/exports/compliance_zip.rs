use std::collections::{HashMap, HashSet};
use std::fs::File;
use std::io::{self, BufWriter, Write};
use std::path::PathBuf;

use axum::body::{Body, Bytes};
use axum::extract::State;
use axum::response::Response;
use futures_util::{StreamExt, stream};
use itertools::{Itertools, iproduct};
use tokio_util::io::{ReaderStream, SyncIoBridge};
use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use crate::documents::{
    DocumentRequest, Submission, SubmissionStatus, load_requests, load_submissions,
};
use crate::error::ApiResult;
use crate::events::load_event;
use crate::files::{
    STREAM_BUFFER_BYTES, create_download_response, get_file_path, sanitize_file_stem,
};
use crate::members::{EventOrganizer, Member, load_members};
use crate::spreadsheet::write_csv;
use crate::state::AppState;

const SUMMARY_HEADER: [&str; 6] = ["Vendor", "Document", "Required", "Status", "Expires", "File"];

struct ArchiveEntry {
    name: String,
    source_path: PathBuf,
}

/// Streams a ZIP archive of the approved documents and a CSV summary of all submissions.
#[utoipa::path(get, path = "/events/{eventId}/exports/compliance.zip",
    responses((status = OK, content_type = "application/zip")))]
pub async fn export_compliance_zip(
    State(state): State<AppState>,
    EventOrganizer(organizer): EventOrganizer,
) -> ApiResult<Response> {
    let event = load_event(&state.pool, organizer.event_id).await?;
    let members = load_members(&state.pool, event.id).await?;
    let requests = load_requests(&state.pool, event.id).await?;
    let submissions: HashMap<_, _> = load_submissions(&state.pool, &event, None)
        .await?
        .into_iter()
        .map(|submission| ((submission.vendor_id, submission.request_id), submission))
        .collect();

    let mut entries = Vec::new();
    let mut summary_rows = Vec::new();
    let mut used_names = HashSet::new();
    let sorted_members = members.iter().sorted_by_key(|member| member.display_name.to_lowercase());
    for (vendor, request) in iproduct!(sorted_members, &requests) {
        let Some(submission) = submissions.get(&(vendor.id, request.id)) else { continue };

        let mut entry_name = String::new();
        if let (SubmissionStatus::Approved, Some(file_key)) =
            (submission.status, submission.file_key)
        {
            entry_name = create_entry_name(vendor, request, submission, &mut used_names);
            entries.push(ArchiveEntry {
                name: entry_name.clone(),
                source_path: get_file_path(&state.config, file_key),
            });
        }
        summary_rows.push([
            vendor.display_name.clone(),
            request.title.clone(),
            if request.required { "Yes" } else { "No" }.to_owned(),
            submission.status.get_label().to_owned(),
            submission.expires_on.map(|date| date.to_string()).unwrap_or_default(),
            entry_name,
        ]);
    }

    let body = stream_archive(write_csv(SUMMARY_HEADER, summary_rows)?, entries);
    let file_name = format!("{} - Documents.zip", sanitize_file_stem(&event.name));
    Ok(create_download_response(&file_name, "application/zip", body))
}

/// Returns a name that is unique even on a case-insensitive file system.
fn create_entry_name(
    vendor: &Member,
    request: &DocumentRequest,
    submission: &Submission,
    used_names: &mut HashSet<String>,
) -> String {
    let stem = sanitize_file_stem(&format!("{} - {}", vendor.display_name, request.title));
    let file_name = submission.file_name.as_deref().unwrap_or_default();
    let extension = file_name.rsplit('.').next().unwrap_or_default();

    let mut name = format!("{stem}.{extension}");
    let mut copy_number = 1;
    while !used_names.insert(name.to_lowercase()) {
        copy_number += 1;
        name = format!("{stem} ({copy_number}).{extension}");
    }
    name
}

/// Streams the archive while it is written, so that memory use is independent of its size.
fn stream_archive(summary_csv: Vec<u8>, entries: Vec<ArchiveEntry>) -> Body {
    let (writer, reader) = tokio::io::duplex(STREAM_BUFFER_BYTES);
    let writer = BufWriter::with_capacity(STREAM_BUFFER_BYTES, SyncIoBridge::new(writer));
    let task = tokio::task::spawn_blocking(move || write_archive(writer, &summary_csv, &entries));

    // A failure aborts the response; otherwise the client would keep an incomplete archive.
    let outcome = stream::once(async move { task.await?.map(|()| Bytes::new()) });
    Body::from_stream(ReaderStream::with_capacity(reader, STREAM_BUFFER_BYTES).chain(outcome))
}

fn write_archive(
    writer: impl Write,
    summary_csv: &[u8],
    entries: &[ArchiveEntry],
) -> io::Result<()> {
    // Java's ZIP reader accepts a streamed entry only if it is deflated.
    let options = SimpleFileOptions::default().compression_level(Some(1));
    let mut archive = ZipWriter::new_stream(writer);

    archive.start_file("Summary.csv", options)?;
    archive.write_all(summary_csv)?;
    for entry in entries {
        archive.start_file(&entry.name, options)?;
        io::copy(&mut File::open(&entry.source_path)?, &mut archive)?;
    }
    archive.finish()?.flush()
}
