import smtplib
import ssl
from contextlib import suppress
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, parseaddr

from email_validator import validate_email

from saltus.config import get_settings
from saltus.mail.attachments import get_attachment_path
from saltus.mail.models import OutboxMail

SMTP_TIMEOUT_SECONDS = 20


def encode_address(address: str) -> str:
    """Prefer the ASCII form of an international domain, which needs no SMTPUTF8."""
    return validate_email(address, check_deliverability=False).ascii_email or address


def neutralize_encoded_words(text: str) -> str:
    """Keep `email` from decoding "=?…?=" in user text, which could yield a line break."""
    return text.replace("=?", "= ?")


def build_message(mail: OutboxMail) -> EmailMessage:
    sender = get_settings().smtp_sender
    sender_domain = parseaddr(sender)[1].rpartition("@")[2]
    message = EmailMessage(policy=SMTP.clone(cte_type="7bit"))
    # A mail that is resent after a crash keeps its Message-ID, so that mailboxes show it once.
    message["Message-ID"] = f"<{mail.id}@{sender_domain}>"
    message["Date"] = formatdate()
    message["From"] = sender
    message["To"] = encode_address(mail.recipient)
    message["Subject"] = neutralize_encoded_words(mail.subject)
    if mail.reply_to:
        message["Reply-To"] = encode_address(mail.reply_to)
    message.set_content(mail.text_body)
    message.add_alternative(mail.html_body, subtype="html")
    if mail.attachment_name:
        message.add_attachment(
            get_attachment_path(mail.id).read_bytes(),
            maintype="application",
            subtype="pdf",
            filename=neutralize_encoded_words(mail.attachment_name),
        )
    return message


def connect_smtp() -> smtplib.SMTP:
    settings = get_settings()
    if settings.smtp_tls == "implicit":
        return smtplib.SMTP_SSL(
            settings.smtp_host,
            settings.smtp_port,
            timeout=SMTP_TIMEOUT_SECONDS,
            context=ssl.create_default_context(),
        )
    return smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)


def send_mail(mail: OutboxMail) -> None:
    settings = get_settings()
    message = build_message(mail)
    connection = connect_smtp()
    try:
        if settings.smtp_tls == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        connection.send_message(message, to_addrs=[encode_address(mail.recipient)])
        # The mail is accepted, so a failed QUIT must not cause a retry.
        with suppress(OSError):
            connection.quit()
    finally:
        connection.close()
