from tolka.core.errors import ApiError, ConflictError


class InsufficientTokensError(ApiError):
    status_code = 402
    code = "insufficient_tokens"
    default_message = "The token balance is below the estimate."


class PlanRequiredError(ApiError):
    status_code = 402
    code = "plan_required"
    default_message = "The account has no active plan."


class TrialUsedError(ConflictError):
    code = "trial_used"
    default_message = "The email address has already had a trial or a plan."


class SessionRunningError(ConflictError):
    code = "session_running"
    default_message = "The session is still running, and is settled when it ends."


class UnknownProductError(ApiError):
    status_code = 400
    code = "unknown_product"
    default_message = "productId is not in the catalog."


class ForeignPurchaseError(ConflictError):
    code = "foreign_purchase"
    default_message = "The purchase belongs to another account."
