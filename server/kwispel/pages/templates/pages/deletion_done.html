{% extends "pages/layout.html" %}
{% from "pages/macros.html" import render_heading %}

{% block title %}{{ text.deletion.done_title }}{% endblock %}

{% block main %}
  <div class="content centered success">
    {{ render_heading("check", text.deletion.done_title) }}
    <p>{{ text.deletion.done_explanation }}</p>
  </div>
{% endblock %}
