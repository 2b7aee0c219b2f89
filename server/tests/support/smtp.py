import email
import email.policy
import re
from socketserver import StreamRequestHandler, ThreadingTCPServer

from tests.support.polling import wait_until


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        if not self.server.is_available:
            self.send_reply("421 Service not available")
            return
        self.send_reply("220 Ready")
        for line in self.rfile:
            command = line[:4].upper()
            if command == b"DATA":
                self.send_reply("354 Send the message")
                self.server.messages.append(self.read_message())
            self.send_reply(self.server.recipient_reply if command == b"RCPT" else "250 OK")

    def read_message(self):
        lines = [line.removeprefix(b".") for line in iter(self.rfile.readline, b".\r\n")]
        return email.message_from_bytes(b"".join(lines), policy=email.policy.default)

    def send_reply(self, reply):
        self.wfile.write(f"{reply}\r\n".encode())


class SmtpServer(ThreadingTCPServer):
    """A loopback SMTP server that keeps what it receives and can be told to refuse."""

    daemon_threads = True

    def __init__(self, database):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self._database = database
        self.port = self.server_address[1]
        self.reset_state()

    def reset_state(self):
        self.messages = []
        self.is_available = True
        self.recipient_reply = "250 OK"

    def list_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]

    def list_delivered_messages(self, recipient, database=None):
        """Wait until the outbox has nothing more for `recipient`, then list what arrived."""
        outbox_database = database or self._database
        wait_until(lambda: outbox_database.count_rows("outbox", recipient=recipient) == 0)
        return self.list_messages(recipient)

    def wait_for_message(self, recipient):
        """Remove and return the oldest message to `recipient`."""
        message = wait_until(lambda: self.list_messages(recipient))[0]
        self.messages.remove(message)
        return message

    def wait_for_code(self, recipient):
        while True:
            if match := re.search(r"^\d{6}\b", get_body(self.wait_for_message(recipient)), re.M):
                return match.group()


def get_body(message, subtype="plain"):
    return message.get_body([subtype]).get_content()
