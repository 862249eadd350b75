<resources>
    <color name="app_accent">#A34E00</color>
    <color name="app_background">#FFFFFF</color>
    <color name="ic_launcher_background">#E4760F</color>
</resources>
