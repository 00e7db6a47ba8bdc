from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Session

from crewline.authorization.people import get_people_visible_to_clients
from crewline.authorization.projects import get_viewers_by_project
from crewline.projects.queries import build_project, list_projects_with_chat
from crewline.projects.schemas import ProjectRead, ProjectRemoved
from crewline.realtime.event_types import define_server_event
from crewline.realtime.publisher import publish_event, publish_personalized_event
from crewline.realtime.rooms import get_user_room

PROJECT_UPDATED = define_server_event("project.updated", ProjectRead)
PROJECT_REMOVED = define_server_event("project.removed", ProjectRemoved)


def publish_projects(session: Session, project_ids: Collection[UUID]) -> None:
    viewers_by_project = get_viewers_by_project(session, project_ids)
    all_viewers = {viewer for viewers in viewers_by_project.values() for viewer in viewers}
    people_by_client = get_people_visible_to_clients(session, all_viewers)
    deliveries = (
        (
            build_project(
                viewer, (project, chat_id), viewers_by_project[project.id], people_by_client
            ),
            [get_user_room(viewer.user_id)],
        )
        for project, chat_id in list_projects_with_chat(session, project_ids)
        for viewer in viewers_by_project[project.id]
    )
    publish_personalized_event(session, PROJECT_UPDATED, deliveries)


def publish_project_removal(session: Session, project_id: UUID, user_id: UUID) -> None:
    publish_event(session, PROJECT_REMOVED, ProjectRemoved(id=project_id), [get_user_room(user_id)])
