<div class="stores centered">
  <p class="caption">{{ text.layout.tagline }}</p>
  <div class="row">
    {% if settings.app_store_url %}<a class="button secondary" href="{{ settings.app_store_url }}">App Store</a>{% endif %}
    {% if settings.play_store_url %}<a class="button secondary" href="{{ settings.play_store_url }}">Google Play</a>{% endif %}
  </div>
</div>
