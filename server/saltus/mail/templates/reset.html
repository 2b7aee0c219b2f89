{% extends "code.html" %}
{% block instruction %}Enter this code in Saltus to choose a new password.{% endblock %}
{% block footer %}If you did not ask for this, you can ignore this message. Your password stays the same.{% endblock %}
