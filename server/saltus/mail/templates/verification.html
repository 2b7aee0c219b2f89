{% extends "code.html" %}
{% block instruction %}Enter this code in Saltus to send reports and receive shared athletes.{% endblock %}
{% block footer %}If you did not create a Saltus account, you can ignore this message.{% endblock %}
