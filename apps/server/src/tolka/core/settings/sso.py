from pydantic import BaseModel


class SsoSettings(BaseModel):
    # Where the browser may return after single sign-on. A web or desktop client adds its own.
    app_redirect_uris: list[str] = ["com.tolka.app:/sso"]
