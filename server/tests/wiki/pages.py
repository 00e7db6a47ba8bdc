"""Requests that the wiki tests share."""


def create_page(team, body="## Deploy\n\nTag the release.", title="Release handbook"):
    response = team.manager.post("/wiki", json={"title": title, "body": body})
    return response.raise_for_status().json()


def get_page(reader, page):
    return reader.get(f"/wiki/{page['id']}").raise_for_status().json()


def save_page(editor, page, **changes):
    fields = {"revisionNumber": page["revisionNumber"], **changes}
    return editor.patch(f"/wiki/{page['id']}", json=fields)


def format_task_link(task):
    return f"[{task['title']}](crewline://tasks/{task['id']})"


def build_link(page, heading_slug=None):
    return {"pageId": page["id"], "headingSlug": heading_slug}


def update_task(editor, task, **changes):
    return editor.patch(f"/tasks/{task['id']}", json=changes)


def get_task_links(reader, task):
    return reader.get(f"/tasks/{task['id']}").raise_for_status().json()["wikiLinks"]


def share_page(team, page):
    """Attach `page` to a new task of `team.client`, and return the task."""
    return team.create_task(
        title="Choose photos", assigneeIds=[team.client.id], wikiLinks=[build_link(page)]
    )
