<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#FAF3E6">
  <title>{% block title %}{% endblock %} · Kwispel</title>
  <link rel="icon" href="{{ url_for('pages.static', filename='logo.svg') }}">
  <link rel="stylesheet" href="{{ url_for('pages.static', filename='pages.css') }}">
  {% block head %}{% endblock %}
</head>
<body>
  <header>
    <span class="brand"><img src="{{ url_for('pages.static', filename='logo.svg') }}" alt="" width="40" height="40">Kwispel</span>
    <nav aria-label="{{ text.layout.language }}">
      {% for option in languages %}
        <a href="?lang={{ option }}" hreflang="{{ option }}"{% if option == language %} aria-current="true"{% endif %}>{{ option | upper }}</a>
      {% endfor %}
    </nav>
  </header>
  <main class="card">{% block main %}{% endblock %}</main>
  <footer>
    <nav>
      <a href="{{ url_for('pages.show_terms', lang=language) }}">{{ text.terms.title }}</a>
      <a href="{{ url_for('pages.show_privacy', lang=language) }}">{{ text.privacy.title }}</a>
      <a href="{{ url_for('deletion_pages.show_email_form', lang=language) }}">{{ text.layout.delete_account }}</a>
      <a href="mailto:{{ settings.contact_address }}">{{ text.layout.contact }}</a>
    </nav>
  </footer>
</body>
</html>
