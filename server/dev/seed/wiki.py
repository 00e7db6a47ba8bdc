"""The demo's wiki pages, their revisions and the tasks that link to them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from crewline.core.clock import get_current_time
from crewline.models.task import Task
from crewline.models.wiki import WikiPage, WikiRevision
from crewline.wiki.page_schemas import WikiPageCreate, WikiPageUpdate
from crewline.wiki.page_service import create_page, update_page
from crewline.wiki.schemas import WikiLinkInput
from crewline.wiki.service import set_task_links
from dev.seed.workspace import DemoWorkspace

RELEASE_HANDBOOK = """\
We release every Tuesday, once the review column is empty.

## Before you release

- Every task in review has a second reader.
- The client has approved all new copy.

| Environment | Address | Owner |
| --- | --- | --- |
| Staging | `dev.example` | Tom |
| Production | `www.example` | Jonas |

## Deploy

1. Tag the release on main.
2. Check staging on both phones.
3. Wait until {login_task} is done.

```sh
git tag v2.4.0
git push --tags
```

## Roll back

Deploy the previous tag, then post in the project chat.

> Roll back first and look for the cause afterwards.

## After the release

Watch the error rate for an hour, and check the numbers from {analytics_task}.
"""

PHOTO_GUIDELINES = """\
How we choose and prepare photos for the website.

## Portraits

- Use daylight and a plain background.
- Everyone approves their own photo.

## File formats

| Use | Format | Size |
| --- | --- | ---: |
| Portrait | JPEG | 1200 × 1200 |
| Banner | JPEG | 2400 × 1000 |

The same rules apply to the pictures for {pricing_task}.
"""

CLIENT_ONBOARDING = """\
So starten wir jedes neue Projekt.

## Erste Woche

1. Ziele und Budget schriftlich festhalten.
2. Den Kunden einladen.
3. Einen wöchentlichen Termin vereinbaren.

## Abrechnung

Wir stellen die Rechnung am Monatsende.
"""

TEAM_AGREEMENTS = """\
We work in four languages and three time zones.

## Communication

- Write in the language you think in.
- Keep decisions in the task thread.

## Time off

Tell the team two weeks ahead.
"""

# A task title, a page title and a heading slug.
ATTACHED_LINKS = (
    ("Fix login", "Release handbook", "deploy"),
    ("Write pricing page", "Release handbook", "before-you-release"),
    ("Choose photos for the team page", "Photo guidelines", None),
)


def backdate_revision(session: Session, page: WikiPage, age_in_days: int) -> None:
    page.updated_at = get_current_time() - timedelta(days=age_in_days)
    session.get_one(WikiRevision, (page.id, page.revision_number)).created_at = page.updated_at


def seed_wiki(session: Session, demo: DemoWorkspace) -> None:
    def format_task_link(title: str) -> str:
        return f"[{title}](crewline://tasks/{demo.task_ids[title]})"

    handbook = RELEASE_HANDBOOK.format(
        login_task=format_task_link("Fix login"),
        analytics_task=format_task_link("Set up analytics"),
    )
    guidelines = PHOTO_GUIDELINES.format(pricing_task=format_task_link("Write pricing page"))
    # An author, an age in days, a title and a body. A repeated title is a new revision.
    revisions = (
        ("nadia", 30, "Team agreements", TEAM_AGREEMENTS),
        ("nadia", 21, "Release handbook", handbook.partition("## Roll back")[0]),
        ("jonas", 12, "Neue Kunden aufnehmen", CLIENT_ONBOARDING),
        ("jonas", 6, "Release handbook", handbook.partition("## After the release")[0]),
        ("nadia", 3, "Photo guidelines", guidelines),
        ("nadia", 1, "Release handbook", handbook),
    )

    page_ids: dict[str, UUID] = {}
    for author_name, age_in_days, title, body in revisions:
        author = demo.actors[author_name]
        if title in page_ids:
            page = session.get_one(WikiPage, page_ids[title])
            changes = WikiPageUpdate(body=body, revision_number=page.revision_number)
            update_page(session, author, page.id, changes)
        else:
            page = create_page(session, author, WikiPageCreate(title=title, body=body))
            page_ids[title] = page.id
        backdate_revision(session, page, age_in_days)

    for task_title, page_title, heading_slug in ATTACHED_LINKS:
        link = WikiLinkInput(page_id=page_ids[page_title], heading_slug=heading_slug)
        task = session.get_one(Task, demo.task_ids[task_title])
        set_task_links(session, demo.actors["nadia"], task, [link])
