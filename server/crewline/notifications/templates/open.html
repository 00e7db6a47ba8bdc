{% extends "accounts/templates/layout.html" %}

{% block title %}{{ get_text("page_title") }}{% endblock %}
{% block intro %}{{ get_text("page_text") }}{% endblock %}

{% block content %}
<a class="button" href="{{ app_url }}">{{ get_text("page_action") }}</a>
{% endblock %}
