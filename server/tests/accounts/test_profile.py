import pytest


@pytest.mark.parametrize(
    "change", [{"displayName": "Lena Berg"}, {"readLanguage": "uk"}, {"timeZone": "Europe/Kyiv"}]
)
def test_update_changes_only_the_named_field(team, change):
    expected = team.executor.get("/me").json() | change

    assert team.executor.patch("/me", json=change).json() == expected


@pytest.mark.parametrize(
    "change", [{"displayName": " "}, {"readLanguage": "Ukrainian"}, {"timeZone": "Kyiv"}]
)
def test_invalid_field_is_named(team, change):
    assert team.executor.patch("/me", json=change).json()["fields"].keys() == change.keys()


def test_colleagues_see_the_new_name_at_once(team):
    socket = team.manager.connect_socket()

    team.executor.patch("/me", json={"displayName": "Lena Berg"})

    assert [item["displayName"] for item in socket.get_payloads("member.updated")] == ["Lena Berg"]
