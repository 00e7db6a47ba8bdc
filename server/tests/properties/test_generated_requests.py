"""Requests generated from the OpenAPI document, valid and invalid, never cause a server error."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings

from crewline.main import build_openapi_document

pytestmark = pytest.mark.integration

schema = schemathesis.openapi.from_dict(build_openapi_document())
schema.config.phases.coverage.enabled = False


@pytest.fixture
def row_ids(team):
    """Generated ids name no row, and would end nearly every request at a 404."""
    task = team.create_task(team.owner)
    message = team.send_message(team.owner, task["conversationId"])
    item = team.owner.post(f"/tasks/{task['id']}/checklist", json={"text": "Check"}).json()
    page = team.owner.post("/wiki", json={"title": "Handbook", "body": "# Deploy"}).json()
    group_body = {"kind": "group", "name": "Crew", "memberIds": [team.executor.id, team.manager.id]}
    group = team.owner.post("/conversations", json=group_body).json()
    return {
        "project_id": team.project_id,
        "user_id": team.executor.id,
        "task_id": task["id"],
        "item_id": item.get("id"),
        "conversation_id": group["id"],
        "message_id": message["id"],
        "page_id": page["id"],
    }


@schema.parametrize()
@settings(
    max_examples=25,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_causes_no_server_error(case, server_url, team, row_ids):
    for name in case.path_parameters.keys() & row_ids.keys():
        case.path_parameters[name] = row_ids[name]
    if isinstance(case.body, dict) and "projectId" in case.body:
        case.body["projectId"] = team.project_id

    response = case.call(server_url, headers={"Authorization": f"Bearer {team.owner.token}"})

    assert response.status_code < 500, response.text
