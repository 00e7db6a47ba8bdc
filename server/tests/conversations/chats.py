"""Requests that the conversation and search tests share."""


def request_direct_chat(user, other):
    return user.post("/conversations", json={"kind": "direct", "memberIds": [other.id]})


def request_group(creator, *others, name="Design crew"):
    body = {"kind": "group", "name": name, "memberIds": [other.id for other in others]}
    return creator.post("/conversations", json=body)


def create_direct_chat(user, other):
    return request_direct_chat(user, other).raise_for_status().json()["id"]


def create_group(creator, *others, name="Design crew"):
    return request_group(creator, *others, name=name).raise_for_status().json()["id"]


def get_conversation(user, conversation_id):
    return user.get(f"/conversations/{conversation_id}").raise_for_status().json()


def get_inbox_ids(user, **parameters):
    return [item["id"] for item in user.get_items("/conversations", **parameters)]


def mark_read(user, conversation_id, sequence_number):
    path = f"/conversations/{conversation_id}/read-state"
    return user.put(path, json={"sequenceNumber": sequence_number})


def update_settings(user, conversation_id, **settings):
    return user.patch(f"/conversations/{conversation_id}/settings", json=settings)
