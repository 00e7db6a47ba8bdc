"""Task links in Markdown source: `[label](crewline://tasks/<id>)`.

Masking works on the source text, code included, so that it applies to a translation as well and
a read parses nothing. `markdown.py` decides which occurrences are real links.
"""

import re
from collections.abc import Container
from uuid import UUID

PRIVATE_TASK_LINK = "[Private task](crewline://tasks/private)"

TASK_URL = r"crewline://tasks/(?P<task_id>[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})"
LABEL_CHARACTER = r"(?:\\.|[^\[\]\\])"
# A label may hold one level of brackets. The bounds keep the search linear on any input.
LABEL = rf"(?:{LABEL_CHARACTER}|\[{LABEL_CHARACTER}{{0,1000}}+\]){{0,1000}}+"
LINK_TITLE = r"""(?:[ \t]+(?:"[^"\n]*"|'[^'\n]*'))?"""

TASK_URL_PATTERN = re.compile(TASK_URL, re.IGNORECASE)
# The parentheses hold no line end, after which a block quote marker could hide the link.
TASK_LINK_PATTERN = re.compile(
    rf"(?<!\\)\[{LABEL}\]\([ \t]*<?{TASK_URL}[^\s()<>]*>?{LINK_TITLE}[ \t]*\)",
    re.IGNORECASE | re.DOTALL,
)
BARE_TASK_URL_PATTERN = re.compile(rf"<?{TASK_URL}>?", re.IGNORECASE)


def find_task_ids(source: str) -> set[UUID]:
    return {UUID(task_id) for task_id in TASK_URL_PATTERN.findall(source)}


def mask_task_links(source: str, visible_task_ids: Container[UUID]) -> str:
    """Replace the label and id of every task outside `visible_task_ids`."""

    def mask_link(match: re.Match[str]) -> str:
        return match[0] if UUID(match["task_id"]) in visible_task_ids else PRIVATE_TASK_LINK

    return BARE_TASK_URL_PATTERN.sub(mask_link, TASK_LINK_PATTERN.sub(mask_link, source))
