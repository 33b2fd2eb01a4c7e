"""A mailer that prints each sign-in mail and serves it to the preview and the browser tests."""

from http import HTTPStatus

from fastapi import HTTPException

from asterism.auth.mail import SignInMail
from asterism.schemas import ApiSchema


class CapturedMail(ApiSchema):
    recipient: str
    code: str
    link: str
    link_token: str


class DevelopmentMailer:
    def __init__(self) -> None:
        self.mails: list[CapturedMail] = []

    async def send_mail(self, mail: SignInMail) -> None:
        link_token = mail.link.rpartition("token=")[2]
        self.mails.append(
            CapturedMail(
                recipient=mail.recipient, code=mail.code, link=mail.link, link_token=link_token
            )
        )
        print(f"Sign-in code for {mail.recipient}: {mail.code} ({mail.link})", flush=True)

    def get_latest_mail(self, email: str | None = None) -> CapturedMail:
        """Return the latest mail to `email`, or to any address if it is omitted."""
        for mail in reversed(self.mails):
            if email is None or mail.recipient == email.lower():
                return mail
        raise HTTPException(HTTPStatus.NOT_FOUND, f"No mail was sent: email={email}")
