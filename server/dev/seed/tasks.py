"""The demo agency's tasks. Each one is written in its creator's language."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import update
from sqlalchemy.orm import Session

from crewline.core.clock import get_current_time
from crewline.models.conversation import Conversation
from crewline.models.task import Task
from crewline.tasks import checklist_service
from crewline.tasks.schemas import ChecklistItemCreate, ChecklistItemUpdate, TaskCreate
from crewline.tasks.service import create_task
from dev.seed.workspace import DemoWorkspace


@dataclass(frozen=True)
class DemoTask:
    title: str
    description: str = ""
    creator: str = "nadia"
    assignees: tuple[str, ...] = ()
    status: str = "todo"
    priority: str = "normal"
    due_in_days: int | None = None
    estimate_hours: float | None = None
    tags: tuple[str, ...] = ()
    done_items: tuple[str, ...] = ()
    open_items: tuple[str, ...] = ()


# Newest first, as the board lists them.
TASKS_BY_PROJECT = {
    "Website relaunch": (
        DemoTask(
            "Renew the TLS certificate",
            "The certificate of the staging site has expired.",
            assignees=("nadia", "tom"),
            priority="urgent",
            due_in_days=-1,
            estimate_hours=0.5,
            tags=("ops",),
        ),
        DemoTask(
            "Choose photos for the team page",
            "Pick one portrait for each person, and one photo of the whole team.",
            assignees=("olena", "lucia", "grace"),
            due_in_days=7,
            estimate_hours=3,
            tags=("design",),
            done_items=("Collect the portraits", "Shortlist the team photos"),
            open_items=("Get approval from Grace", "Retouch", "Export for the web"),
        ),
        DemoTask(
            "Fix login",
            "After a wrong password the Sign in button stays disabled on Android.",
            assignees=("jonas", "nadia"),
            status="in_progress",
            priority="high",
            due_in_days=1,
            estimate_hours=2,
            tags=("bug",),
            done_items=("Reproduce on a Pixel",),
            open_items=("Enable the button after an error", "Add a regression test"),
        ),
        DemoTask(
            "Write pricing page",
            "Three plans, a comparison table and five common questions.",
            assignees=("lucia",),
            status="review",
            due_in_days=4,
            estimate_hours=5,
            tags=("copy",),
        ),
        DemoTask(
            "Оновити логотип у шапці сайту",
            "Використати нову версію у форматі SVG.",
            creator="olena",
            assignees=("olena",),
            status="in_progress",
            priority="low",
            estimate_hours=1,
            tags=("design",),
        ),
        DemoTask(
            "Impressum und Datenschutz prüfen", creator="felix", due_in_days=10, tags=("legal",)
        ),
        DemoTask(
            "Set up analytics",
            "Count visits and sign-ups without cookies.",
            assignees=("tom",),
            status="done",
            due_in_days=-3,
            estimate_hours=4,
            tags=("ops",),
        ),
    ),
    "Harbour Coffee brand": (
        DemoTask(
            "Present the logo concepts",
            "Show three directions on cups, bags and the shop sign.",
            assignees=("nadia", "olena", "grace"),
            status="in_progress",
            priority="high",
            due_in_days=0,
            estimate_hours=1.5,
            tags=("design",),
        ),
        DemoTask(
            "Diseñar las bolsas de café",
            "Dos tamaños, en papel reciclado.",
            creator="lucia",
            assignees=("lucia",),
            due_in_days=12,
            estimate_hours=8,
            tags=("design", "print"),
        ),
        DemoTask("Order paper samples", assignees=("nadia",), priority="low", tags=("print",)),
        DemoTask(
            "Define the colour palette",
            assignees=("olena",),
            status="done",
            estimate_hours=6,
            tags=("design",),
        ),
    ),
    "Velo Verde App": (
        DemoTask(
            "Karte mit freien Rädern anzeigen",
            "Die Karte zeigt alle Stationen im Umkreis von zwei Kilometern.",
            creator="jonas",
            assignees=("tom",),
            status="review",
            priority="high",
            due_in_days=2,
            estimate_hours=12,
            tags=("mobile",),
        ),
        DemoTask(
            "Texte für den App Store freigeben",
            creator="jonas",
            assignees=("nadia", "felix"),
            due_in_days=5,
            estimate_hours=1,
            tags=("copy",),
        ),
    ),
}


def seed_task(
    session: Session, demo: DemoWorkspace, project_name: str, task: DemoTask, age: timedelta
) -> None:
    creator = demo.actors[task.creator]
    current_time = get_current_time()
    body = TaskCreate(
        project_id=demo.project_ids[project_name],
        title=task.title,
        description=task.description,
        status=task.status,
        priority=task.priority,
        due_date=None
        if task.due_in_days is None
        else current_time.astimezone().date() + timedelta(days=task.due_in_days),
        estimate_hours=task.estimate_hours,
        tags=task.tags,
        assignee_ids=[demo.actors[name].user_id for name in task.assignees],
    )
    demo.task_ids[task.title] = body.id
    demo.conversation_ids[task.title] = create_task(session, creator, body).conversation_id
    for text in task.done_items + task.open_items:
        item = ChecklistItemCreate(text=text)
        checklist_service.add_item(session, creator, body.id, item)
        changes = ChecklistItemUpdate(is_done=text in task.done_items)
        checklist_service.update_item(session, creator, body.id, item.id, changes)

    created_at = current_time - age
    session.execute(
        update(Task).where(Task.id == body.id).values(created_at=created_at, updated_at=created_at)
    )
    session.execute(
        update(Conversation)
        .where(Conversation.task_id == body.id)
        .values(created_at=created_at, last_message_at=created_at)
    )


def seed_tasks(session: Session, demo: DemoWorkspace) -> None:
    for project_name, tasks in TASKS_BY_PROJECT.items():
        for index, task in enumerate(tasks):
            seed_task(session, demo, project_name, task, timedelta(days=5 + index))
