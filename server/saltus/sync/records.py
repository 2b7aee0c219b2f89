"""The synced records: what a device pushes (`*Input`) and what the server returns."""

from datetime import date
from typing import Annotated, Literal

from pydantic import Field, NonNegativeFloat, StringConstraints

from saltus.schemas import ApiModel, EmailAddress, Id, Label, Name, Notes, Text, Timestamp

RecordType = Literal["athlete", "session", "trial", "report", "share", "conflict"]
Gesture = Literal["SJ", "CMJ", "CMJ_L", "CMJ_R", "ABK", "DJ", "RJ", "custom"]
Leg = Literal["left", "right"]
ConflictReason = Literal["concurrent_edit", "delete_refused"]
MassKg = Annotated[float, Field(ge=20, le=250)]
Index = Annotated[int, Field(ge=0, lt=2**31)]


class AthleteInput(ApiModel):
    id: Id
    name: Name
    birth_date: date | None
    sex: Literal["F", "M", "other"] | None
    mass_kg: MassKg
    height_cm: Annotated[float, Field(ge=50, le=260)] | None
    sport: Label | None
    team: Label | None
    # The syntax is checked when mail is sent: a typo must not block the backup of the athlete.
    email: Annotated[Text, StringConstraints(max_length=254)] | None
    dominant_leg: Leg | None
    notes: Notes | None
    deleted: bool
    updated_at: Timestamp


class SessionInput(ApiModel):
    id: Id
    athlete_id: Id
    protocol: Literal["manual", "smart"]
    started_at: Timestamp
    ended_at: Timestamp | None
    status: Literal["in_progress", "completed", "abandoned"]
    mass_kg_at_test: MassKg
    mat_id: Label | None
    notes: Notes | None
    skipped_gestures: Annotated[list[Gesture], Field(max_length=20)]
    deleted: bool
    updated_at: Timestamp


class TrialInput(ApiModel):
    id: Id
    session_id: Id
    athlete_id: Id
    gesture: Gesture
    label: Label | None
    order: Index
    set_index: Index
    contact_ms: NonNegativeFloat | None
    flight_ms: Annotated[float, Field(ge=20, le=2000)]
    height_cm: NonNegativeFloat
    energy_j: NonNegativeFloat
    q: NonNegativeFloat | None
    discarded: bool
    discard_reason: Literal["assessor", "rebound"] | None
    updated_at: Timestamp


class Indicators(ApiModel):
    elasticity_pct: float | None
    arm_pct: float | None
    symmetry_pct: float | None
    weaker_leg: Leg | None
    stability_pct: float | None


class ReportInput(ApiModel):
    id: Id = Field(description="Equals `sessionId`.")
    session_id: Id
    athlete_id: Id
    indicators: Indicators
    text: Annotated[Text, StringConstraints(max_length=20_000)]
    generated_at: Timestamp
    updated_at: Timestamp


class ShareInput(ApiModel):
    id: Id
    athlete_id: Id
    colleague_email: EmailAddress
    status: Literal["pending", "active", "revoked"] = Field(
        description="A device can only revoke; the server chooses between pending and active."
    )
    created_at: Timestamp
    updated_at: Timestamp


class ConflictInput(ApiModel):
    """A device can only dismiss a conflict."""

    id: Id
    deleted: Literal[True]


class ServerFields(ApiModel):
    owner_id: Id
    changed_at: Timestamp = Field(description="Server time, and the version of the record.")


class Athlete(ServerFields, AthleteInput):
    owner_name: str


class Session(ServerFields, SessionInput):
    pass


class Trial(ServerFields, TrialInput):
    pass


class Report(ServerFields, ReportInput):
    pass


class Share(ServerFields, ShareInput):
    colleague_id: Id | None


class Conflict(ServerFields):
    """The version of a record that lost against another device's write."""

    id: Id
    athlete_id: Id
    record_type: Literal["athlete", "session", "trial"]
    record_id: Id
    reason: ConflictReason
    losing_version: Athlete | Session | Trial
    updated_at: Timestamp
