"""Workspaces with one signed-in member of each kind."""

from uuid import UUID, uuid4

import pytest
from anyio.from_thread import start_blocking_portal

from crewline.accounts.service import start_session
from crewline.core.database import begin_transaction
from crewline.models.workspace import Role
from dev.workspace_rows import insert_membership, insert_project, insert_user, insert_workspace
from tests.support.clients import ApiUser, RecordingSocket

PASSWORD = "correct horse battery"


class Team:
    """`outsider` is an executor outside the project; everyone else is in it."""

    def __init__(self, api, connect_socket):
        self.api = api
        self.connect_socket = connect_socket
        with begin_transaction() as session:
            owner = self.insert_account(session, "Olivia Owens", "en")
            self.workspace_id = insert_workspace(session, "Studio", owner).id
            self.owner = self.insert_member(session, owner, Role.OWNER)
        self.manager = self.add_member("manager", "Mark Mayer")
        self.executor = self.add_member("executor", "Lena Lang")
        self.other_executor = self.add_member("executor", "Erik Ekman")
        self.outsider = self.add_member("executor", "Uma Underwood")
        self.client = self.add_member("client", "Carla Castro")
        self.other_client = self.add_member("client", "Dmitri Dahl")
        members = [self.executor, self.other_executor, self.client, self.other_client]
        self.project_id, self.project_chat_id = self.add_project("Website", members=members)

    def insert_account(self, session, display_name, read_language):
        email = f"{uuid4().hex[:12]}@example.com"
        return insert_user(session, email, PASSWORD, display_name, read_language)

    def insert_member(self, session, user, role):
        insert_membership(session, self.workspace_id, user, role)
        return ApiUser(self.api, user, start_session(session, user), self.connect_socket)

    def add_member(self, role, display_name, *, read_language="en"):
        """The new member is in no project, unless the role is in every project."""
        with begin_transaction() as session:
            user = self.insert_account(session, display_name, read_language)
            return self.insert_member(session, user, Role(role))

    def add_project(self, name, *, language="en", members=()):
        """Return the ids of the project and of its chat."""
        member_ids = [UUID(member.id) for member in members]
        with begin_transaction() as session:
            project, chat = insert_project(session, self.workspace_id, name, language, member_ids)
            return str(project.id), str(chat.id)

    def create_task(self, creator=None, **fields):
        body = {"projectId": self.project_id, "title": "Fix login", **fields}
        return (creator or self.manager).post("/tasks", json=body).raise_for_status().json()

    def send_message(self, author, conversation_id, text="Hello", **fields):
        path = f"/conversations/{conversation_id}/messages"
        return author.post(path, json={"text": text, **fields}).raise_for_status().json()


@pytest.fixture(scope="session")
def socket_portal():
    with start_blocking_portal() as portal:
        yield portal


@pytest.fixture
def connect_socket(server_url, socket_portal):
    sockets = []

    def connect(token, url=server_url):
        sockets.append(RecordingSocket(socket_portal, url, token))
        return sockets[-1]

    yield connect
    for socket in sockets:
        socket.close()


@pytest.fixture
def team(api, connect_socket):
    return Team(api, connect_socket)


@pytest.fixture
def other_team(api, connect_socket):
    return Team(api, connect_socket)
