<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Muster</title>
</head>
<body style="margin: 0; padding: 16px; background: #f4f6fa; color: #1e2b4f;
             font: 15px/1.5 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
  <div style="max-width: 560px; margin: 0 auto; background: #fff; border-radius: 20px; overflow: hidden">
    <div style="padding: 16px 24px; background: #2c3d5b; color: #fff; font-size: 20px; font-weight: 700">Muster</div>
    <div style="padding: 24px">
      <h1 style="margin: 0 0 16px; font-size: 22px; line-height: 1.3">{% block subject %}{% endblock %}</h1>
      {% if vendor_link is defined and vendor_link %}
      <a href="{{ vendor_link | safe }}"
         style="display: block; padding: 14px; border-radius: 12px; background: #2c3d5b; color: #fff;
                font-size: 17px; font-weight: 700; text-align: center; text-decoration: none">Open your event page</a>
      <p style="margin: 6px 0 20px; color: #5a6478; font-size: 12px; text-align: center">
        No account needed. This link is yours alone.
      </p>
      {% endif %}
      {% block content %}{% endblock %}
    </div>
    {% if event is defined %}
    <div style="padding: 16px 24px; border-top: 1px solid #e5eaf2; color: #5a6478; font-size: 12px">
      {{ event.name }}<br>
      {{ event.startsAt | format_date }}{{ " at " ~ event.venueName if event.venueName else "" }}<br>
      All times are {{ event.timeZone }} time.
    </div>
    {% endif %}
  </div>
</body>
</html>
