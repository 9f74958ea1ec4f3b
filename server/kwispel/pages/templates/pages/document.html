{% extends "pages/layout.html" %}
{% from "pages/macros.html" import render_list %}
{% set document = text[document_name] %}

{% block title %}{{ document.title }}{% endblock %}

{% block main %}
  <article class="content">
    <h1>{{ document.title }}</h1>
    <p>{{ document.introduction }}</p>
    {% for section in document.sections %}
      <h2>{{ section.heading }}</h2>
      {{ render_list(section.points) }}
    {% endfor %}
    <h2>{{ text.layout.contact }}</h2>
    <p>
      {{ document.contact.format(operator=settings.operator_name) }}
      <a href="mailto:{{ settings.contact_address }}">{{ settings.contact_address }}</a>.
    </p>
  </article>
{% endblock %}
