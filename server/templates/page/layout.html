<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="theme-color" content="#2c3d5b">
  <title>{% block title %}Muster{% endblock %}</title>
  <style>{% include "page/style.css" %}</style>
</head>
<body>
  <header>
    <p class="wordmark">Muster</p>
    {% block header %}{% endblock %}
  </header>
  <main>{% block main %}{% endblock %}</main>
</body>
</html>
