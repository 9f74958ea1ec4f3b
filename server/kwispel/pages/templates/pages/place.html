{% extends "pages/layout.html" %}
{% from "pages/macros.html" import render_icon %}
{% set category_name = text.categories[place.category] %}
{% set photo_path = "/media/%s" % place.thumbnail_media_id if place.thumbnail_media_id %}

{% block title %}{{ place.title }}{% endblock %}

{% block head %}
  <meta property="og:site_name" content="Kwispel">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ place.title }}">
  <meta property="og:description" content="{{ category_name }} · {{ place.description or text.layout.tagline }}">
  <meta property="og:url" content="{{ settings.public_url }}/p/{{ place.id }}">
  <meta property="og:image" content="{{ settings.public_url }}{{ photo_path or url_for('pages.static', filename='link-preview.png') }}">
  <meta name="twitter:card" content="summary_large_image">
{% endblock %}

{% block main %}
  <article class="{{ place.category }}">
    {% if photo_path %}
      <img class="hero" src="{{ photo_path }}" alt="">
    {% else %}
      <div class="hero">{{ render_icon(place.category) }}</div>
    {% endif %}
    <div class="content">
      <h1>{{ place.title }}</h1>
      <p class="row caption">{{ render_icon(place.category) }}{{ category_name }} · {{ text.countries[place.country] }}</p>
      <p class="row">
        {% if place.status == "verified" %}
          <span class="badge verified">{{ render_icon("badge-check") }}{{ text.place.verified }}</span>
        {% else %}
          <span class="badge unverified">{{ text.place.unverified }}</span>
        {% endif %}
        {% if place.rating_count %}
          <span class="row rating">
            {{ render_icon("star") }}
            <strong>{{ place.rating_average | replace(".", text.decimal_separator) }}</strong>
            <span class="caption">({{ place.rating_count }})</span>
          </span>
        {% endif %}
      </p>
      {% if place.description %}<p class="description">{{ place.description }}</p>{% endif %}
      <a class="button" href="kwispel://p/{{ place.id }}">{{ text.layout.open_app }}</a>
      {% include "pages/store_links.html" %}
    </div>
  </article>
{% endblock %}
