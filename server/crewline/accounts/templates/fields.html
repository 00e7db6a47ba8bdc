{% macro render_note(field_name, hint="") %}
{% if field_name in errors %}
<p class="note error" id="{{ field_name }}-note" role="alert">{{ get_account_text(errors[field_name]) }}</p>
{% elif hint %}
<p class="note" id="{{ field_name }}-note">{{ hint }}</p>
{% endif %}
{% endmacro %}

{# Password managers read this field to store the new password under the right account. #}
{% macro render_email_field(email) %}
<div class="field">
  <label for="email">{{ get_account_text("field.email") }}</label>
  <input id="email" type="email" value="{{ email }}" autocomplete="username" readonly>
</div>
{% endmacro %}

{% macro render_password_field(label) %}
<div class="field">
  <label for="password">{{ label }}</label>
  <div class="control">
    <input id="password" name="password" type="password" autocomplete="new-password"
      autocapitalize="none" spellcheck="false" required minlength="{{ min_password_length }}"
      aria-describedby="password-note" aria-invalid="{{ ('password' in errors) | lower }}">
    <button class="accessory" id="password-toggle" type="button" aria-pressed="false"
      aria-label="{{ get_account_text('field.show_password') }}" hidden>
      <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
        <path d="M2 12a10.8 10.8 0 0 1 20 0 10.8 10.8 0 0 1-20 0" />
        <circle cx="12" cy="12" r="3" />
        <path class="slash" d="m3 3 18 18" />
      </svg>
    </button>
  </div>
  {{ render_note("password", get_account_text("field.password_hint")) }}
</div>
{% endmacro %}
