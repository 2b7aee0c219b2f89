from typing import Annotated

from fastapi import UploadFile
from pydantic import Field, StringConstraints

from saltus.schemas import ApiModel, EmailAddress, Id, Label, Text


class ReportMailForm(ApiModel):
    file: UploadFile = Field(description="The PDF, at most 5 MB.")
    recipient: EmailAddress
    idempotency_key: Annotated[Label, StringConstraints(min_length=1)]
    file_name: Annotated[Text, StringConstraints(max_length=255)] | None = Field(
        None, description="The name of the attachment. Defaults to the name of `file`."
    )


class ReportMailResponse(ApiModel):
    """The server has stored the mail and retries it until SMTP accepts it."""

    mail_id: Id = Field(description="The same for every request with one idempotency key.")
