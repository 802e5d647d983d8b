from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib

from app.config import SmtpSettings
from app.notifications.mailer import DeliveryError, Email

TIMEOUT_SECONDS = 15


def deliver_email(settings: SmtpSettings, email: Email) -> None:
    sender = settings.smtp_sender
    message = EmailMessage()
    message["From"] = formataddr((sender.name, sender.email))
    message["To"] = email.recipient
    message["Subject"] = email.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.email.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(email.body)
    try:
        aiosmtplib.send_sync(
            message,
            recipients=[email.recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        raise DeliveryError(f"{settings.smtp_host}:{settings.smtp_port}: {error}") from error
