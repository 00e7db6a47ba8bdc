pytest_plugins = [
    "tests.support.job_fixtures",
    "tests.support.server_fixtures",
    "tests.support.team_fixtures",
]
