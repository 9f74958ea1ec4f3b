{% extends "pages/layout.html" %}
{% from "pages/macros.html" import render_heading %}

{% block title %}{{ text.place.missing_title }}{% endblock %}

{% block main %}
  <div class="content centered">
    {{ render_heading("map-pin-off", text.place.missing_title) }}
    <p>{{ text.place.missing_explanation }}</p>
    <a class="button" href="kwispel://">{{ text.layout.open_app }}</a>
    {% include "pages/store_links.html" %}
  </div>
{% endblock %}
