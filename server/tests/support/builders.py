"""Builds valid wire records. Keyword arguments override fields."""

from uuid import uuid4

EARLIER = "2026-03-01T09:00:00.000Z"
CREATED = "2026-03-01T10:00:00.000Z"
LATER = "2026-03-01T11:00:00.000Z"
PDF = b"%PDF-1.7\nreport\n%%EOF\n"


def create_id():
    return str(uuid4())


def create_address():
    return f"assessor-{uuid4().hex}@example.com"


def build_athlete(**fields):
    return {
        "id": create_id(),
        "name": "Inés Carvalho",
        "birthDate": "2001-04-30",
        "sex": "F",
        "massKg": 61.5,
        "heightCm": 171,
        "sport": "Volleyball",
        "team": None,
        "email": None,
        "dominantLeg": "right",
        "notes": None,
        "deleted": False,
        "updatedAt": CREATED,
    } | fields


def build_session(athlete, **fields):
    return {
        "id": create_id(),
        "athleteId": athlete["id"],
        "protocol": "smart",
        "startedAt": CREATED,
        "endedAt": None,
        "status": "in_progress",
        "massKgAtTest": 61.5,
        "matId": "mat-1",
        "notes": None,
        "skippedGestures": ["ABK"],
        "deleted": False,
        "updatedAt": CREATED,
    } | fields


def build_trial(session, **fields):
    return {
        "id": create_id(),
        "sessionId": session["id"],
        "athleteId": session["athleteId"],
        "gesture": "CMJ",
        "label": None,
        "order": 0,
        "setIndex": 0,
        "contactMs": None,
        "flightMs": 500.125,
        "heightCm": 30.671580041015627,
        "energyJ": 185.05,
        "q": None,
        "discarded": False,
        "discardReason": None,
        "updatedAt": CREATED,
    } | fields


def build_report(session, **fields):
    return {
        "id": session["id"],
        "sessionId": session["id"],
        "athleteId": session["athleteId"],
        "indicators": {
            "elasticityPct": -3.2,
            "armPct": None,
            "symmetryPct": 80,
            "weakerLeg": "right",
            "stabilityPct": 96.1,
        },
        "text": "The right leg jumped lower in this test.",
        "generatedAt": CREATED,
        "updatedAt": CREATED,
    } | fields


def build_share(athlete, colleague_email, **fields):
    return {
        "id": create_id(),
        "athleteId": athlete["id"],
        "colleagueEmail": colleague_email,
        "status": "pending",
        "createdAt": CREATED,
        "updatedAt": CREATED,
    } | fields


def build_history():
    """Return an athlete, a session, a trial and a report, by type and with parents first."""
    athlete = build_athlete()
    session = build_session(athlete)
    return {
        "athlete": athlete,
        "session": session,
        "trial": build_trial(session),
        "report": build_report(session),
    }
