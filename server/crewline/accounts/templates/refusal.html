{% extends "accounts/templates/layout.html" %}

{% block picture %}
<div class="picture warning">
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="12" r="10" />
    <path d="M12 7.5v5M12 16.5h.01" />
  </svg>
</div>
{% endblock %}
{% block title %}{{ title }}{% endblock %}
{% block intro %}{{ message }}{% endblock %}

{% block content %}
<a class="button secondary" href="{{ app_url }}">{{ get_account_text("app.open") }}</a>
{% endblock %}
