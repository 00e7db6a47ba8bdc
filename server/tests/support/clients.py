"""A signed-in user's HTTP and socket connections."""

from functools import partial, partialmethod
from uuid import uuid4

import socketio

from crewline.realtime.publisher import get_emitter
from dev.loopback import wait_until

MARKER_EVENT_NAME = "test.marker"


class RecordingSocket:
    """Records events in order of arrival, which the threaded Socket.IO client does not keep."""

    def __init__(self, portal, server_url, token):
        self.portal = portal
        self.events = []
        self.markers = []
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, payload: self.events.append((name, payload)))
        self.client.on(MARKER_EVENT_NAME, self.markers.append)
        options = {"auth": {"token": token}, "transports": ["websocket"], "wait_timeout": 30}
        portal.call(partial(self.client.connect, server_url, **options))

    @property
    def is_connected(self):
        return self.client.connected

    def call(self, event_name, payload):
        """Emit a client event and return its acknowledgement."""
        return self.portal.call(self.client.call, event_name, payload)

    def join(self, kind, row_id):
        return self.call("room.join", {"kind": kind, "id": row_id})

    def close(self):
        self.portal.call(self.client.disconnect)

    def get_events(self):
        """Return every `(name, payload)` published so far, by waiting for a later marker."""
        marker = uuid4().hex
        get_emitter().emit(MARKER_EVENT_NAME, marker, to=self.client.get_sid())
        wait_until(lambda: marker in self.markers)
        return list(self.events)

    def get_payloads(self, event_name):
        return [payload for name, payload in self.get_events() if name == event_name]

    def clear(self):
        self.get_events()
        self.events.clear()


class ApiUser:
    def __init__(self, api, user, token, connect_socket):
        self.api = api
        self.id = str(user.id)
        self.email = user.email
        self.display_name = user.display_name
        self.token = token
        self.open_socket = connect_socket

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return self.api.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def get_items(self, path, **parameters):
        return self.get(path, params=parameters or None).raise_for_status().json()["items"]

    def connect_socket(self):
        return self.open_socket(self.token)
