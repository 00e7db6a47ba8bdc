import pytest


def get_sequence_numbers(page):
    return [message["sequenceNumber"] for message in page["items"]]


def test_first_page_holds_the_newest_messages(chat):
    chat.send_many(5)

    page = chat.get_page(limit=2)

    assert get_sequence_numbers(page) == [5, 4]
    assert page["previousCursor"] is None


def test_next_cursor_leads_to_the_oldest_message(chat):
    chat.send_many(4)

    page = chat.get_page(limit=2, cursor=chat.get_page(limit=2)["nextCursor"])

    assert get_sequence_numbers(page) == [2, 1]
    assert page["nextCursor"] is None


def test_new_message_does_not_shift_an_older_page(chat):
    chat.send_many(4)
    cursor = chat.get_page(limit=2)["nextCursor"]

    chat.send()

    assert get_sequence_numbers(chat.get_page(limit=2, cursor=cursor)) == [2, 1]


@pytest.mark.parametrize(
    ("around", "expected"), [(0, [2, 1]), (4, [6, 5, 4, 3]), (8, [8, 7, 6, 5]), (99, [8, 7, 6, 5])]
)
def test_page_is_centred_on_a_sequence_number(chat, around, expected):
    chat.send_many(8)

    assert get_sequence_numbers(chat.get_page(limit=4, around=around)) == expected


def test_previous_cursor_leads_to_the_newest_message(chat):
    chat.send_many(8)

    page = chat.get_page(limit=4, cursor=chat.get_page(limit=4, around=3)["previousCursor"])

    assert get_sequence_numbers(page) == [8, 7, 6]
    assert page["previousCursor"] is None


def test_next_cursor_of_a_newer_page_leads_back(chat):
    chat.send_many(8)
    newer_page = chat.get_page(limit=4, cursor=chat.get_page(limit=4, around=3)["previousCursor"])

    assert get_sequence_numbers(chat.get_page(limit=2, cursor=newer_page["nextCursor"])) == [5, 4]


@pytest.mark.parametrize(
    "parameters", [{"cursor": "nonsense"}, {"around": -1}, {"around": 2**40}, {"limit": 201}]
)
def test_invalid_paging_parameter_is_refused(team, chat, parameters):
    assert team.manager.get(chat.path, params=parameters).status_code == 422


@pytest.mark.parametrize(
    "path_template",
    [
        "/conversations/{conversationId}/messages",
        "/conversations/{conversationId}/mention-candidates",
        "/messages/{id}",
        "/messages/{id}/replies",
    ],
)
@pytest.mark.parametrize(
    ("member_name", "expected_status"),
    [("owner", 200), ("executor", 200), ("client", 200), ("other_client", 404), ("outsider", 404)],
)
def test_thread_is_readable_by_those_who_see_its_task(
    team, thread, path_template, member_name, expected_status
):
    path = path_template.format(**thread.send())

    assert getattr(team, member_name).get(path).status_code == expected_status


def test_owner_cannot_read_a_direct_chat_of_others(team):
    body = {"kind": "direct", "memberIds": [team.manager.id]}
    conversation_id = team.executor.post("/conversations", json=body).json()["id"]
    message = team.send_message(team.executor, conversation_id)

    assert team.owner.get(f"/messages/{message['id']}").status_code == 404


def test_query_count_does_not_depend_on_the_page_length(team, chat, record_queries):
    for message in chat.send_many(12):
        chat.send(parentId=message["id"])
        team.manager.put(f"/messages/{message['id']}/reactions/👍")

    with record_queries() as short_page_statements:
        chat.get_page(limit=1)
    with record_queries() as long_page_statements:
        chat.get_page(limit=12)

    assert len(long_page_statements) == len(short_page_statements) == 4
