{% macro confirmation_form(moments, label, style) %}
<form method="post" action="{{ page_path | safe }}/confirmations">
  {% for moment in moments %}
  <input type="hidden" name="{{ moment.id }}" value="{{ moment.startsAt }}">
  {% endfor %}
  <button class="button {{ style }}">{{ label }}</button>
</form>
{% endmacro %}

<section id="moments">
  <h2>Your moments</h2>
  <p class="muted">All times are {{ event.timeZone }} time.</p>
  {% if feedback.saved == "moments" %}<p class="notice success" role="status">Confirmed. Thank you.</p>{% endif %}

  {% set counter = namespace(unconfirmed_count=0) %}
  {% for moment in moments %}
  {% set is_confirmed = member.id in moment.confirmedVendorIds %}
  <article class="card">
    <div class="row">
      <h3>{{ moment.title }}</h3>
      {% if is_confirmed %}<span class="chip approved">Confirmed</span>{% endif %}
    </div>
    <p><strong>{{ moment.startsAt | format_period(moment.durationMin) }}</strong>, {{ moment.startsAt | format_date }}</p>
    {% if moment.previousStartsAt and not is_confirmed %}
    <p class="muted">Was <s>{{ moment.previousStartsAt | format_time }}, {{ moment.previousStartsAt | format_date }}</s></p>
    {% endif %}
    {% if moment.note %}<p class="muted user-text">{{ moment.note }}</p>{% endif %}
    {% if not is_confirmed %}
    {% set counter.unconfirmed_count = counter.unconfirmed_count + 1 %}
    {{ confirmation_form([moment], "Confirm", "secondary") }}
    {% endif %}
  </article>
  {% endfor %}

  {% if counter.unconfirmed_count > 1 %}{{ confirmation_form(moments, "Confirm all", "") }}{% endif %}
  <a class="link" href="webcal:{{ calendar_url | split(':', 1) | last | safe }}">Subscribe in your calendar</a>
</section>
