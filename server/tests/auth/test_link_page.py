import pytest


def test_links_to_the_app_with_the_token(client):
    response = client.get("/auth/link?token=abc-DEF_123")

    assert '<a href="asterism://sign-in?token=abc-DEF_123">Open Asterism</a>' in response.text


def test_keeps_the_token_out_of_caches_and_referrers(client):
    headers = client.get("/auth/link?token=abc").headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


@pytest.mark.parametrize("token", ["", '"><script>', "abc&requestId=1", "abc\n", "a" * 129])
def test_explains_an_invalid_token_without_opening_the_app(client, token):
    response = client.get("/auth/link", params={"token": token})

    assert response.status_code == 422
    assert "This link is incomplete" in response.text
    assert "asterism://" not in response.text
