import random

import pytest

from tests.properties.random_actions import RandomActions
from tests.properties.visibility_model import MARKER_PATTERN, VisibilityModel

ACTION_COUNT = 100
LIST_PATHS = [
    "/tasks",
    "/conversations",
    "/mentions",
    "/notifications",
    "/wiki",
    "/search?q=shared",
]


def build_model(team):
    roles = {
        team.owner.id: "owner",
        team.manager.id: "manager",
        team.executor.id: "executor",
        team.other_executor.id: "executor",
        team.outsider.id: "executor",
        team.client.id: "client",
        team.other_client.id: "client",
    }
    first_members = [team.executor, team.other_executor, team.client, team.other_client]
    second_members = [team.outsider, team.client]
    second_project_id, second_chat_id = team.add_project("Second", members=second_members)
    model = VisibilityModel(
        roles,
        project_members={
            team.project_id: {member.id for member in first_members},
            second_project_id: {member.id for member in second_members},
        },
    )
    model.project_chats = {team.project_chat_id: team.project_id, second_chat_id: second_project_id}
    return model


def create_first_rows(actions, owner):
    for action in (actions.create_task, actions.send_message, actions.create_page):
        action(owner).raise_for_status()
    while not actions.model.groups:
        actions.create_group(owner)


def join_every_room(sockets, model, joined_rooms):
    """Sockets stay in their rooms after losing access, as an outdated app would."""
    rooms = [("project", project_id) for project_id in model.project_members]
    rooms += [("conversation", row_id) for row_id in model.list_conversation_ids()]
    for room in set(rooms) - joined_rooms:
        joined_rooms.add(room)
        for socket in sockets.values():
            socket.join(*room)


def read_as_user(user, generator, model):
    row_paths = [
        f"/tasks/{generator.choice(list(model.tasks.values())).id}",
        f"/conversations/{generator.choice(model.list_conversation_ids())}/messages",
        f"/messages/{generator.choice(list(model.messages))}",
        f"/wiki/{generator.choice(model.page_ids)}",
    ]
    return [user.get(path).text for path in LIST_PATHS + row_paths]


@pytest.mark.parametrize("seed", [1, 2, 3])
def test_random_actions_reveal_no_hidden_row(seed, team, other_team, run_jobs, smtp_server):
    generator = random.Random(seed)
    model = build_model(team)
    staff = [team.owner, team.manager, team.executor, team.other_executor, team.outsider]
    users = [*staff, team.client, team.other_client, other_team.owner]
    sockets = {user: user.connect_socket() for user in users}
    actions = RandomActions(generator, model, team, users)
    create_first_rows(actions, team.owner)
    joined_rooms, received_markers, leaks = set(), set(), []

    for action_index in range(ACTION_COUNT):
        for socket in sockets.values():
            socket.clear()
        join_every_room(sockets, model, joined_rooms)
        actor, response = actions.run_next_action()
        run_jobs()
        reader = generator.choice(users)
        received = [(actor, response.text), (reader, read_as_user(reader, generator, model))]
        for user, socket in sockets.items():
            received += [(user, socket.get_events()), (user, smtp_server.list_emails(user.email))]
        smtp_server.emails.clear()
        for user, content in received:
            received_markers.update(MARKER_PATTERN.findall(str(content)))
            if markers := model.find_leaked_markers(user.id, content):
                leaks.append((action_index, response.request, user.display_name, markers))

    assert leaks == []
    assert len(received_markers) > 20
