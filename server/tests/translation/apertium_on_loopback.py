"""Runs Apertium APy on 127.0.0.1. Its own command listens on every interface.

Start it with the interpreter that has the `apertium_apy` package, and with APy's arguments:
`/usr/bin/python3 apertium_on_loopback.py --port 2737 /usr/share/apertium/modes`.
"""

from apertium_apy.apy import parse_args, setup_application
from tornado.ioloop import IOLoop

arguments = parse_args()
setup_application(arguments).listen(arguments.port, address="127.0.0.1")
IOLoop.current().start()
