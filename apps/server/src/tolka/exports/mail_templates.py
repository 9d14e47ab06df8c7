from tolka.mail.templates import Mail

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
