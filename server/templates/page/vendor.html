{% extends "page/layout.html" %}

{% block title %}{{ event.name }} · Muster{% endblock %}

{% block header %}
<h1>{{ event.name }}</h1>
<p>{{ event.startsAt | format_date }}{{ " · " ~ event.venueName if event.venueName else "" }}</p>
<p>For {{ member.displayName }}</p>
{% endblock %}

{% block main %}
{% if event.status == "cancelled" %}
<p class="notice error">This event is cancelled.</p>
{% endif %}

{% if feedback.error %}
{% set code = feedback.error.code %}
<p class="notice error" role="alert">
  {% if code in ["file_too_large", "payload_too_large"] %}
  File exceeds 15 MB. Nothing was uploaded.
  {% elif code == "unsupported_file_type" %}
  That file isn’t a PDF, JPEG or PNG. Nothing was uploaded.
  {% elif code == "invalid_value" and "expiresOn" in feedback.error.fields %}
  Enter the date the policy expires. Nothing was uploaded.
  {% elif code == "invalid_value" and "file" in feedback.error.fields %}
  Choose a file to upload.
  {% elif code == "invalid_value" %}
  Your answers weren’t saved. Use whole numbers, and give each time window a start and a different end.
  {% elif code in ["stale_write", "not_found", "forbidden"] %}
  The organizers just changed that. Check the details below and try again.
  {% else %}
  We couldn’t save that. Please try again in a minute.
  {% endif %}
</p>
{% endif %}

{% if documents %}{% include "page/documents.html" %}{% endif %}
{% if moments %}{% include "page/moments.html" %}{% endif %}
{% if questions %}{% include "page/answers.html" %}{% endif %}
{% if brief %}{% include "page/brief.html" %}{% endif %}

<section>
  <h2>Get live updates</h2>
  <div class="card">
    <p>The Muster app adds the whole timeline and messages, and works offline.</p>
    {% if member.inviteState == "pending" %}
    <p>Your invite code: <strong>{{ member.inviteCode }}</strong></p>
    <a class="button secondary" href="muster://invite/{{ member.inviteCode }}">Open in the app</a>
    {% elif member.inviteState == "accepted" %}
    <a class="button secondary" href="muster://events/{{ event.id }}">Open in the app</a>
    {% else %}
    <p class="muted">Your invite code has expired. Ask the organizer to resend it.</p>
    {% endif %}
  </div>
</section>
{% endblock %}
