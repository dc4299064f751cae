<section id="documents">
  <h2>Documents</h2>
  {% if feedback.saved == "documents" %}
  <p class="notice success" role="status">Uploaded. The organizers will review it.</p>
  {% endif %}

  {% for document in documents %}
  {% set request = document.request %}
  {% set submission = document.submission %}
  <article class="card">
    <div class="row">
      <h3>{{ request.title }}</h3>
      <span class="chip {{ submission.status }}">{{ document.status_label }}</span>
    </div>
    <p class="muted">Due {{ request.dueAt | format_date }}{{ "" if request.required else " · Optional" }}</p>
    {% if submission.rejectReason %}<p class="notice error user-text">{{ submission.rejectReason }}</p>{% endif %}
    {% if document.expires_too_early %}
    <p class="notice warning">
      This policy ends on {{ submission.expiresOn | format_calendar_date }}, so it doesn’t cover the event.
      Upload the renewal when you have it.
    </p>
    {% endif %}
    {% if request.instructions %}<p class="user-text">{{ request.instructions }}</p>{% endif %}
    {% if document.requirements %}
    <ul>{% for line in document.requirements %}<li class="user-text">{{ line }}</li>{% endfor %}</ul>
    {% endif %}
    {% if request.formFileKey %}
    <a class="button secondary" href="{{ page_path | safe }}/submissions/{{ submission.id }}/form">Download the blank form</a>
    {% endif %}
    {% if submission.fileName %}<p class="muted">You sent {{ submission.fileName }}</p>{% endif %}

    <details {{ "open" if document.needs_upload else "" }}>
      <summary {{ "hidden" if document.needs_upload else "" }}>Replace the file</summary>
      <form method="post" action="{{ page_path | safe }}/submissions/{{ submission.id }}" enctype="multipart/form-data">
        <label>
          PDF, JPEG or PNG, up to 15 MB
          <input type="file" name="file" accept="application/pdf,image/jpeg,image/png" required>
        </label>
        {% if request.type == "coi" %}
        <label>
          Policy expiry date
          <input type="date" name="expiresOn" min="2000-01-01" max="2199-12-31" required>
        </label>
        <p class="muted">To cover the event it must be later than {{ event.endsAt | format_date }}.</p>
        {% endif %}
        <button class="button">{{ "Upload" if submission.status == "missing" else "Resubmit" }}</button>
      </form>
    </details>
  </article>
  {% endfor %}
</section>
