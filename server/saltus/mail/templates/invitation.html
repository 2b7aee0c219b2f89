{% extends "layout.html" %}
{% block content %}
<p>{{ owner_name }} ({{ owner_email }}) has given you read-only access to an athlete's jump tests and reports.</p>
<p>Open the Saltus app and sign in, or create an account, with <strong>{{ colleague_email }}</strong>. The athlete appears in your list once that address is verified.</p>
{% endblock %}
{% block footer %}If you do not know the sender, you can ignore this message.{% endblock %}
