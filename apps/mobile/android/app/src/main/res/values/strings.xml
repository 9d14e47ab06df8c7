<resources>
    <string name="app_name" translatable="false">Tolka</string>
    <string name="call_channel_name">Ongoing calls</string>
    <string name="call_notification_title">Call in progress</string>
    <string name="call_notification_text">Tap to return to Tolka</string>
    <string name="dictation_service_label">Tolka dictation bubble</string>
    <string name="dictation_service_description">Shows a bubble over other apps. When you tap it, Tolka records your voice, sends it encrypted to be transcribed, and adds the words to the text field you selected. It reads only that field and never a password. The recording is then discarded. Until you tap it, the bubble does nothing.</string>
    <string name="dictation_idle">Start dictation</string>
    <string name="dictation_recording">Listening. Tap again to finish.</string>
    <string name="dictation_processing">Writing your words…</string>
    <string name="dictation_error_setup_required">Open Tolka to set up dictation.</string>
    <string name="dictation_error_no_field">Tap a text field first.</string>
    <string name="dictation_error_password_field">Tolka never types in password fields.</string>
    <string name="dictation_error_field_changed">You left the text field, so nothing was added.</string>
    <string name="dictation_error_insertion_refused">This app doesn’t accept dictated text.</string>
    <string name="dictation_error_microphone">The microphone isn’t available. Check Tolka’s permission.</string>
    <string name="dictation_error_interrupted">Dictation was interrupted. Nothing was sent.</string>
    <string name="dictation_error_no_speech">Tolka didn’t hear any words. Try again.</string>
    <string name="dictation_error_sign_in_required">Open Tolka and sign in to keep dictating.</string>
    <string name="dictation_error_tokens">Not enough tokens. Open Tolka to add more.</string>
    <string name="dictation_error_network">Can’t reach Tolka. Check your connection.</string>
    <string name="dictation_error_server">That didn’t work. Try again in a moment.</string>
</resources>
