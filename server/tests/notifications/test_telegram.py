from datetime import timedelta
from http import HTTPStatus

import pytest

from crewline.notifications.telegram import bot
from crewline.notifications.telegram.client import TelegramError, get_updates
from dev.loopback import find_free_port
from dev.stand_ins.telegram import UserMessage, build_error
from tests.notifications.steps import create_link_code, send_mention, write_to_bot

CHAT_ID = 7_000_000_001
OTHER_CHAT_ID = 7_000_000_002
INVALID_CODE_REPLY = "That code didn’t work."


def is_connected(user):
    return user.get("/prefs").json()["isTelegramConnected"]


def get_last_reply(telegram):
    return telegram.sent_messages[-1].text


def test_bot_url_carries_the_code(team, telegram):
    link = team.executor.post("/telegram/code").json()

    assert link["botUrl"] == f"https://t.me/crewline_test_bot?start={link['linkCode']}"


def test_server_without_a_bot_issues_no_code(team):
    response = team.executor.post("/telegram/code")

    assert (response.status_code, response.json()["code"]) == (409, "telegram_unavailable")


@pytest.mark.parametrize("format_text", ["/start {}".format, " {} ".format, str.lower])
def test_code_connects_the_chat(team, telegram, format_text):
    write_to_bot(telegram, CHAT_ID, format_text(create_link_code(team.executor)))

    assert is_connected(team.executor)
    assert get_last_reply(telegram).startswith("Connected as Lena Lang.")


def test_connecting_is_announced_on_the_socket(team, telegram):
    socket = team.executor.connect_socket()

    write_to_bot(telegram, CHAT_ID, create_link_code(team.executor))

    assert socket.get_payloads("prefs.updated")[-1]["isTelegramConnected"] is True


@pytest.mark.parametrize("text", ["/start AAAAAAAA", "hello there", "AAAA\x00AAA"])
def test_wrong_code_links_nothing(team, telegram, text):
    create_link_code(team.executor)

    write_to_bot(telegram, CHAT_ID, text)

    assert not is_connected(team.executor)
    assert get_last_reply(telegram).startswith(INVALID_CODE_REPLY)


def test_expired_code_links_nothing(team, telegram, clock):
    code = create_link_code(team.executor)
    clock.shift(timedelta(minutes=10))

    write_to_bot(telegram, CHAT_ID, code)

    assert not is_connected(team.executor)
    assert get_last_reply(telegram).startswith(INVALID_CODE_REPLY)


def test_reused_code_does_not_move_the_link(team, telegram, run_deliveries):
    code = create_link_code(team.executor)
    write_to_bot(telegram, CHAT_ID, code)

    write_to_bot(telegram, OTHER_CHAT_ID, code)
    send_mention(team, team.executor)
    run_deliveries()

    [reply] = telegram.list_messages(OTHER_CHAT_ID)
    assert reply.text.startswith(INVALID_CODE_REPLY)


def test_new_code_replaces_the_previous_one(team, telegram):
    previous_code = create_link_code(team.executor)
    create_link_code(team.executor)

    write_to_bot(telegram, CHAT_ID, previous_code)

    assert not is_connected(team.executor)


def test_code_of_a_removed_member_links_nothing(team, telegram):
    code = create_link_code(team.executor)
    team.owner.delete(f"/members/{team.executor.id}").raise_for_status()

    write_to_bot(telegram, CHAT_ID, code)

    assert get_last_reply(telegram).startswith(INVALID_CODE_REPLY)


def test_group_chat_is_ignored(team, telegram):
    write_to_bot(telegram, -CHAT_ID, create_link_code(team.executor), chat_type="group")

    assert (is_connected(team.executor), telegram.sent_messages) == (False, [])


def test_chat_belongs_to_one_account(team, lena, telegram):
    write_to_bot(telegram, lena.chat_id, create_link_code(team.manager))

    assert (is_connected(lena.user), is_connected(team.manager)) == (False, True)


def test_code_attempts_are_limited_per_chat(team, telegram):
    for _ in range(bot.CODE_ATTEMPT_LIMIT.amount):
        write_to_bot(telegram, CHAT_ID, "AAAAAAAA")

    write_to_bot(telegram, CHAT_ID, create_link_code(team.executor))

    assert get_last_reply(telegram).startswith("Too many attempts.")


def test_start_without_a_code_gets_instructions_in_the_sender_language(telegram):
    write_to_bot(telegram, CHAT_ID, "/start", language_code="de-AT")

    assert get_last_reply(telegram).startswith("Hallo!")


def test_stop_command_disconnects(lena, telegram):
    write_to_bot(telegram, lena.chat_id, "/stop")

    assert not is_connected(lena.user)


def test_disconnected_user_gets_no_message(team, lena, run_deliveries):
    lena.user.delete("/telegram").raise_for_status()

    send_mention(team, lena)
    run_deliveries()

    assert lena.list_telegram_texts() == []


def test_title_with_markup_characters_is_sent_as_plain_text(team, lena, telegram, run_deliveries):
    team.create_task(title="logo_final <v2> *neu", assigneeIds=[lena.id])
    run_deliveries()

    [message] = telegram.sent_messages
    assert message.text.startswith("logo_final <v2> *neu\n")
    assert "parse_mode" not in message.model_extra


def test_longest_message_fits_the_text_limit(team, lena, run_deliveries):
    task = team.create_task(title="🎉" * 200)

    send_mention(team, lena, "🎉" * 9900, task["conversationId"])
    run_deliveries()

    assert len(lena.list_telegram_texts()) == 1


def test_rate_limited_message_waits_for_retry_after(team, lena, telegram, clock, run_deliveries):
    telegram.error = build_error(HTTPStatus.TOO_MANY_REQUESTS, retry_after=600)
    send_mention(team, lena)
    run_deliveries()
    telegram.error = None

    clock.shift(timedelta(seconds=500))
    run_deliveries()
    count_before = len(lena.list_telegram_texts())
    clock.shift(timedelta(seconds=100))
    run_deliveries()

    assert (count_before, len(lena.list_telegram_texts())) == (0, 1)


def test_user_who_blocked_the_bot_is_disconnected(team, lena, telegram, run_deliveries):
    telegram.error = build_error(HTTPStatus.FORBIDDEN)

    send_mention(team, lena)
    run_deliveries()

    assert not is_connected(lena.user)


def test_error_does_not_reveal_the_bot_token(telegram, override_settings):
    override_settings(telegram_api_url=f"http://127.0.0.1:{find_free_port()}")

    with pytest.raises(TelegramError, match=r"^getUpdates failed with ConnectError$"):
        get_updates(None, 0)


def test_poller_survives_an_unreachable_bot_api(
    team, telegram, telegram_server, override_settings, monkeypatch
):
    telegram.add_user_message(CHAT_ID, UserMessage(text=create_link_code(team.executor)))
    override_settings(telegram_api_url=f"http://127.0.0.1:{find_free_port()}")
    poll_updates = bot.poll_updates

    def poll_until_first_update(offset):
        if offset is not None:
            raise KeyboardInterrupt
        try:
            return poll_updates(offset)
        finally:
            override_settings(telegram_api_url=telegram_server[1])

    monkeypatch.setattr(bot, "poll_updates", poll_until_first_update)
    monkeypatch.setattr(bot, "POLL_RETRY_DELAY_SECONDS", 0)

    with pytest.raises(KeyboardInterrupt):
        bot.run_poller()

    assert is_connected(team.executor)
