use muster_server::jobs::send_timeline_digests;

use crate::support::*;

/// An event with one moment at its start, which the vendor has confirmed.
struct Fixture {
    event: TestEvent,
    vendor: TestMember,
    moment: Value,
    starts_at: DateTime<Utc>,
}

impl Fixture {
    async fn create(pool: MySqlPool, time_until_event: TimeDelta) -> Self {
        let starts_at = Utc::now() + time_until_event;
        let dates = json!({"startsAt": starts_at, "endsAt": starts_at + TimeDelta::hours(6)});
        let event = TestEvent::create_with(pool, dates).await;
        let vendor = event.add_member("Vera", "vendor").await;
        let moment = event
            .planner
            .create_moment(json!({"startsAt": starts_at, "taggedVendorIds": [vendor.id]}))
            .await;
        vendor.confirm_moment(&moment).await.expect_success();
        Self { event, vendor, moment, starts_at }
    }

    async fn shift_moment(&self, offset_min: i64) {
        let starts_at = self.starts_at + TimeDelta::minutes(offset_min);
        let body = json!({"moments": [{"id": self.moment["id"], "startsAt": starts_at}]});
        self.event.planner.patch("/moments", body).await.expect_success();
    }

    /// Runs the job `delay` from now and returns the number of emails to the vendor.
    async fn count_digests_after(&self, delay: TimeDelta) -> usize {
        send_timeline_digests(&self.event.app.state, Utc::now() + delay).await.unwrap();
        self.event.app.take_emails(&self.vendor.email).await.len()
    }
}

#[sqlx::test]
async fn digest_waits_until_edits_pause_for_5_minutes(pool: MySqlPool) {
    let fixture = Fixture::create(pool, TimeDelta::hours(40)).await;

    fixture.shift_moment(20).await;

    assert_eq!(fixture.count_digests_after(TimeDelta::minutes(4)).await, 0);
    assert_eq!(fixture.count_digests_after(TimeDelta::minutes(5)).await, 1);
    assert_eq!(fixture.count_digests_after(TimeDelta::minutes(6)).await, 0);
}

#[sqlx::test]
async fn distant_event_sends_at_most_one_digest_a_day(pool: MySqlPool) {
    let fixture = Fixture::create(pool, TimeDelta::days(20)).await;
    fixture.shift_moment(20).await;
    fixture.count_digests_after(TimeDelta::minutes(5)).await;

    fixture.shift_moment(40).await;

    assert_eq!(fixture.count_digests_after(TimeDelta::hours(23)).await, 0);
    assert_eq!(fixture.count_digests_after(TimeDelta::hours(25)).await, 1);
}

#[sqlx::test]
async fn daily_limit_ends_48_hours_before_the_event(pool: MySqlPool) {
    let fixture = Fixture::create(pool, TimeDelta::hours(47)).await;

    for offset_min in [20, 40] {
        fixture.shift_moment(offset_min).await;

        assert_eq!(fixture.count_digests_after(TimeDelta::minutes(5)).await, 1);
    }
}

#[sqlx::test]
async fn undone_change_sends_no_digest(pool: MySqlPool) {
    let fixture = Fixture::create(pool, TimeDelta::days(20)).await;

    fixture.shift_moment(20).await;
    fixture.shift_moment(0).await;

    assert_eq!(fixture.count_digests_after(TimeDelta::minutes(5)).await, 0);
}

#[sqlx::test]
async fn draft_event_sends_no_digest(pool: MySqlPool) {
    let fixture = Fixture::create(pool, TimeDelta::days(20)).await;
    fixture.event.planner.patch("", json!({"status": "draft"})).await.expect_success();

    fixture.shift_moment(20).await;

    assert_eq!(fixture.count_digests_after(TimeDelta::minutes(5)).await, 0);
}

#[sqlx::test]
async fn digest_lists_added_and_deleted_moments(pool: MySqlPool) {
    let Fixture { event, vendor, moment, starts_at } =
        Fixture::create(pool, TimeDelta::days(20)).await;
    event.planner.delete(&format!("/moments/{}", get_id(&moment))).await.expect_success();
    let toasts = json!({"title": "Toasts", "startsAt": starts_at, "taggedVendorIds": [vendor.id]});
    event.planner.create_moment(toasts).await;

    send_timeline_digests(&event.app.state, Utc::now() + TimeDelta::minutes(5)).await.unwrap();

    let email = event.app.take_only_email(&vendor.email).await;
    assert_contains(&email.text, "Ceremony\n  Removed from your moments");
    assert_contains(&email.text, "Toasts\n  Added: ");
}

#[sqlx::test]
async fn event_day_shift_and_undo_email_vendors_and_other_organizers_at_once(pool: MySqlPool) {
    let fixture = Fixture::create(pool, TimeDelta::zero()).await;
    let venue = fixture.event.add_member("Hugo", "venue").await;
    let untagged_vendor = fixture.event.add_member("Otto", "vendor").await;

    fixture.shift_moment(20).await;
    fixture.shift_moment(0).await;

    for (member, expected_count) in
        [(&fixture.vendor, 2), (&venue, 2), (&untagged_vendor, 0), (&fixture.event.planner, 0)]
    {
        assert_eq!(
            fixture.event.app.take_emails(&member.email).await.len(),
            expected_count,
            "{}",
            member.email
        );
    }
}

#[sqlx::test]
async fn emailed_shift_is_not_repeated_in_a_digest(pool: MySqlPool) {
    let fixture = Fixture::create(pool, TimeDelta::zero()).await;
    fixture.shift_moment(20).await;
    fixture.event.app.take_only_email(&fixture.vendor.email).await;

    assert_eq!(fixture.count_digests_after(TimeDelta::minutes(5)).await, 0);
}
