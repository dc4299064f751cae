<section id="answers">
  <h2>Your requirements</h2>
  {% if feedback.saved == "answers" %}<p class="notice success" role="status">Your answers are saved.</p>{% endif %}

  <form class="card" method="post" action="{{ page_path | safe }}/answers">
    {% for question in questions %}
    {% set value = answers[question.id] | default("") %}
    {% if question.answerType == "timeRange" %}
    <fieldset>
      <legend>{{ question.label }}</legend>
      <label>From <input type="time" name="{{ question.id }}" value="{{ value | split('-') | first }}"></label>
      <label>Until <input type="time" name="{{ question.id }}" value="{{ value | split('-') | last }}"></label>
    </fieldset>
    {% else %}
    <label>
      {{ question.label }}
      {% if question.answerType == "number" %}
      <input type="number" name="{{ question.id }}" value="{{ value }}" min="0" max="9999" inputmode="numeric">
      {% elif question.answerType == "boolean" %}
      <select name="{{ question.id }}">
        <option value="">Not answered</option>
        <option value="true" {{ "selected" if value == "true" else "" }}>Yes</option>
        <option value="false" {{ "selected" if value == "false" else "" }}>No</option>
      </select>
      {% else %}
      <textarea name="{{ question.id }}" maxlength="2000" rows="3">{{ value }}</textarea>
      {% endif %}
    </label>
    {% endif %}
    {% endfor %}
    <button class="button">Save answers</button>
  </form>
</section>
