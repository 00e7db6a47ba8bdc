import pytest

from tests.wiki.pages import create_page, format_task_link


def list_slugs(page):
    return [heading["slug"] for heading in page["headings"]]


@pytest.mark.parametrize(
    ("body", "expected_slugs"),
    [
        ("# Deploy\n# Deploy", ["deploy", "deploy-1"]),
        ("# Deploy\n# Deploy 1\n# Deploy", ["deploy", "deploy-1", "deploy-2"]),
        ("## Розгортання", ["розгортання"]),
        ("## ¿Qué pasa? (CI/CD)", ["¿qué-pasa?-(ci/cd)"]),
        ("## **Roll** back", ["roll-back"]),
        ("## Run `npm ci` &amp; [wait](https://example.com) ##", ["run-npm-ci-&-wait"]),
        ("Deploy\n======", ["deploy"]),
        ("## Que\u0301 pasa", ["qué-pasa"]),
        ("## Roll\u00a0 back", ["roll-back"]),
        ("\ufeff# Deploy", ["deploy"]),
        ("#\n#", ["section", "section-1"]),
        ("> # Quoted\n\n- # Listed", ["quoted", "listed"]),
        ("```\n# note\n```", []),
        ("    # note", []),
        ("<h1>Deploy</h1>", []),
    ],
)
def test_slugs_come_from_the_syntax_tree(team, body, expected_slugs):
    assert list_slugs(create_page(team, body)) == expected_slugs


def test_heading_has_its_plain_text_and_level(team):
    page = create_page(team, "### **Roll** back")

    assert page["headings"] == [{"slug": "roll-back", "text": "Roll back", "level": 3}]


@pytest.mark.parametrize("template", ["```\n{}\n```", "`{}`", "    {}"])
def test_task_link_in_code_is_no_link(team, template):
    page = create_page(team, template.format(format_task_link(team.create_task())))

    assert page["relatedTasks"] == []


@pytest.mark.parametrize("line_end", ["\r\n", "\r"])
def test_line_ends_change_no_heading_or_link(team, line_end):
    lines = ["Deploy", "---", format_task_link(team.create_task()), "```", "# note", "```"]
    expected = create_page(team, "\n".join(lines))

    page = create_page(team, line_end.join(lines))

    assert list_slugs(page) == list_slugs(expected) == ["deploy"]
    assert page["relatedTasks"] == expected["relatedTasks"] != []


@pytest.mark.parametrize("fragment", ["[", "\\[", "[a[b]", "*_", "> ", " ", "# a\n"])
def test_long_repetitive_body_is_saved_and_read(team, fragment):
    body = fragment * (50_000 // len(fragment))

    page = create_page(team, body)

    assert team.executor.get(f"/wiki/{page['id']}").json()["body"] == body
