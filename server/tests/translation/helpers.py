from contextlib import contextmanager
from datetime import timedelta
from threading import Thread
from uuid import UUID

import time_machine
from sqlalchemy import func, select

from crewline.core.celery_app import celery_app
from crewline.core.clock import get_current_time
from crewline.core.database import begin_transaction
from crewline.models.message import Message
from crewline.models.translation import Translation
from dev.loopback import wait_until

LONG_ENGLISH_TEXT = "We will publish the new pricing page on Friday after the review"
LONG_GERMAN_TEXT = "Wir veröffentlichen die neue Preisseite am Freitag nach der Prüfung"

PHRASES = [
    {"en": "Good morning", "de": "Guten Morgen", "es": "Buenos días"},
    {"en": "Good night", "de": "Gute Nacht"},
    {"en": "Fix login", "de": "Anmeldung reparieren"},
    {"en": "Deploy", "de": "Bereitstellen"},
    {"en": "Handbook", "de": "Handbuch"},
    {"en": "OK", "de": "OK"},
    {"en": "Ask {0}", "de": "{0} fragen"},
    {"en": "See {0}", "de": "Siehe {0}"},
    {"en": "{0} run {1} on {2}", "de": "{0} führe auf {2} {1} aus"},
    {"en": "Q&A if a < b", "de": "F&A falls a < b"},
    {"en": LONG_ENGLISH_TEXT, "de": LONG_GERMAN_TEXT},
    *({"en": f"Step {number}", "de": f"Schritt {number}"} for number in range(60)),
]


class Chat:
    def __init__(self, team, conversation_id, *, author, reader):
        self.team = team
        self.id = conversation_id
        self.author = author
        self.reader = reader

    def send(self, text, author=None):
        return self.team.send_message(author or self.author, self.id, text)

    def edit(self, message, text):
        self.author.patch(f"/messages/{message['id']}", json={"text": text}).raise_for_status()

    def list_displays(self, reader=None, **parameters):
        """Return the text and status of each message, oldest first."""
        path = f"/conversations/{self.id}/messages"
        messages = (reader or self.reader).get_items(path, **parameters)
        messages.sort(key=lambda message: message["sequenceNumber"])
        return [get_display(message) for message in messages]


def get_display(message):
    return message["displayText"], message["translationStatus"]


def load_stored_message(message):
    with begin_transaction() as session:
        return session.get_one(Message, UUID(message["id"]))


def count_translations():
    with begin_transaction() as session:
        return session.scalar(select(func.count()).select_from(Translation))


def list_sent_texts(engine):
    return [text for request in engine.translate_requests for text in request.q]


def advance_time(**duration):
    """Move the clock forward and stop it there."""
    return time_machine.travel(get_current_time() + timedelta(**duration), tick=False)


def run_sweep(run_jobs):
    celery_app.send_task("translation.enqueue_due_translations")
    run_jobs()


@contextmanager
def hold_translation_job(engine, run_jobs):
    """Run the body while a job in another thread waits for the engine's answer."""
    engine.is_answering = False
    job = Thread(target=run_jobs)
    job.start()
    try:
        wait_until(lambda: engine.translate_requests)
        yield
    finally:
        engine.is_answering = True
        job.join()
