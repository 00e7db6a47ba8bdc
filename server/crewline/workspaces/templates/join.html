{% extends "accounts/templates/layout.html" %}
{% import "accounts/templates/fields.html" as fields with context %}

{% block title %}{{ get_text("join.title") }}{% endblock %}
{% block intro %}{{ get_text("join.intro." ~ invitation.role) }}{% endblock %}

{% block content %}
<form method="post">
  {{ fields.render_email_field(invitation.email) }}
  <div class="field">
    <label for="displayName">{{ get_account_text("field.name") }}</label>
    <input id="displayName" name="displayName" value="{{ display_name }}" autocomplete="name"
      autocapitalize="words" required maxlength="{{ max_name_length }}"
      aria-describedby="displayName-note" aria-invalid="{{ ('displayName' in errors) | lower }}">
    {{ fields.render_note("displayName") }}
  </div>
  {{ fields.render_password_field(get_account_text("field.password")) }}
  <div class="field">
    <label for="language">{{ get_text("join.language") }}</label>
    <div class="control">
      <select id="language" name="language" aria-describedby="language-note">
        {% for code, name in language_names.items() %}
        <option value="{{ code }}" lang="{{ code }}" {{ "selected" if code == selected_language else "" }}>{{ name }}</option>
        {% endfor %}
      </select>
      <span class="accessory">
        <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="m6 9 6 6 6-6" /></svg>
      </span>
    </div>
    {{ fields.render_note("language", get_text("join.language_hint")) }}
  </div>
  <button class="button">{{ get_text("join.submit") }}</button>
</form>
<nav aria-label="{{ get_text('join.page_language') }}">
  {% for code in page_languages %}
  <a href="?language={{ code }}" lang="{{ code }}" aria-current="{{ (code == page_language) | lower }}">{{ language_names[code] }}</a>
  {% endfor %}
</nav>
{% endblock %}
