def post_task(team, creator=None, **fields):
    body = {"projectId": team.project_id, "title": "Fix login", **fields}
    return (creator or team.manager).post("/tasks", json=body)


def patch_task(member, task, **fields):
    return member.patch(f"/tasks/{task['id']}", json=fields)


def get_task(member, task):
    return member.get(f"/tasks/{task['id']}").raise_for_status().json()


def list_titles(member, **filters):
    return [task["title"] for task in member.get_items("/tasks", **filters)]


def list_inbox_task_ids(member):
    return [row["taskId"] for row in member.get_items("/conversations", filter="tasks")]
