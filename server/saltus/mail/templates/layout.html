<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f4f2f8; color: #3b3549; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; padding: 32px; border-radius: 16px; background: #ffffff; overflow-wrap: anywhere">
      <p style="margin: 0 0 24px; color: #5522c0; font-size: 18px; font-weight: 700">Saltus</p>
      <h1 style="margin: 0 0 16px; color: #120d1b; font-size: 22px; line-height: 1.3">{{ subject }}</h1>
      {% block content %}{% endblock %}
      <p style="margin: 24px 0 0; padding-top: 16px; border-top: 1px solid #e9e1f6; color: #524b62; font-size: 14px">{% block footer %}{% endblock %}</p>
    </div>
  </body>
</html>
