{% extends "pages/layout.html" %}
{% from "pages/macros.html" import render_field, render_list %}

{% block title %}{{ text.deletion.title }}{% endblock %}

{% block main %}
  <form class="content" method="post">
    <h1>{{ text.deletion.title }}</h1>
    <p>{{ text.deletion.introduction }}</p>
    <h2>{{ text.deletion.removed_heading }}</h2>
    {{ render_list(text.deletion.removed) }}
    <h2>{{ text.deletion.kept_heading }}</h2>
    {{ render_list(text.deletion.kept) }}
    {{ render_field("email", text.deletion.email_label, text.errors[error_name] if error_name,
      {"type": "email", "autocomplete": "email", "value": request.form.get("email"), "autofocus": "" if error_name else none}) }}
    <button class="button">{{ text.deletion.send_code }}</button>
    <p class="caption">{{ text.deletion.in_app }}</p>
  </form>
{% endblock %}
