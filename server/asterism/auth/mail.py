"""The sign-in e-mail and the interface that delivers it."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid, parseaddr
from typing import Annotated, Protocol

from fastapi import Depends, Request

from asterism.auth.rendering import render_template
from asterism.auth.service import CODE_LIFETIME_MINUTES

# RFC 5322's hard limit. The default of 78 would wrap the link.
MAIL_POLICY = SMTP.clone(max_line_length=998)


@dataclass(frozen=True, repr=False)
class SignInMail:
    recipient: str
    code: str
    link: str


class MailDeliveryError(Exception):
    """Its message is logged, so it contains neither the recipient nor the mail."""


class Mailer(Protocol):
    async def send_mail(self, mail: SignInMail) -> None:
        """Raise `MailDeliveryError` if the mail was not accepted for delivery."""


def get_domain(address: str) -> str:
    return parseaddr(address)[1].rpartition("@")[2]


def compose_message(mail: SignInMail, sender: str) -> EmailMessage:
    message = EmailMessage(MAIL_POLICY)
    message["Subject"] = f"{mail.code} is your Asterism sign-in code"
    message["From"] = sender
    message["To"] = mail.recipient
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=get_domain(sender))
    message["Auto-Submitted"] = "auto-generated"
    values = {"mail": mail, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    message.set_content(render_template("sign_in_mail.txt", **values))
    message.add_alternative(render_template("sign_in_mail.html", **values), subtype="html")
    return message


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


AppMailer = Annotated[Mailer, Depends(get_mailer)]
