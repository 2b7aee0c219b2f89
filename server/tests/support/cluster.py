import os
import shutil
import subprocess
from pathlib import Path
from tempfile import mkdtemp

from sqlalchemy import URL

from tests.support.database import Database


class PrivateCluster:
    """A PostgreSQL server that a test may restart. It listens only on its own Unix socket."""

    def __init__(self):
        binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        self._pg_ctl_path = Path(binary_directory, "pg_ctl")
        # PostgreSQL refuses to run as root.
        self._user = "postgres" if os.geteuid() == 0 else None

    def __enter__(self):
        # pytest's `tmp_path` is closed to other users, and too long for a socket.
        self._directory = mkdtemp(prefix="saltus_cluster_")
        if self._user:
            shutil.chown(self._directory, self._user)
        self._run_pg_ctl("initdb", "--options=--username=saltus --encoding=UTF8 --no-locale -N")
        self.start()
        url = URL.create("postgresql", "saltus", query={"host": self._directory, "port": "5432"})
        self.database = Database("postgres", url)
        return self

    def __exit__(self, *_error):
        if Path(self._directory, "postmaster.pid").exists():
            self.stop("immediate")
        shutil.rmtree(self._directory)

    def start(self):
        options = (
            f"-p 5432 -k {self._directory} -c listen_addresses= -c max_prepared_transactions=1"
        )
        self._run_pg_ctl("start", f"--options={options}", "--log=server.log")

    def stop(self, mode):
        self._run_pg_ctl("stop", f"--mode={mode}")

    def _run_pg_ctl(self, *arguments):
        subprocess.run(
            [self._pg_ctl_path, f"--pgdata={self._directory}", "--silent", *arguments],
            cwd=self._directory,
            user=self._user,
            check=True,
        )
