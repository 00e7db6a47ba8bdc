"""Random requests by random users. The model changes only when the server accepts one."""

from tests.properties.visibility_model import TaskState


class RandomActions:
    def __init__(self, generator, model, team, users):
        self.generator = generator
        self.model = model
        self.team = team
        self.users = users

    def run_next_action(self):
        """Return the acting user and the response."""
        weights_by_action = {
            self.create_task: 4,
            self.reassign_task: 4,
            self.reopen_task: 1,
            self.toggle_task_deletion: 1,
            self.send_message: 8,
            self.react_to_message: 1,
            self.create_group: 1,
            self.remove_group_member: 1,
            self.create_page: 1,
            self.attach_page: 2,
            self.toggle_project_member: 2,
            self.change_role: 1,
        }
        (action,) = self.generator.choices([*weights_by_action], weights_by_action.values())
        # Most actions need a managing role, so the owner acts more often than the others.
        user = self.team.owner if self.generator.random() < 0.4 else self.choose(self.users)
        return user, action(user)

    def choose(self, items):
        return self.generator.choice(list(items))

    def choose_user_ids(self, count):
        return [user.id for user in self.generator.sample(self.users, count)]

    def create_task(self, user):
        marker, project_id = self.model.create_marker(), self.choose(self.model.project_members)
        response = user.post("/tasks", json={"projectId": project_id, "title": f"Shared {marker}"})
        if response.is_success:
            task_id, conversation_id = response.json()["id"], response.json()["conversationId"]
            task = TaskState(task_id, conversation_id, project_id, user.id, set())
            self.model.tasks[conversation_id] = task
            self.model.bind_to_conversation(marker, conversation_id)
        return response

    def reassign_task(self, user):
        task = self.choose(self.model.tasks.values())
        assignee_ids = self.choose_user_ids(self.generator.randint(0, 2))
        response = user.patch(f"/tasks/{task.id}", json={"assigneeIds": assignee_ids})
        if response.is_success:
            task.assignee_ids = set(assignee_ids)
        return response

    def reopen_task(self, user):
        task = self.choose(self.model.tasks.values())
        return user.patch(
            f"/tasks/{task.id}", json={"status": self.choose(["todo", "in_progress"])}
        )

    def toggle_task_deletion(self, user):
        task = self.choose(self.model.tasks.values())
        path = f"/tasks/{task.id}"
        response = user.post(f"{path}/restore") if task.is_deleted else user.delete(path)
        if response.is_success:
            task.is_deleted = not task.is_deleted
        return response

    def send_message(self, user):
        marker = self.model.create_marker()
        conversation_id = self.choose(self.model.list_conversation_ids())
        text = f"<@{self.choose(self.users).id}> shared {marker}"
        response = user.post(f"/conversations/{conversation_id}/messages", json={"text": text})
        if response.is_success:
            self.model.messages[response.json()["id"]] = conversation_id
            self.model.bind_to_conversation(marker, conversation_id)
        return response

    def react_to_message(self, user):
        return user.put(f"/messages/{self.choose(self.model.messages)}/reactions/👍")

    def create_group(self, user):
        marker = self.model.create_marker()
        member_ids = [user_id for user_id in self.choose_user_ids(3) if user_id != user.id]
        body = {"kind": "group", "name": f"Shared {marker}", "memberIds": member_ids}
        response = user.post("/conversations", json=body)
        if response.is_success:
            self.model.groups[response.json()["id"]] = {user.id, *member_ids}
            self.model.bind_to_conversation(marker, response.json()["id"])
        return response

    def remove_group_member(self, user):
        group_id, member = self.choose(self.model.groups), self.choose(self.users)
        response = user.delete(f"/conversations/{group_id}/members/{member.id}")
        if response.is_success:
            self.model.groups[group_id].discard(member.id)
        return response

    def create_page(self, user):
        marker, label_marker = self.model.create_marker(), self.model.create_marker()
        task = self.choose(task for task in self.model.tasks.values() if not task.is_deleted)
        body = f"Shared {marker} [{label_marker}](crewline://tasks/{task.id})"
        response = user.post("/wiki", json={"title": f"Page {marker}", "body": body})
        if response.is_success:
            self.model.page_ids.append(response.json()["id"])
            self.model.bind_to_page(marker, response.json()["id"])
            # Those who write the wiki read its source, also the label of a deleted task.
            self.model.marker_rules[label_marker] = lambda user_id: (
                self.model.roles.get(user_id) in ("owner", "manager")
                or self.model.can_see_task(user_id, task)
            )
        return response

    def attach_page(self, user):
        task, page_id = self.choose(self.model.tasks.values()), self.choose(self.model.page_ids)
        response = user.patch(f"/tasks/{task.id}", json={"wikiLinks": [{"pageId": page_id}]})
        if response.is_success:
            task.page_ids = {page_id}
        return response

    def toggle_project_member(self, user):
        project_id, member = self.choose(self.model.project_members), self.choose(self.users)
        member_ids = self.model.project_members[project_id]
        method = "DELETE" if member.id in member_ids else "PUT"
        response = user.request(method, f"/projects/{project_id}/members/{member.id}")
        if response.is_success:
            member_ids ^= {member.id}
            self.model.drop_lost_assignments()
        return response

    def change_role(self, user):
        member = self.choose([self.team.executor, self.team.outsider, self.team.client])
        role = "executor" if self.model.is_client(member.id) else "client"
        response = user.patch(f"/members/{member.id}", json={"role": role})
        if response.is_success:
            self.model.roles[member.id] = role
            for member_ids in self.model.groups.values() if role == "client" else []:
                member_ids.discard(member.id)
        return response
