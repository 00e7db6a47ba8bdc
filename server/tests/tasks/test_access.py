"""What each role may do with a task in review."""

import pytest

ACTIONS = {
    "read": ("GET", "", None),
    "follow": ("PUT", "/follow", None),
    "edit": ("PATCH", "", {"title": "Fix sign-in"}),
    "add_item": ("POST", "/checklist", {"text": "Reproduce"}),
    "reopen": ("PATCH", "", {"status": "todo"}),
    "assign": ("PATCH", "", {"assigneeIds": []}),
    "link": ("PATCH", "", {"wikiLinks": []}),
    "close": ("PATCH", "", {"status": "done"}),
    "delete": ("DELETE", "", None),
    "restore": ("POST", "/restore", None),
}
# fmt: off
EXPECTED_STATUS_CODES = {
    #                      read follow edit add_item reopen assign link close delete restore
    "owner":              (200, 200,   200, 201,     200,   200,   200, 200,  204,   200),
    "manager":            (200, 200,   200, 201,     200,   200,   200, 200,  204,   200),
    "creating_executor":  (200, 200,   200, 201,     200,   200,   200, 200,  403,   403),
    "assigned_executor":  (200, 200,   200, 201,     200,   200,   200, 403,  403,   403),
    "unassigned_executor":(200, 200,   403, 403,     403,   403,   403, 403,  403,   403),
    "outside_executor":   (404, 404,   404, 404,     404,   404,   404, 404,  404,   404),
    "creating_client":    (200, 200,   200, 201,     200,   403,   403, 200,  403,   403),
    "assigned_client":    (200, 200,   403, 403,     403,   403,   403, 403,  403,   403),
    "unassigned_client":  (404, 404,   404, 404,     404,   404,   404, 404,  404,   404),
    "other_workspace":    (404, 404,   404, 404,     404,   404,   404, 404,  404,   404),
}
# fmt: on
MEMBER_NAMES = {
    "owner": "owner",
    "manager": "manager",
    "creating_executor": "other_executor",
    "assigned_executor": "executor",
    "unassigned_executor": "other_executor",
    "outside_executor": "outsider",
    "creating_client": "other_client",
    "assigned_client": "client",
    "unassigned_client": "other_client",
}


@pytest.fixture
def caller(request, team, role):
    if role == "other_workspace":
        return request.getfixturevalue("other_team").owner
    return getattr(team, MEMBER_NAMES[role])


@pytest.fixture
def task(team, role, caller):
    if role.startswith("creating"):
        return team.create_task(caller, status="review")
    creator = team.owner if role == "manager" else team.manager
    return team.create_task(
        creator, status="review", assigneeIds=[team.executor.id, team.client.id]
    )


@pytest.mark.parametrize(
    ("role", "action", "expected_status_code"),
    [
        (role, action, status_code)
        for role, status_codes in EXPECTED_STATUS_CODES.items()
        for action, status_code in zip(ACTIONS, status_codes, strict=True)
    ],
)
def test_role_by_action(caller, task, action, expected_status_code):
    method, subpath, body = ACTIONS[action]

    response = caller.request(method, f"/tasks/{task['id']}{subpath}", json=body)

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(
    ("role", "expected_flags", "expected_statuses"),
    [
        ("manager", ["canEdit", "canAssign", "canDelete"], ["todo", "done"]),
        ("creating_executor", ["canEdit", "canAssign"], ["todo", "done"]),
        ("assigned_executor", ["canEdit", "canAssign"], ["todo"]),
        ("unassigned_executor", [], []),
        ("creating_client", ["canEdit"], ["todo", "done"]),
        ("assigned_client", [], []),
    ],
)
def test_task_states_the_permissions_of_its_reader(caller, task, expected_flags, expected_statuses):
    row = caller.get(f"/tasks/{task['id']}").json()

    assert [flag for flag in ("canEdit", "canAssign", "canDelete") if row[flag]] == expected_flags
    assert row["allowedStatuses"] == expected_statuses
