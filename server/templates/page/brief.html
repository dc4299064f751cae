<section id="brief">
  <h2>Your brief <span class="muted">Version {{ brief.version }}</span></h2>
  {% if brief.has_stale_times %}
  <p class="notice warning">
    Your moments have changed since this brief was sent.
    {% if moments %}<a href="#moments">See the current times.</a>{% endif %}
  </p>
  {% endif %}

  {% for section in brief.sections %}
  <article class="card">
    <h3>{{ section.title }}</h3>
    {% for row in section.rows %}
    <div>
      <strong class="user-text">{{ row.label }}</strong>
      {% for detail in row.details %}<p class="muted user-text">{{ detail }}</p>{% endfor %}
    </div>
    {% endfor %}
  </article>
  {% endfor %}
</section>
