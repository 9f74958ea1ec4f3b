{% macro render_icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ url_for('pages.static', filename='icons.svg') }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro render_heading(icon_name, title) -%}
  <span class="emblem">{{ render_icon(icon_name) }}</span>
  <h1>{{ title }}</h1>
{%- endmacro %}

{% macro render_list(items) -%}
  <ul>{% for item in items %}<li>{{ item }}</li>{% endfor %}</ul>
{%- endmacro %}

{% macro render_field(name, label, error, attributes) -%}
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" required{{ attributes | xmlattr }}
    {%- if error %} aria-invalid="true" aria-describedby="error"{% endif %}>
  {% if error %}<p id="error" class="error" role="alert">{{ error }}</p>{% endif %}
{%- endmacro %}
