{# The HTML counterparts of components.txt. Mail clients require inline styles. #}
{% macro paragraph() %}
<p style="margin: 0 0 16px">{{ caller() }}</p>
{% endmacro %}

{% macro heading(text) %}
<h2 style="margin: 24px 0 8px; font-size: 16px">{{ text }}</h2>
{% endmacro %}

{% macro item(title, details) %}
<div style="margin: 0 0 12px; padding: 12px 16px; border-radius: 12px; background: #f4f6fa">
  <strong>{{ title }}</strong>
  {% for detail in details if detail %}
  <div style="margin-top: 6px; font-size: 15px; line-height: 1.35; white-space: pre-line">{{ detail }}</div>
  {% endfor %}
</div>
{% endmacro %}

{% macro code(value) %}
<p style="margin: 0 0 16px; padding: 16px; border-radius: 12px; background: #f4f6fa;
          font-size: 28px; font-weight: 700; letter-spacing: 6px; text-align: center">{{ value }}</p>
{% endmacro %}
