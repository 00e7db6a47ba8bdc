import pytest

from crewline.settings import get_settings

read_settings = get_settings.__wrapped__


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", "SECRET_KEY", "PUBLIC_URL"])
def test_missing_required_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        read_settings()


def test_short_secret_key_is_refused(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "secret")

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        read_settings()
