{% extends "layout.html" %}
{% block content %}
<p>{{ assessor_name }} has sent you the jump report for <strong>{{ athlete_name }}</strong>. It is attached as a PDF.</p>
<p>If you have questions about the results, reply to this message to reach {{ assessor_name }}.</p>
{% endblock %}
{% block footer %}Sent with Saltus on behalf of {{ assessor_email }}.{% endblock %}
