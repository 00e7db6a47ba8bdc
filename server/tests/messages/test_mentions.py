import pytest


def get_candidate_ids(viewer, conversation):
    path = f"/conversations/{conversation.id}/mention-candidates"
    return {candidate["id"] for candidate in viewer.get_items(path)}


@pytest.mark.parametrize(
    ("text", "expected_template"),
    [
        ("@Lena Lang please check", "{} please check"),
        ("@lena please check", "{} please check"),
        ("(@LENA), bitte", "({}), bitte"),
        ("`code` @Lena.", "`code` {}."),
    ],
)
def test_typed_name_becomes_a_mention(team, chat, text, expected_template):
    message = chat.send(text, author=team.manager)

    assert message["originalText"] == expected_template.format(f"<@{team.executor.id}>")
    assert message["mentions"] == [team.executor.id]


@pytest.mark.parametrize(
    "text",
    [
        "`@Lena`",
        "```\n@Lena\n```",
        "info@lena.example",
        "https://example.com/@Lena",
        "@Lenard",
        "@Lena-Marie",
        "@Uma is not in the project",
        "@Carla is a client",
    ],
)
def test_text_without_a_mention_is_unchanged(team, chat, text):
    message = chat.send(text, author=team.manager)

    assert (message["originalText"], message["mentions"]) == (text, [])


def test_cyrillic_name_resolves_in_any_letter_case(team, chat):
    member = team.add_member("manager", "Олена Мельник")

    assert chat.send("@ОЛЕНА, глянь")["mentions"] == [member.id]


def test_ambiguous_first_name_stays_plain_text(team, chat):
    team.add_member("manager", "Mark Moreno")

    assert chat.send("@Mark hello")["mentions"] == []


def test_token_selects_the_second_of_two_members_with_one_name(team, chat):
    namesake = team.add_member("manager", "Mark Mayer")

    assert chat.send(f"<@{namesake.id}> hello")["mentions"] == [namesake.id]


def test_token_of_an_outsider_is_no_mention(team, chat):
    assert chat.send(f"<@{team.outsider.id}> hello")["mentions"] == []


def test_token_in_code_is_no_mention(team, chat):
    assert chat.send(f"`<@{team.manager.id}>`")["mentions"] == []


def test_mention_is_unread_for_a_member_who_did_not_follow_the_task(team, thread):
    thread.send("@Erik please check")

    assert thread.get_row(team.other_executor)["unreadCount"] == 1


def test_candidates_are_the_other_viewers_of_the_task(team, thread):
    expected = {team.owner.id, team.manager.id, team.other_executor.id, team.client.id}

    assert get_candidate_ids(team.executor, thread) == expected


def test_candidates_of_a_client_are_the_people_whom_the_client_sees(team, thread):
    assert get_candidate_ids(team.client, thread) == {team.owner.id, team.manager.id}


def test_candidates_are_paged(team, chat):
    path = f"/conversations/{chat.id}/mention-candidates"
    first_page = team.owner.get(path, params={"limit": 2}).json()

    second_page = team.owner.get_items(path, cursor=first_page["nextCursor"])

    assert first_page["items"] + second_page == team.owner.get_items(path)


def test_client_cannot_mention_a_person_whom_the_client_does_not_see(team, thread):
    assert thread.send("@Erik hello", author=team.client)["mentions"] == []


def test_mention_list_names_each_conversation_newest_first(team, chat, thread):
    chat.send("@Mark first")
    thread.send("@Mark second")
    chat.send("No mention")

    titles = [item["conversationTitle"] for item in team.manager.get_items("/mentions")]

    assert titles == ["Fix login", "Website"]


def test_mention_is_unread_until_the_read_position_passes_it(team, chat):
    chat.send("@Mark first")
    chat.send("@Mark second")

    team.manager.put(f"/conversations/{chat.id}/read-state", json={"sequenceNumber": 1})

    assert [item["isUnread"] for item in team.manager.get_items("/mentions")] == [True, False]


def test_deleted_message_leaves_the_mention_list(team, chat):
    message = chat.send("@Mark hello")

    team.executor.delete(f"/messages/{message['id']}")

    assert team.manager.get_items("/mentions") == []


def test_mention_leaves_the_list_of_an_unassigned_client(team, client_task, thread):
    thread.send("@Carla hello")

    team.manager.patch(f"/tasks/{client_task['id']}", json={"assigneeIds": []})

    assert team.client.get_items("/mentions") == []


def test_edit_keeps_the_mention_of_a_person_who_lost_access(team, client_task, thread):
    message = thread.send("@Carla hello")
    team.manager.patch(f"/tasks/{client_task['id']}", json={"assigneeIds": []})

    body = {"text": f"{message['originalText']} again"}
    edited = team.executor.patch(f"/messages/{message['id']}", json=body).json()

    assert edited["mentions"] == [team.client.id]
