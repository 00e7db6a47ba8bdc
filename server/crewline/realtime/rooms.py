"""Room names. Every room belongs to one user, so an event reaches only its listed recipients."""

from uuid import UUID


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_project_room(project_id: UUID, user_id: UUID) -> str:
    return f"project:{project_id}:user:{user_id}"


def get_conversation_room(conversation_id: UUID, user_id: UUID) -> str:
    return f"conversation:{conversation_id}:user:{user_id}"
