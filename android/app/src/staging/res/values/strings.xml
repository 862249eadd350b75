<resources>
    <string name="app_name" translatable="false">Óskastund β</string>
</resources>
