"""The mail that a user gets about their own account, in each interface language."""

from collections.abc import Mapping
from typing import NamedTuple


class Mail(NamedTuple):
    subject: str
    body: str


SIGN_IN_CODE = {
    "en": Mail(
        "{code} is your Tolka code",
        "Your Tolka code is {code}.\n\nIt works once, for the next {minutes} minutes. "
        "If you didn't ask for it, you can ignore this email.",
    ),
    "es": Mail(
        "{code} es tu código de Tolka",
        "Tu código de Tolka es {code}.\n\nSirve una sola vez durante los próximos {minutes} "
        "minutos. Si no lo has pedido, puedes ignorar este correo.",
    ),
}

EXPORT_READY = {
    "en": Mail(
        "Your Tolka export is ready",
        "To save it, open Tolka and go to Settings, then Export my data. "
        "It's available for {days} days.\n\n"
        "If you didn't ask for it, check the devices in Settings and sign out any you don't know.",
    ),
    "es": Mail(
        "Tu exportación de Tolka está lista",
        "Para guardarla, abre Tolka y ve a Ajustes y luego a Exportar mis datos. "
        "Estará disponible {days} días.\n\n"
        "Si no la has pedido, revisa los dispositivos en Ajustes y cierra la sesión en los que "
        "no reconozcas.",
    ),
}


def render_mail(templates: Mapping[str, Mail], language_tag: str, **values: object) -> Mail:
    """Uses English if `templates` lacks the language of `language_tag`."""
    template = templates.get(language_tag.partition("-")[0].lower(), templates["en"])
    return Mail(template.subject.format(**values), template.body.format(**values))
