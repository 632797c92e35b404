from pydantic import Field

from inkfern.account.schemas import Account
from inkfern.auth.codes import CODE_LENGTH
from inkfern.schemas import EmailAddress, Schema


class CodeRequest(Schema):
    email: EmailAddress


class CodeResponse(Schema):
    resend_after_seconds: int


class VerifyRequest(CodeRequest):
    code: str = Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$")


class SignInResponse(Schema):
    token: str
    account: Account
