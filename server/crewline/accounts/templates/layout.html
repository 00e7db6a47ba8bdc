<!doctype html>
<html lang="{{ page_language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ self.title() }} · Crewline</title>
  <link rel="icon" href="../static/logo.svg">
  <link rel="stylesheet" href="../static/pages.css">
  <script src="../static/pages.js" defer></script>
</head>
<body>
  <main>
    <header>
      {% block picture %}
      <img class="picture" src="../static/logo.svg" alt="Crewline">
      {% endblock %}
      <h1>{% block title %}{% endblock %}</h1>
      <p>{% block intro %}{% endblock %}</p>
    </header>
    {% block content %}{% endblock %}
  </main>
</body>
</html>
