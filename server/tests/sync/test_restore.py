import subprocess
import sys

from tests.support.builders import build_athlete
from tests.support.database import SERVER_DIRECTORY


def run_restore_command():
    subprocess.run([sys.executable, "-m", "saltus.restore"], cwd=SERVER_DIRECTORY, check=True)


def test_restore_refuses_pushes_of_the_previous_epoch(owner):
    previous_epoch = owner.pull()["epoch"]

    run_restore_command()

    response = owner.send_push(owner.build_change("athlete", build_athlete()), epoch=previous_epoch)
    assert response.json()["code"] == "epoch_mismatch"


def test_restore_revokes_every_share(owner, colleague, share):
    run_restore_command()

    assert owner.pull_records("share")[0]["status"] == "revoked"
    assert colleague.pull()["changes"] == []
