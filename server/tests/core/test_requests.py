import json

import pytest

from crewline.core.body_limit import DEFAULT_BODY_LIMIT_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


def test_health_is_ok_when_postgresql_and_redis_answer(api):
    assert api.get("/health").json() == {"status": "ok"}


def test_unknown_route_returns_an_error_body(api):
    assert api.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_invalid_field_is_named_in_camel_case(team):
    response = team.owner.patch("/me", json={"displayName": "   "})

    assert response.json()["fields"] == {"displayName": "string_too_short"}


@pytest.mark.parametrize("text", ["a\x00b", "a\ud800b"], ids=["nul", "lone_surrogate"])
def test_unstorable_text_is_refused(team, text):
    body = json.dumps({"displayName": text})

    assert team.owner.patch("/me", content=body, headers=JSON_HEADERS).status_code == 422


def test_malformed_json_is_refused(team):
    assert team.owner.patch("/me", content="{", headers=JSON_HEADERS).status_code == 422


def test_oversize_body_is_refused(team):
    response = team.owner.patch("/me", json={"displayName": "a" * DEFAULT_BODY_LIMIT_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_oversize_body_without_a_declared_length_is_refused(team):
    chunks = iter([b" " * DEFAULT_BODY_LIMIT_BYTES, b"{}"])

    assert team.owner.patch("/me", content=chunks, headers=JSON_HEADERS).status_code == 413


def test_requests_over_the_rate_limit_are_refused(team, override_settings):
    override_settings(requests_per_minute=2)

    statuses = [team.owner.get("/me").status_code for _ in range(3)]

    assert statuses == [200, 200, 429]


def test_pages_hold_each_item_once(team):
    first_page = team.owner.get("/members", params={"limit": 4}).json()

    remaining_items = team.owner.get_items("/members", cursor=first_page["nextCursor"])

    assert first_page["items"] + remaining_items == team.owner.get_items("/members")


@pytest.mark.parametrize(
    "parameters", [{"limit": 0}, {"limit": 201}, {"cursor": "é"}, {"cursor": "WzFd"}]
)
def test_invalid_page_parameter_is_refused(team, parameters):
    assert (
        team.owner.get("/members", params=parameters).json()["fields"].keys() == parameters.keys()
    )
