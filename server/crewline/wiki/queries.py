"""The wiki links of tasks. Page reads, which depend on the tasks package, are in `page_queries`."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from crewline.authorization.wiki import IS_ATTACHED_LINK
from crewline.models.translation import SourceField, SourceKind
from crewline.models.wiki import WikiPage, WikiTaskLink
from crewline.translation.lookup import localize_texts
from crewline.translation.sources import SourceText
from crewline.wiki.schemas import WikiLinkRead

TASK_LINKS_STATEMENT = (
    select(
        WikiTaskLink.task_id,
        WikiTaskLink.page_id,
        WikiTaskLink.heading_slug,
        WikiTaskLink.heading_text,
        WikiPage.title,
        WikiPage.original_language,
    )
    .join(WikiPage, WikiPage.id == WikiTaskLink.page_id)
    .where(WikiTaskLink.task_id == any_(bindparam("task_ids")), IS_ATTACHED_LINK)
    .order_by(WikiTaskLink.position)
)


def build_title_source(page_id: UUID, title: str, language: str) -> SourceText:
    return SourceText(SourceKind.WIKI_PAGE, page_id, SourceField.TITLE, title, language)


def get_task_links(
    session: Session, task_ids: Collection[UUID], languages: Collection[str]
) -> Mapping[tuple[UUID, str], list[WikiLinkRead]]:
    """Return the links by task id and language. Whoever sees a task sees its attached pages."""
    links: dict[tuple[UUID, str], list[WikiLinkRead]] = defaultdict(list)
    if not task_ids:
        return links
    rows = session.execute(TASK_LINKS_STATEMENT, {"task_ids": list(task_ids)}).all()
    sources = [build_title_source(row.page_id, row.title, row.original_language) for row in rows]
    texts = localize_texts(session, sources, languages)
    for row in rows:
        for language in set(languages):
            link = WikiLinkRead(
                page_id=row.page_id,
                heading_slug=row.heading_slug,
                page_title=texts[row.page_id, SourceField.TITLE, language].text,
                heading_text=row.heading_text,
            )
            links[row.task_id, language].append(link)
    return links
