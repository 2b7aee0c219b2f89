"""The base model and the field types that every request and response shares."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

UUID_PATTERN = r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$"
MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


def format_timestamp(value: datetime) -> str:
    """Format `value` as JavaScript's `toISOString` does, so that the strings sort by time."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    Field(ge=MIN_TIMESTAMP, le=MAX_TIMESTAMP),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

# Ids are strings throughout: building and hashing `UUID` objects would dominate a push.
Id = Annotated[
    str,
    StringConstraints(pattern=UUID_PATTERN, to_lower=True),
    WithJsonSchema({"type": "string", "format": "uuid"}),
]

# PostgreSQL cannot store NUL. A constrained string also refuses lone surrogates.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
Label = Annotated[Text, StringConstraints(max_length=120)]
Name = Annotated[Label, StringConstraints(strip_whitespace=True, min_length=1)]
Notes = Annotated[Text, StringConstraints(max_length=10_000)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
