import pytest
from gevent.server import StreamServer

from inkfern.auth.mailer import SmtpMailer
from tests.support.client import get_error

EMAIL = "reader@inkfern.test"


@pytest.fixture
def smtp_server():
    """A plain-text SMTP server that accepts every command and records what it receives."""

    def handle_connection(connection, _address):
        connection.sendall(b"220 ready\r\n")
        is_reading_message = False
        for line in connection.makefile():
            server.lines.append(line.strip())
            if line.strip().upper() == "DATA":
                is_reading_message = True
                connection.sendall(b"354 continue\r\n")
            elif line.strip() == "." or not is_reading_message:
                is_reading_message = False
                connection.sendall(b"250 ok\r\n")

    server = StreamServer(("127.0.0.1", 0), handle_connection)
    server.lines = []
    server.start()
    yield server
    server.stop()


def test_code_sent_by_smtp_signs_in(create_api, smtp_server):
    api = create_api(mailer=SmtpMailer(), smtp_port=smtp_server.server_port, smtp_use_tls=False)

    api.http.post("/auth/code", json={"email": EMAIL})

    assert f"To: {EMAIL}" in smtp_server.lines
    (code,) = filter(str.isdigit, smtp_server.lines)
    assert api.http.post("/auth/verify", json={"email": EMAIL, "code": code}).status_code == 200


def test_server_without_tls_receives_no_code(create_api, smtp_server):
    api = create_api(mailer=SmtpMailer(), smtp_port=smtp_server.server_port)

    response = api.http.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (503, "service_unavailable")
    assert EMAIL not in "".join(smtp_server.lines)
