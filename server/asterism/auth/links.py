"""The e-mailed link and the page that passes its token to the app."""

import re
from http import HTTPStatus

from fastapi.responses import HTMLResponse
from pydantic import HttpUrl

from asterism.auth.rendering import render_template

LINK_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,128}")
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "X-Frame-Options": "DENY",
}


def create_link(public_url: HttpUrl, link_token: str) -> str:
    return f"{str(public_url).rstrip('/')}/auth/link?token={link_token}"


def create_link_page(link_token: str) -> HTMLResponse:
    if not LINK_TOKEN_PATTERN.fullmatch(link_token):
        page = render_template("link_page.html", app_link=None)
        return HTMLResponse(page, HTTPStatus.UNPROCESSABLE_ENTITY, PAGE_HEADERS)
    page = render_template("link_page.html", app_link=f"asterism://sign-in?token={link_token}")
    return HTMLResponse(page, HTTPStatus.OK, PAGE_HEADERS)
