{% extends "accounts/templates/layout.html" %}

{% block picture %}
<div class="picture success">
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="M20 6 9 17l-5-5" /></svg>
</div>
{% endblock %}
{% block title %}{{ title }}{% endblock %}
{% block intro %}{{ get_account_text("app.sign_in") }}{% endblock %}

{% block content %}
<a class="button" href="{{ app_url }}">{{ get_account_text("app.open") }}</a>
<section>
  <p class="note">{{ get_account_text("app.manual") }}</p>
  <dl>
    <div>
      <dt>{{ get_account_text("field.server") }}</dt>
      <dd>{{ server_url }}</dd>
    </div>
    <div>
      <dt>{{ get_account_text("field.email") }}</dt>
      <dd>{{ email }}</dd>
    </div>
  </dl>
</section>
{% endblock %}
