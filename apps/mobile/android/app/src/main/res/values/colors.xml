<resources>
    <color name="background">#F6F8FA</color>
    <color name="brand">#7DD3FC</color>
    <color name="on_brand">#0A1117</color>

    <!-- The bubble floats over other apps, so its colours do not follow the theme. -->
    <color name="bubble_recording">#F87171</color>
    <color name="bubble_error">#F59E0B</color>
    <color name="bubble_message_background">#1C252D</color>
    <color name="bubble_message_text">#F7FAFC</color>
</resources>
