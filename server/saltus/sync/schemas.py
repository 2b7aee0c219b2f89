"""The messages of push and pull."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from saltus.schemas import ApiModel, Id, Timestamp
from saltus.sync import records
from saltus.sync.records import RecordType

MAX_PUSH_CHANGES = 500
ChangeStatus = Literal["applied", "conflict", "deleted"]


class BaseChange(ApiModel):
    sequence: int = Field(ge=0, lt=2**53)
    base_changed_at: Timestamp | None


class DeletableChange(BaseChange):
    seen_until: Timestamp | None = Field(
        None, description="For a delete: the pull cursor when the assessor confirmed it."
    )


class AthleteChange(DeletableChange):
    type: Literal["athlete"]
    record: records.AthleteInput


class SessionChange(DeletableChange):
    type: Literal["session"]
    record: records.SessionInput


class TrialChange(BaseChange):
    type: Literal["trial"]
    record: records.TrialInput


class ReportChange(BaseChange):
    type: Literal["report"]
    record: records.ReportInput

    @model_validator(mode="after")
    def check_id(self) -> Self:
        if self.record.id != self.record.session_id:
            raise ValueError("record.id must equal record.sessionId")
        return self


class ShareChange(BaseChange):
    type: Literal["share"]
    record: records.ShareInput


class ConflictChange(BaseChange):
    type: Literal["conflict"]
    record: records.ConflictInput


Change = AthleteChange | SessionChange | TrialChange | ReportChange | ShareChange | ConflictChange


class PushRequest(ApiModel):
    device_id: Id
    epoch: Id | None = Field(description="Null until the device has received an epoch.")
    since: Timestamp | None = Field(None, description="The pull cursor.")
    changes: list[Annotated[Change, Field(discriminator="type")]] = Field(
        max_length=MAX_PUSH_CHANGES
    )


class BaseResult(ApiModel):
    """`record` is the stored record, and null exactly when the record is deleted."""

    id: Id
    status: ChangeStatus
    conflict: records.Conflict | None = Field(description="The entry that this change created.")


class AthleteResult(BaseResult):
    type: Literal["athlete"]
    record: records.Athlete | None


class SessionResult(BaseResult):
    type: Literal["session"]
    record: records.Session | None


class TrialResult(BaseResult):
    type: Literal["trial"]
    record: records.Trial | None


class ReportResult(BaseResult):
    type: Literal["report"]
    record: records.Report | None


class ShareResult(BaseResult):
    type: Literal["share"]
    record: records.Share | None


class ConflictResult(BaseResult):
    type: Literal["conflict"]
    record: None


Result = AthleteResult | SessionResult | TrialResult | ReportResult | ShareResult | ConflictResult


class PushResponse(ApiModel):
    epoch: Id
    next_since: Timestamp | None = Field(
        description="The new pull cursor, if a pull from `since` would return only these results."
    )
    results: list[Annotated[Result, Field(discriminator="type")]] = Field(
        description="One for each change, in the order of the request."
    )


class PulledAthlete(ApiModel):
    type: Literal["athlete"]
    record: records.Athlete


class PulledSession(ApiModel):
    type: Literal["session"]
    record: records.Session


class PulledTrial(ApiModel):
    type: Literal["trial"]
    record: records.Trial


class PulledReport(ApiModel):
    type: Literal["report"]
    record: records.Report


class PulledShare(ApiModel):
    type: Literal["share"]
    record: records.Share


class PulledConflict(ApiModel):
    type: Literal["conflict"]
    record: records.Conflict


PulledChange = (
    PulledAthlete | PulledSession | PulledTrial | PulledReport | PulledShare | PulledConflict
)


class Removal(ApiModel):
    type: RecordType
    id: Id


class PullResponse(ApiModel):
    changes: list[Annotated[PulledChange, Field(discriminator="type")]]
    removals: list[Removal]
    next_since: Timestamp
    has_more: bool
    epoch: Id
