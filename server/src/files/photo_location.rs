//! Removes the location that a camera records in a photo, which can be the uploader's home.

use std::fs::{self, File};
use std::io::{BufReader, Cursor};
use std::path::Path;

use exif::experimental::Writer;
use exif::{Field, In, Tag};
use img_parts::jpeg::markers::APP1;
use img_parts::{Bytes, DynImage, ImageEXIF};

use crate::error::{ApiError, ApiResult, ErrorCode};

/// If the image at `path` has a GPS position, rewrites it with only its orientation as metadata.
/// The pixels are not re-encoded.
pub fn remove_photo_location(path: &Path) -> ApiResult<()> {
    let mut reader = BufReader::new(File::open(path)?);
    let metadata = exif::Reader::new().read_from_container(&mut reader).ok();
    let Some(metadata) =
        metadata.filter(|metadata| metadata.get_field(Tag::GPSLatitude, In::PRIMARY).is_some())
    else {
        return Ok(());
    };

    let Ok(Some(mut image)) = DynImage::from_bytes(fs::read(path)?.into()) else {
        return Err(ApiError::for_field(
            "file",
            ErrorCode::UnsupportedFileType,
            "image is malformed",
        ));
    };
    // XMP metadata can repeat the position.
    match &mut image {
        DynImage::Jpeg(jpeg) => jpeg.remove_segments_by_marker(APP1),
        DynImage::Png(png) => png.remove_chunks_by_type(*b"iTXt"),
        DynImage::WebP(_) => {}
    }
    let orientation = metadata.get_field(Tag::Orientation, In::PRIMARY);
    image.set_exif(orientation.and_then(|field| encode_metadata(field).ok()));

    let file = File::create(path)?;
    image.encoder().write_to(&file)?;
    Ok(file.sync_all()?)
}

fn encode_metadata(only_field: &Field) -> Result<Bytes, exif::Error> {
    let mut writer = Writer::new();
    writer.push_field(only_field);
    let mut buffer = Cursor::new(Vec::new());
    writer.write(&mut buffer, false)?;
    Ok(buffer.into_inner().into())
}
