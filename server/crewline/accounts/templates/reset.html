{% extends "accounts/templates/layout.html" %}
{% import "accounts/templates/fields.html" as fields with context %}

{% block title %}{{ get_account_text("reset.title") }}{% endblock %}
{% block intro %}{{ get_account_text("reset.intro") }}{% endblock %}

{% block content %}
<form method="post">
  {{ fields.render_email_field(email) }}
  {{ fields.render_password_field(get_account_text("field.new_password")) }}
  <button class="button">{{ get_account_text("reset.submit") }}</button>
</form>
{% endblock %}
