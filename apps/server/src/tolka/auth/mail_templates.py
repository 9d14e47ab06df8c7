from tolka.mail.templates import Mail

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
