"""Encrypted, authenticated SMTP. The `openssl` program creates the server's certificate."""

import ssl
import subprocess

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from dev.loopback import find_free_port
from tests.workspaces.steps import create_invitation

pytestmark = pytest.mark.integration

USERNAME = "crewline"
PASSWORD = "smtp password"


def check_login(server, session, envelope, mechanism, credentials):
    is_correct = credentials == (USERNAME.encode(), PASSWORD.encode())
    return AuthResult(success=is_correct, handled=False)


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """Holds a self-signed certificate for 127.0.0.1, which this process trusts."""
    certificate_path, key_path = tmp_path / "certificate.pem", tmp_path / "key.pem"
    command = "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=test"
    options = ["-addext", "subjectAltName=IP:127.0.0.1", "-keyout", key_path]
    subprocess.run([*command.split(), *options, "-out", certificate_path], check=True)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, key_path)
    return context


@pytest.fixture(params=["starttls", "tls"])
def secure_smtp_server(request, smtp_server, tls_context, override_settings):
    is_starttls = request.param == "starttls"
    controller = Controller(
        smtp_server,
        "127.0.0.1",
        find_free_port(),
        ssl_context=None if is_starttls else tls_context,
        tls_context=tls_context if is_starttls else None,
        authenticator=check_login,
        # aiosmtpd counts only STARTTLS as encryption.
        auth_required=is_starttls,
        auth_require_tls=is_starttls,
    )
    controller.start()
    override_settings(
        smtp_port=controller.port,
        smtp_security=request.param,
        smtp_username=USERNAME,
        smtp_password=SecretStr(PASSWORD),
    )
    yield smtp_server
    controller.stop()


def get_email_status(team):
    return team.owner.get_items("/invitations")[0]["emailStatus"]


def test_email_arrives_with_the_right_password(team, secure_smtp_server, run_jobs):
    invitation = create_invitation(team.owner)

    run_jobs()

    assert [email.links for email in secure_smtp_server.emails] == [[invitation["acceptUrl"]]]


def test_wrong_password_delays_the_email(team, secure_smtp_server, override_settings, run_jobs):
    override_settings(smtp_password=SecretStr("wrong"))
    create_invitation(team.owner)

    run_jobs()

    assert get_email_status(team) == "delayed"


def test_untrusted_certificate_delays_the_email(team, secure_smtp_server, monkeypatch, run_jobs):
    monkeypatch.delenv("SSL_CERT_FILE")
    create_invitation(team.owner)

    run_jobs()

    assert get_email_status(team) == "delayed"
