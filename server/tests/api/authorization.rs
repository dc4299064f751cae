//! Calls every route of `openapi.json` as each kind of caller.

use std::collections::BTreeSet;

use Access::*;

use crate::support::*;

#[derive(Clone, Copy, PartialEq, PartialOrd)]
enum Access {
    Public,
    SignedIn,
    Member,
    /// Includes the routes that a vendor may call only for their own membership.
    Organizer,
}

/// `…` stands for `/events/{eventId}`.
const ROUTES: &[(&str, Access)] = &[
    ("GET /health", Public),
    ("POST /auth/code", Public),
    ("POST /auth/verify", Public),
    ("GET /calendars/{token}/moments.ics", Public),
    ("DELETE /auth/session", SignedIn),
    ("GET /me", SignedIn),
    ("PATCH /me", SignedIn),
    ("DELETE /me", SignedIn),
    ("GET /me/venue-rules", SignedIn),
    ("PUT /me/venue-rules", SignedIn),
    ("POST /files", SignedIn),
    ("GET /files/{fileKey}", SignedIn),
    ("GET /invitations", SignedIn),
    ("POST /invitations/accept", SignedIn),
    ("GET /events", SignedIn),
    ("POST /events", SignedIn),
    ("GET …", Member),
    ("PATCH …", Organizer),
    ("POST …/duplicate", Organizer),
    ("POST …/venue-rules", Organizer),
    ("GET …/members", Member),
    ("POST …/members", Organizer),
    ("POST …/members/batch", Organizer),
    ("PATCH …/members/{memberId}", Organizer),
    ("DELETE …/members/{memberId}", Organizer),
    ("POST …/members/{memberId}/invitation", Organizer),
    ("PUT …/members/{memberId}/arrival", Organizer),
    ("GET …/document-requests", Member),
    ("POST …/document-requests", Organizer),
    ("PATCH …/document-requests/{requestId}", Organizer),
    ("DELETE …/document-requests/{requestId}", Organizer),
    ("GET …/submissions", Member),
    ("PUT …/submissions/{submissionId}/upload", Member),
    ("PUT …/submissions/{submissionId}/review", Organizer),
    ("GET …/submissions/{submissionId}/reminders", Organizer),
    ("POST …/submissions/{submissionId}/reminders", Organizer),
    ("POST …/reminders", Organizer),
    ("GET …/reusable-files", Member),
    ("GET …/moments", Member),
    ("POST …/moments", Organizer),
    ("PATCH …/moments", Organizer),
    ("POST …/moments/batch", Organizer),
    ("PATCH …/moments/{momentId}", Organizer),
    ("DELETE …/moments/{momentId}", Organizer),
    ("PUT …/moments/{momentId}/confirmation", Member),
    ("PUT …/confirmations", Member),
    ("GET …/moment-changes", Member),
    ("POST …/timeline-import", Organizer),
    ("GET …/questions", Member),
    ("POST …/questions", Organizer),
    ("PATCH …/questions/{questionId}", Organizer),
    ("DELETE …/questions/{questionId}", Organizer),
    ("PUT …/questions/{questionId}/answer", Member),
    ("GET …/answers", Member),
    ("GET …/briefs", Member),
    ("POST …/briefs", Organizer),
    ("POST …/briefs/send", Organizer),
    ("POST …/briefs/{briefId}/send", Organizer),
    ("GET …/briefs/{briefId}/pdf", Member),
    ("GET …/conversations", Member),
    ("GET …/conversations/{conversationId}/messages", Member),
    ("PUT …/conversations/{conversationId}/read", Member),
    ("GET …/calendar-subscription", Member),
    ("GET …/exports/timeline.pdf", Member),
    ("GET …/exports/timeline.csv", Member),
    ("GET …/exports/compliance.zip", Organizer),
];

/// The routes that take the ids of child rows in the body instead of the path.
const ROUTES_WITH_BODY_IDS: [&str; 4] =
    ["PATCH …/moments", "PUT …/confirmations", "POST …/briefs/send", "POST …/reminders"];

/// An event with one row of every kind.
struct Fixture {
    event: TestEvent,
    vendor: TestMember,
    /// Values by path parameter name.
    ids: Value,
}

impl Fixture {
    async fn create(pool: MySqlPool) -> Self {
        let (event, vendor) = TestEvent::create_with_vendor(pool).await;
        let submission = event.create_approved_coi(&vendor, VALID_EXPIRY).await;
        let ids = json!({
            "eventId": vendor.event_id,
            "memberId": event.planner.invite_member("pending@example.com", "vendor").await["id"],
            "fileKey": submission["fileKey"],
            "requestId": submission["requestId"],
            "submissionId": submission["id"],
            "momentId": event.planner.create_moment(json!({"taggedVendorIds": [vendor.id]})).await["id"],
            "questionId": vendor.get_question_id("meals").await,
            "briefId": event.planner.generate_and_send_brief(&vendor.id).await["id"],
            "conversationId": vendor.get_json("/conversations").await[0]["id"],
        });
        Self { event, vendor, ids }
    }

    /// Calls `route` with a body that is valid for every route that addresses a child row.
    async fn call_route(&self, client: &TestClient, route: &str) -> u16 {
        let mut route = expand_route(route);
        for (name, id) in self.ids.as_object().unwrap() {
            route = route.replace(&format!("{{{name}}}"), id.as_str().unwrap());
        }
        let body = json!({
            "briefIds": [self.ids["briefId"]],
            "fileKey": self.ids["fileKey"],
            "moments": [{"id": self.ids["momentId"], "startsAt": MOMENT_START}],
            "requestId": self.ids["requestId"],
            "startsAt": MOMENT_START,
            "status": "approved",
            "value": "1",
        });
        let (method, path) = route.split_once(' ').unwrap();
        send_request(client.build_request(method.parse().unwrap(), path).json(&body)).await.status
    }

    async fn assert_status(&self, client: &TestClient, min_access: Access, expected_status: u16) {
        for (route, _) in ROUTES.iter().filter(|(_, access)| *access >= min_access) {
            assert_eq!(self.call_route(client, route).await, expected_status, "{route}");
        }
    }
}

fn expand_route(route: &str) -> String {
    route.replace('…', "/events/{eventId}")
}

#[test]
fn every_documented_route_has_a_row() {
    let document: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    let mut documented_routes = BTreeSet::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        for method in operations.as_object().unwrap().keys() {
            documented_routes.insert(format!("{} {path}", method.to_uppercase()));
        }
    }

    assert_eq!(documented_routes, ROUTES.iter().map(|(route, _)| expand_route(route)).collect());
}

#[sqlx::test]
async fn caller_without_a_token_gets_401(pool: MySqlPool) {
    let fixture = Fixture::create(pool).await;

    fixture.assert_status(&fixture.event.app.anonymous, SignedIn, 401).await;
}

#[sqlx::test]
async fn invited_non_member_gets_404(pool: MySqlPool) {
    let fixture = Fixture::create(pool).await;
    let non_member = fixture.event.app.create_user("Pending", "planner").await;

    fixture.assert_status(&non_member, Member, 404).await;
}

#[sqlx::test]
async fn removed_organizer_gets_404(pool: MySqlPool) {
    let fixture = Fixture::create(pool).await;
    let venue = fixture.event.add_member("Hugo", "venue").await;
    fixture.event.planner.remove_member(&venue.id).await.expect_success();

    fixture.assert_status(&venue.account, Member, 404).await;
    assert_eq!(fixture.call_route(&venue.account, "GET /files/{fileKey}").await, 404);
}

#[sqlx::test]
async fn vendor_gets_403_on_organizer_routes(pool: MySqlPool) {
    let fixture = Fixture::create(pool).await;

    fixture.assert_status(&fixture.vendor.account, Organizer, 403).await;
}

#[sqlx::test]
async fn vendor_gets_200_on_member_routes(pool: MySqlPool) {
    let fixture = Fixture::create(pool).await;

    for (route, _) in ROUTES.iter().filter(|(_, access)| *access == Member) {
        assert_eq!(fixture.call_route(&fixture.vendor.account, route).await, 200, "{route}");
    }
}

#[sqlx::test]
async fn ids_of_another_event_get_404(pool: MySqlPool) {
    let mut fixture = Fixture::create(pool).await;
    let other_planner = TestMember::create_event(&fixture.event.planner.account, json!({})).await;
    fixture.ids["eventId"] = json!(other_planner.event_id);

    let routes_with_path_ids = ROUTES
        .iter()
        .map(|(route, _)| *route)
        .filter(|route| route.contains('…') && route.contains('{'));
    for route in routes_with_path_ids.chain(ROUTES_WITH_BODY_IDS) {
        assert_eq!(fixture.call_route(&other_planner.account, route).await, 404, "{route}");
    }
}
