<resources>
    <string name="app_name" translatable="false">Zalaz</string>
</resources>
