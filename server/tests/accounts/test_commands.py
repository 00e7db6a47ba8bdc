import pytest
from typer.testing import CliRunner

from crewline.cli import cli
from tests.support.team_fixtures import PASSWORD
from tests.workspaces.steps import sign_in

NEW_PASSWORD = "a brand new password"


def run_command(name, /, **options):
    return CliRunner().invoke(cli, [name, *(f"--{key}={value}" for key, value in options.items())])


def create_account(**options):
    defaults = {"email": "Fay@Example.com", "name": "Fay", "language": "es", "password": PASSWORD}
    return run_command("create-account", **defaults | options)


def test_created_account_signs_in_without_a_workspace(api):
    create_account()

    user = sign_in(api, "fay@example.com").json()["user"]
    assert (user["displayName"], user["readLanguage"], user["workspace"]) == ("Fay", "es", None)


def test_missing_options_are_prompted_for(api):
    answers = f"Fay\n{PASSWORD}\n{PASSWORD}\n\n"

    CliRunner().invoke(cli, ["create-account", "--email=fay@example.com"], input=answers)

    assert sign_in(api, "fay@example.com").json()["user"]["readLanguage"] == "en"


@pytest.mark.parametrize(
    ("options", "expected_text"),
    [
        ({"password": "short"}, "fewer than 10 characters"),
        ({"email": "fay"}, "Invalid email"),
        ({"language": "Spanish"}, "Invalid language"),
    ],
)
def test_invalid_option_names_the_cause(options, expected_text):
    result = create_account(**options)

    assert (result.exit_code, expected_text in result.stderr) == (1, True)


def test_existing_address_is_refused(team):
    result = create_account(email=team.owner.email)

    assert (result.exit_code, "already exists" in result.stderr) == (1, True)


def test_reset_password_sets_the_password(api, team):
    run_command("reset-password", email=team.owner.email, password=NEW_PASSWORD)

    assert sign_in(api, team.owner.email, NEW_PASSWORD).status_code == 200


def test_reset_password_ends_the_sessions(team):
    run_command("reset-password", email=team.owner.email, password=NEW_PASSWORD)

    assert team.owner.get("/me").status_code == 401


def test_reset_password_refuses_an_unknown_address():
    result = run_command("reset-password", email="nobody@example.com", password=NEW_PASSWORD)

    assert (result.exit_code, "not found" in result.stderr) == (1, True)
