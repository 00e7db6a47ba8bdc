import pytest
from aiosmtpd.controller import Controller

from crewline.mail.layout import EmailContent
from crewline.mail.smtp import EmailDeliveryError, send_email
from dev.loopback import find_free_port


class FakeRefusingHandler:
    def __init__(self, reply):
        self.reply = reply

    async def handle_RCPT(self, *arguments):  # noqa: N802 (aiosmtpd calls the hook by this name)
        return self.reply


def send_test_email():
    content = EmailContent(
        language="en",
        subject="Subject",
        heading="Heading",
        paragraphs=["Text"],
        action_label="Open",
        action_url="https://example.com",
        footer="Footer",
    )
    send_email("nora@example.com", content)


def test_email_has_a_text_and_an_html_part(smtp_server):
    send_test_email()

    content_types = [part.get_content_type() for part in smtp_server.messages[0].iter_parts()]
    assert content_types == ["text/plain", "text/html"]


def test_starttls_setting_never_falls_back_to_plain_text(smtp_server, override_settings):
    override_settings(smtp_security="starttls")

    with pytest.raises(EmailDeliveryError):
        send_test_email()

    assert smtp_server.emails == []


@pytest.mark.parametrize(
    ("reply", "expected"), [("550 No such mailbox", True), ("451 Try again later", False)]
)
def test_only_a_rejected_mailbox_is_a_permanent_failure(
    request, smtp_server, override_settings, reply, expected
):
    controller = Controller(FakeRefusingHandler(reply), "127.0.0.1", find_free_port())
    controller.start()
    request.addfinalizer(controller.stop)
    override_settings(smtp_port=controller.port)

    with pytest.raises(EmailDeliveryError) as failure:
        send_test_email()

    assert failure.value.is_permanent is expected
