//! The parts of the OpenAPI document that all operations share.

use utoipa::openapi::path::{Operation, ParameterBuilder, ParameterIn};
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, Required, ResponseBuilder};
use utoipa::{PartialSchema, ToSchema};

use crate::error::ApiError;
use crate::messages::{Message, NewMessage, ReadPosition};
use crate::realtime::Invalidation;
use crate::sockets::{Acknowledgement, EventJoin};
use crate::timeline::{MomentDeletion, MomentUpsert};

#[derive(utoipa::OpenApi)]
#[openapi(
    info(title = "Muster API"),
    security(("session" = [])),
    components(schemas(
        Acknowledgement, ApiError, EventJoin, Invalidation, Message, MomentDeletion, MomentUpsert,
        NewMessage, ReadPosition,
    ))
)]
struct BaseDocument;

/// Completes the document of the routes with socket payloads, parameters and the error response.
pub fn complete_document(routes_document: OpenApi) -> OpenApi {
    let mut document = <BaseDocument as utoipa::OpenApi>::openapi().merge_from(routes_document);
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("session", SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)));

    for (path, item) in &mut document.paths.paths {
        let writes = [&mut item.post, &mut item.put, &mut item.patch, &mut item.delete];
        for operation in writes.into_iter().flatten() {
            complete_operation(operation, path);
            if operation.security.is_none() {
                add_parameter(operation, "Idempotency-Key", ParameterIn::Header, Required::False);
            }
        }
        if let Some(operation) = &mut item.get {
            complete_operation(operation, path);
        }
    }
    document
}

fn complete_operation(operation: &mut Operation, path: &str) {
    for name in path.split('/').filter_map(|segment| segment.strip_prefix('{')?.strip_suffix('}')) {
        add_parameter(operation, name, ParameterIn::Path, Required::True);
    }

    let error_response = ResponseBuilder::new()
        .description("Error")
        .content("application/json", Content::new(Some(Ref::from_schema_name(ApiError::name()))));
    operation.responses.responses.insert("default".to_owned(), error_response.into());
}

fn add_parameter(operation: &mut Operation, name: &str, location: ParameterIn, required: Required) {
    let parameter = ParameterBuilder::new()
        .name(name)
        .parameter_in(location)
        .required(required)
        .schema(Some(String::schema()));
    operation.parameters.get_or_insert_default().push(parameter.build().into());
}
