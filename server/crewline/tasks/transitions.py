from crewline.authorization.actor import Actor
from crewline.authorization.tasks import can_set_task_status
from crewline.models.task import Task, TaskStatus

# One step forward, or back to the start.
STATUS_TRANSITIONS = {
    TaskStatus.TODO: (TaskStatus.IN_PROGRESS,),
    TaskStatus.IN_PROGRESS: (TaskStatus.TODO, TaskStatus.REVIEW),
    TaskStatus.REVIEW: (TaskStatus.TODO, TaskStatus.DONE),
    TaskStatus.DONE: (TaskStatus.TODO,),
}


def list_allowed_statuses(actor: Actor, task: Task) -> list[TaskStatus]:
    return [
        target_status
        for target_status in STATUS_TRANSITIONS[task.status]
        if can_set_task_status(actor, task, target_status)
    ]
