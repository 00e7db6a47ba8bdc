"""Errors that become `{code, message}` responses. The app selects its text by `code`."""

from http import HTTPStatus


class ApiError(Exception):
    def __init__(
        self, status: HTTPStatus, code: str, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields = fields


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            "unauthorized",
            "The bearer token is missing, invalid or revoked",
        )


class NotAllowedError(ApiError):
    """The actor sees the row but may not perform the action."""

    def __init__(self) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, "not_allowed", "Not allowed")


class NotFoundError(ApiError):
    """The row is missing or hidden from the actor; the response does not say which."""

    def __init__(self, resource_name: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", f"{resource_name} not found")


class ConflictError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message)


class InvalidFieldError(ApiError):
    """A request field breaks a rule that needs the database. `field_name` is in camelCase."""

    def __init__(self, field_name: str, code: str, message: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message, {field_name: code})


class RateLimitError(ApiError):
    def __init__(self, limit_description: str) -> None:
        super().__init__(
            HTTPStatus.TOO_MANY_REQUESTS,
            "rate_limited",
            f"Rate limit exceeded: {limit_description}",
        )
