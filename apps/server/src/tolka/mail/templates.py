"""Each feature keeps its mail in `mail_templates.py`, by interface language."""

from collections.abc import Mapping
from typing import NamedTuple


class Mail(NamedTuple):
    subject: str
    body: str


def render_mail(templates: Mapping[str, Mail], language_tag: str, **values: object) -> Mail:
    """Uses English if `templates` lacks the language of `language_tag`."""
    template = templates.get(language_tag.partition("-")[0].lower(), templates["en"])
    return Mail(template.subject.format(**values), template.body.format(**values))
