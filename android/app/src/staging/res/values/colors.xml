<resources>
    <color name="ic_launcher_background">#2A2A2A</color>
</resources>
