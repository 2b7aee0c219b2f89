from uuid import UUID

from saltus.schemas import ApiModel, EmailAddress


class CreateShareRequest(ApiModel):
    athlete_id: UUID
    colleague_email: EmailAddress
