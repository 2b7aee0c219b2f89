from saltus.schemas import ApiModel, EmailAddress, Id


class CreateShareRequest(ApiModel):
    athlete_id: Id
    colleague_email: EmailAddress
