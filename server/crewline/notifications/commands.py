import typer

from crewline.core.logging import configure_logging
from crewline.models.notification import NotificationChannel
from crewline.notifications.preferences import list_available_channels
from crewline.notifications.telegram.bot import run_poller

commands = typer.Typer()


@commands.command("poll-telegram")
def poll_telegram() -> None:
    """Receive the link codes that users send to the bot. Run exactly one of these processes."""
    if NotificationChannel.TELEGRAM not in list_available_channels():
        raise SystemExit("poll-telegram needs TELEGRAM_BOT_TOKEN and TELEGRAM_BOT_USERNAME")
    configure_logging()
    run_poller()
