<resources>
    <color name="background">#101418</color>
</resources>
