import pytest


class Chat:
    """One conversation. The author defaults to the team's executor, Lena Lang."""

    def __init__(self, team, conversation_id):
        self.team = team
        self.id = conversation_id
        self.path = f"/conversations/{conversation_id}/messages"

    def send(self, text="Hello", author=None, **fields):
        return self.team.send_message(author or self.team.executor, self.id, text, **fields)

    def send_many(self, count, **fields):
        return [self.send(f"Message {number}", **fields) for number in range(1, count + 1)]

    def get_page(self, **parameters):
        return self.team.manager.get(self.path, params=parameters).raise_for_status().json()

    def get_message(self, message):
        return self.team.manager.get(f"/messages/{message['id']}").raise_for_status().json()

    def get_row(self, viewer):
        return viewer.get(f"/conversations/{self.id}").raise_for_status().json()

    def archive_project(self):
        path = f"/projects/{self.team.project_id}"
        self.team.owner.patch(path, json={"archived": True}).raise_for_status()


@pytest.fixture
def chat(team):
    return Chat(team, team.project_chat_id)


@pytest.fixture
def client_task(team):
    return team.create_task(assigneeIds=[team.client.id])


@pytest.fixture
def thread(team, client_task):
    """The thread of a task that `team.client` sees and `team.other_client` does not."""
    return Chat(team, client_task["conversationId"])
