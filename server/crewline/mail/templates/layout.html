{# Mail clients ignore most style sheets, so the layout is a table with inline styles. #}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin: 0; padding: 32px 16px; background: #F8FAFC;">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width: 520px; font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; color: #111827; word-break: break-word;">
    <tr>
      <td style="padding: 0 4px 16px; font-size: 20px; font-weight: 700; color: #B4460A;">Crewline</td>
    </tr>
    <tr>
      <td style="padding: 28px 24px; background: #FFFFFF; border: 1px solid #E5E7EB; border-radius: 14px;">
        <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 28px;">{{ content.heading }}</h1>
        {% for paragraph in content.paragraphs %}
        <p style="margin: 0 0 12px; color: #4B5563; white-space: pre-line;">{{ paragraph }}</p>
        {% endfor %}
        <a href="{{ content.action_url }}"
          style="display: inline-block; margin-top: 12px; padding: 14px 24px; background: #CC4A02; border-radius: 14px; color: #FFFFFF; font-weight: 600; text-decoration: none;">{{ content.action_label }}</a>
      </td>
    </tr>
    <tr>
      <td style="padding: 16px 4px 0; font-size: 13px; line-height: 18px; color: #606877;">{{ content.footer }}</td>
    </tr>
  </table>
</body>
</html>
