from itertools import count

from saltus.sync.schemas import PullResponse, PushResponse
from tests.support.builders import PDF, build_history, build_share, create_address, create_id

PASSWORD = "correct horse"


class Device:
    """A signed-in client of the API. It checks push and pull responses against their schemas."""

    def __init__(self, client, credentials):
        self.client = client
        self.credentials = credentials
        self.account_id = credentials["assessor"]["id"]
        self.email = credentials["assessor"]["email"]
        self.headers = {"Authorization": f"Bearer {credentials['accessToken']}"}
        self.id = create_id()
        self.cursor = None
        self._sequences = count(1)

    def add_device(self):
        return Device(self.client, self.credentials)

    def request(self, method, path, **options):
        return self.client.request(method, path, headers=self.headers, **options)

    def build_change(self, record_type, record, **fields):
        """The change starts from the version of `record`, if that came from the server."""
        return {
            "type": record_type,
            "record": record,
            "sequence": next(self._sequences),
            "baseChangedAt": record.get("changedAt"),
        } | fields

    def build_delete(self, record_type, record):
        return self.build_change(record_type, record | {"deleted": True}, seenUntil=self.cursor)

    def send_push(self, *changes, epoch=None):
        body = {"deviceId": self.id, "epoch": epoch, "changes": changes}
        return self.request("POST", "/sync/push", json=body)

    def push(self, *changes):
        response = self.send_push(*changes)
        assert response.status_code == 200, response.text
        PushResponse.model_validate_json(response.content, extra="forbid")
        return response.json()["results"]

    def push_with_cursor(self, *changes):
        """Return the `nextSince` of the response."""
        body = {"deviceId": self.id, "epoch": None, "since": self.cursor, "changes": changes}
        return self.request("POST", "/sync/push", json=body).json()["nextSince"]

    def push_record(self, record_type, record):
        return self.push(self.build_change(record_type, record))[0]

    def push_delete(self, record_type, record):
        return self.push(self.build_delete(record_type, record))[0]

    def push_history(self):
        results = self.push(*(self.build_change(*item) for item in build_history().items()))
        return {result["type"]: result["record"] for result in results}

    def share_athlete(self, athlete, colleague_email):
        return self.push_record("share", build_share(athlete, colleague_email))["record"]

    def revoke_share(self, share):
        return self.push_record("share", share | {"status": "revoked"})["record"]

    def pull(self, **parameters):
        if self.cursor:
            parameters["since"] = self.cursor
        response = self.request("GET", "/sync", params=parameters)
        assert response.status_code == 200, response.text
        PullResponse.model_validate_json(response.content, extra="forbid")
        page = response.json()
        self.cursor = page["nextSince"]
        return page

    def pull_records(self, record_type):
        changes = self.pull()["changes"]
        return [change["record"] for change in changes if change["type"] == record_type]

    def email_report(self, report, pdf=PDF, **fields):
        form = {"recipient": create_address(), "idempotencyKey": create_id()} | fields
        files = {"file": ("upload.pdf", pdf, "application/pdf")}
        return self.request("POST", f"/reports/{report['id']}/email", data=form, files=files)

    def verify_address(self, smtp):
        body = {"code": smtp.wait_for_code(self.email)}
        response = self.request("POST", "/auth/verify-confirm", json=body)
        assert response.status_code == 200, response.text
        return self

    def delete_account(self, password=PASSWORD):
        return self.request("DELETE", "/auth/account", json={"password": password})


def sign_up(client, email=None, display_name="Marta Ruiz"):
    body = {"email": email or create_address(), "password": PASSWORD, "displayName": display_name}
    response = client.post("/auth/signup", json=body)
    assert response.status_code == 201, response.text
    return Device(client, response.json())


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/signin", json={"email": email, "password": password})
