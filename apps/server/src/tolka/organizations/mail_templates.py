from tolka.mail.templates import Mail

# Names only the sender's verified address: an organization's name could carry any text.
INVITATION = {
    "en": Mail(
        "{sender} invited you to their organisation on Tolka",
        "{sender} would like you to join their organisation on Tolka. Members translate with the "
        "organisation's tokens and need no plan of their own.\n\n"
        "To answer, sign in to the Tolka app with this address by {expires_at:%d %B %Y}. If you "
        "already use Tolka, open Settings, then Organisation. If you don't know the sender, you "
        "can ignore this email.",
    ),
    "es": Mail(
        "{sender} te ha invitado a su organización en Tolka",
        "{sender} quiere que te unas a su organización en Tolka. Los miembros traducen con los "
        "tokens de la organización y no necesitan un plan propio.\n\n"
        "Para responder, inicia sesión en Tolka con esta dirección como muy tarde el "
        "{expires_at:%d/%m/%Y}. Si ya usas Tolka, abre Ajustes y luego Organización. Si no conoces "
        "al remitente, puedes ignorar este correo.",
    ),
}
