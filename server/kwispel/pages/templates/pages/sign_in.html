{% extends "pages/layout.html" %}
{% from "pages/macros.html" import render_heading %}

{% block title %}{{ text.sign_in.title }}{% endblock %}

{% block head %}
  <meta name="robots" content="noindex">
  <script type="module" src="{{ url_for('pages.static', filename='sign-in.js') }}"></script>
{% endblock %}

{% block main %}
  <div class="content centered">
    <section id="valid-link">
      {{ render_heading("log-in", text.sign_in.title) }}
      <p>{{ text.sign_in.explanation }}</p>
      <a id="open-app" class="button" href="kwispel://sign-in">{{ text.layout.open_app }}</a>
      <p class="caption">{{ text.sign_in.other_device }}</p>
    </section>
    <section id="incomplete-link" hidden>
      {{ render_heading("link-off", text.sign_in.incomplete_title) }}
      <p>{{ text.sign_in.incomplete_explanation }}</p>
    </section>
    {% include "pages/store_links.html" %}
  </div>
{% endblock %}
