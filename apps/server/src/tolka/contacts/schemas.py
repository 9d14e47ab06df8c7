from uuid import UUID

from tolka.core.email_address import EmailAddress
from tolka.core.schemas import ApiModel


class Person(ApiModel):
    id: UUID
    display_name: str
    email: str


class Contact(Person):
    language: str
    # A member of the caller's organization, who can be blocked but not removed.
    is_colleague: bool = False


class BlockedPerson(ApiModel):
    """Has no address, because any user ID can be blocked, such as a stranger's in a room."""

    id: UUID
    display_name: str


class ReceivedInvitation(ApiModel):
    id: UUID
    sender: Person


class SentInvitation(ApiModel):
    id: UUID
    email: str


class ContactList(ApiModel):
    contacts: list[Contact]
    received_invitations: list[ReceivedInvitation]
    sent_invitations: list[SentInvitation]
    blocked: list[BlockedPerson]


class ContactInvitationRequest(ApiModel):
    email: EmailAddress


class ContactsChanged(ApiModel):
    """Tells a client to fetch its contact list again."""
