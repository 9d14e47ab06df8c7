from tolka.core.errors import ApiError, ConflictError, ForbiddenError


class UnknownModelError(ApiError):
    status_code = 422
    code = "model_unknown"
    default_message = "modelName is not a configured model with the requested capability."


class ModelNotApprovedError(ForbiddenError):
    code = "model_not_approved"
    default_message = "The model is not approved for health information."


class PromptTooLongError(ApiError):
    status_code = 413
    code = "prompt_too_long"
    default_message = "The prompt does not fit in the model's context."


class ReplyRunningError(ConflictError):
    code = "reply_running"
    default_message = "The conversation already has a reply that is generating."
