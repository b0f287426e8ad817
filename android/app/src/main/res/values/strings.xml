<resources>
    <string name="app_name">Inkwake</string>
</resources>
