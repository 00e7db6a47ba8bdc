pytest_plugins = [
    "tests.support.server_fixtures",
    "tests.support.team_fixtures",
    "tests.support.job_fixtures",
]
