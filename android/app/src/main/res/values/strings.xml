<resources>
    <string name="app_name">Asterism</string>
</resources>
