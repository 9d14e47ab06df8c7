<resources>
    <string name="call_channel_name">Llamadas en curso</string>
    <string name="call_notification_title">Llamada en curso</string>
    <string name="call_notification_text">Toca para volver a Tolka</string>
    <string name="dictation_service_label">Burbuja de dictado de Tolka</string>
    <string name="dictation_service_description">Muestra una burbuja sobre otras apps. Cuando la tocas, Tolka graba tu voz, la envía cifrada para transcribirla y añade las palabras al campo de texto que seleccionaste. Solo lee ese campo y nunca una contraseña. Después, la grabación se descarta. Mientras no la toques, la burbuja no hace nada.</string>
    <string name="dictation_idle">Empezar a dictar</string>
    <string name="dictation_recording">Escuchando. Toca de nuevo para terminar.</string>
    <string name="dictation_processing">Escribiendo tus palabras…</string>
    <string name="dictation_error_setup_required">Abre Tolka para configurar el dictado.</string>
    <string name="dictation_error_no_field">Toca primero un campo de texto.</string>
    <string name="dictation_error_password_field">Tolka nunca escribe en campos de contraseña.</string>
    <string name="dictation_error_field_changed">Saliste del campo de texto, así que no se añadió nada.</string>
    <string name="dictation_error_insertion_refused">Esta app no acepta texto dictado.</string>
    <string name="dictation_error_microphone">El micrófono no está disponible. Revisa el permiso de Tolka.</string>
    <string name="dictation_error_interrupted">El dictado se interrumpió. No se envió nada.</string>
    <string name="dictation_error_no_speech">Tolka no oyó ninguna palabra. Inténtalo de nuevo.</string>
    <string name="dictation_error_sign_in_required">Abre Tolka e inicia sesión para seguir dictando.</string>
    <string name="dictation_error_tokens">No tienes suficientes tokens. Abre Tolka para añadir más.</string>
    <string name="dictation_error_network">No se puede conectar con Tolka. Revisa tu conexión.</string>
    <string name="dictation_error_server">No ha funcionado. Inténtalo de nuevo en un momento.</string>
</resources>
