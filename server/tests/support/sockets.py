"""A Socket.IO client that speaks the wire protocol, so tests can assert on each packet."""

import json
from contextlib import closing, contextmanager

import websocket

CONNECT, DISCONNECT, EVENT, CONNECT_ERROR = "40", "41", "42", "44"


class SocketClient:
    def __init__(self, connection):
        self._connection = connection

    def receive_packet(self):
        packet = self._connection.recv()
        return packet[:2], json.loads(packet[2:] or "null")


@contextmanager
def open_socket(http, auth):
    url = http.base_url.copy_with(scheme="ws").join("/socket.io/?EIO=4&transport=websocket")
    with closing(websocket.create_connection(str(url), timeout=20)) as connection:
        connection.recv()
        connection.send(CONNECT + json.dumps(auth))
        yield SocketClient(connection)


@contextmanager
def connect_user(http, user):
    with open_socket(http, {"token": user.token}) as client:
        assert client.receive_packet()[0] == CONNECT
        yield client
