import os
import signal
import socket
import subprocess
import sys

import httpx2

from tests.support.database import SERVER_DIRECTORY
from tests.support.polling import wait_until


class ServerProcess:
    """A real uvicorn on a loopback port, which it keeps across restarts."""

    def __init__(self, database, log_path, worker_count):
        self._database = database
        self._log_path = log_path
        self._worker_count = worker_count
        with socket.create_server(("127.0.0.1", 0)) as probe:
            self.port = probe.getsockname()[1]
        # Without keep-alive, the requests spread over the workers.
        self.client = httpx2.Client(
            base_url=f"http://127.0.0.1:{self.port}",
            limits=httpx2.Limits(max_keepalive_connections=0),
            timeout=60,
            trust_env=False,
        )

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_error):
        self.kill()
        self.client.close()

    def start(self):
        options = [f"--port={self.port}", f"--workers={self._worker_count}"]
        with self._log_path.open("w") as log:
            self._process = subprocess.Popen(
                [sys.executable, "-m", "uvicorn", "saltus.main:app", *options],
                cwd=SERVER_DIRECTORY,
                env=os.environ | {"DATABASE_URL": self._database.url},
                stdout=log,
                stderr=log,
                start_new_session=True,
            )
        wait_until(self._is_ready)

    def kill(self):
        os.killpg(self._process.pid, signal.SIGKILL)
        self._process.wait()

    def _is_ready(self):
        log = self._log_path.read_text()
        assert self._process.poll() is None, log
        return "running on" in log and log.count("startup complete") >= self._worker_count
