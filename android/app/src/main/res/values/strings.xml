<resources>
    <string name="app_name" translatable="false">Óskastund</string>
</resources>
