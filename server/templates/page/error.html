{% extends "page/layout.html" %}

{% block header %}
<h1>{{ "This link no longer works" if is_not_found else "Something went wrong" }}</h1>
{% endblock %}

{% block main %}
<div class="card">
  {% if is_not_found %}
  <p>Use the link in your most recent email about the event, or ask the organizer to invite you again.</p>
  {% else %}
  <p>We couldn’t load your page. Please try again in a minute.</p>
  {% endif %}
</div>
{% endblock %}
