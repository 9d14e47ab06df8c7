from tolka.mail.templates import Mail

INVITATION = {
    "en": Mail(
        "{sender} invited you to Tolka",
        "{sender} would like to message and call you on Tolka, where each of you "
        "reads and hears the other in your own language.\n\n"
        "To answer, sign in to the Tolka app with this address and open Messages. "
        "If you don't know them, you can ignore this email.",
    ),
    "es": Mail(
        "{sender} te ha invitado a Tolka",
        "{sender} quiere escribirte y llamarte en Tolka, donde cada persona lee y escucha a la "
        "otra en su propio idioma.\n\n"
        "Para responder, inicia sesión en Tolka con esta dirección y abre Mensajes. "
        "Si no conoces a esta persona, puedes ignorar este correo.",
    ),
}
