{% extends "layout.html" %}
{% block content %}
<p>{% block instruction %}{% endblock %}</p>
<p style="padding: 16px; border-radius: 12px; background: #f4f2f8; color: #120d1b; font: 700 32px/1.2 Menlo, Consolas, monospace; letter-spacing: 6px; text-align: center">{{ code }}</p>
<p>The code works once and expires in {{ lifetime_minutes }} minutes.</p>
{% endblock %}
