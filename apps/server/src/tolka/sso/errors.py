from tolka.core.errors import ApiError, ConflictError, ForbiddenError, NotFoundError


class SsoNotAvailableError(NotFoundError):
    code = "sso_not_available"
    default_message = "The domain of email has no single sign-on."


class SsoExpiredError(ApiError):
    status_code = 400
    code = "sso_expired"
    default_message = "The attempt or ticket expired, was used, or does not match codeVerifier."


class SsoDeniedError(ForbiddenError):
    code = "sso_denied"
    default_message = "The identity provider returned no authorization code."


class SsoWrongDomainError(ForbiddenError):
    code = "sso_wrong_domain"
    default_message = "The email claim is outside the connection's verified domains."


class SsoNotInvitedError(ForbiddenError):
    code = "sso_not_invited"
    default_message = "The email claim names neither a member nor an invited address."


class SsoIdentityMismatchError(ForbiddenError):
    code = "sso_identity_mismatch"
    default_message = "The account is linked to another subject at the identity provider."


class SsoStaleAuthenticationError(ForbiddenError):
    code = "sso_stale_authentication"
    default_message = "A healthcare account requires an auth_time claim from this attempt."


class SsoNotTestedError(ConflictError):
    code = "sso_not_tested"
    default_message = "The connection needs a verified domain and a passed test."


class ClientSecretRequiredError(ConflictError):
    code = "sso_secret_required"
    default_message = "clientSecret is required when issuer or clientId changes."


class DomainTakenError(ConflictError):
    code = "domain_taken"
    default_message = "Another organization has verified the domain."


class PublicMailDomainError(ConflictError):
    code = "public_mail_domain"
    default_message = "name is the domain of a public mail service."


class TooManyDomainsError(ConflictError):
    code = "too_many_domains"
    default_message = "The connection has the maximum number of domains."


class DomainRecordMissingError(ConflictError):
    code = "domain_record_missing"
    default_message = "The domain has no TXT record with the expected value."
