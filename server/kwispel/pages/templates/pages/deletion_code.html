{% extends "pages/layout.html" %}
{% from "pages/macros.html" import render_field, render_heading %}

{% block title %}{{ text.deletion.title }}{% endblock %}

{% block main %}
  <form class="content centered" method="post">
    {{ render_heading("mail", text.deletion.code_title) }}
    <p>{{ text.deletion.code_explanation }}</p>
    {{ render_field("code", text.deletion.code_label, text.errors[error_name] if error_name,
      {"class": "code", "inputmode": "numeric", "autocomplete": "one-time-code", "autofocus": ""}) }}
    <button class="button destructive">{{ text.deletion.confirm }}</button>
    <p class="caption">{{ text.deletion.irreversible }}</p>
    <p><a href="{{ url_for('deletion_pages.show_email_form', lang=language) }}">{{ text.deletion.restart }}</a></p>
  </form>
{% endblock %}
