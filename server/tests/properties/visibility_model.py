"""The visibility rules in plain Python, independent of the server's SQL conditions."""

import re
from dataclasses import dataclass, field

MARKER_PATTERN = re.compile(r"marker\d{4}")


@dataclass
class TaskState:
    id: str
    conversation_id: str
    project_id: str
    creator_id: str
    assignee_ids: set
    page_ids: set = field(default_factory=set)
    is_deleted: bool = False


class VisibilityModel:
    """Every text that a user writes holds a unique marker, which names the row it belongs to."""

    def __init__(self, roles, project_members):
        self.roles = roles
        self.project_members = project_members
        self.project_chats = {}
        self.tasks = {}
        self.groups = {}
        self.page_ids = []
        self.messages = {}
        self.marker_rules = {}
        self.marker_count = 0

    def create_marker(self):
        self.marker_count += 1
        return f"marker{self.marker_count:04}"

    def is_client(self, user_id):
        return self.roles.get(user_id) == "client"

    def is_in_project(self, user_id, project_id):
        is_managing = self.roles.get(user_id) in ("owner", "manager")
        return is_managing or user_id in self.project_members[project_id]

    def can_see_task(self, user_id, task):
        is_involved = user_id == task.creator_id or user_id in task.assignee_ids
        return (
            not task.is_deleted
            and self.is_in_project(user_id, task.project_id)
            and (is_involved or not self.is_client(user_id))
        )

    def can_see_conversation(self, user_id, conversation_id):
        if conversation_id in self.groups:
            return user_id in self.groups[conversation_id]
        if project_id := self.project_chats.get(conversation_id):
            return self.is_in_project(user_id, project_id) and not self.is_client(user_id)
        return self.can_see_task(user_id, self.tasks[conversation_id])

    def can_see_page(self, user_id, page_id):
        if not self.is_client(user_id):
            return user_id in self.roles
        return any(
            page_id in task.page_ids and self.can_see_task(user_id, task)
            for task in self.tasks.values()
        )

    def list_conversation_ids(self):
        return [*self.project_chats, *self.groups, *self.tasks]

    def bind_to_conversation(self, marker, conversation_id):
        self.marker_rules[marker] = lambda user_id: self.can_see_conversation(
            user_id, conversation_id
        )

    def bind_to_page(self, marker, page_id):
        self.marker_rules[marker] = lambda user_id: self.can_see_page(user_id, page_id)

    def drop_lost_assignments(self):
        for task in self.tasks.values():
            task.assignee_ids = {
                user_id
                for user_id in task.assignee_ids
                if self.is_in_project(user_id, task.project_id)
            }

    def find_leaked_markers(self, user_id, content):
        markers = set(MARKER_PATTERN.findall(str(content)))
        return sorted(marker for marker in markers if not self.marker_rules[marker](user_id))
