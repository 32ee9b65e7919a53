<resources>
    <string name="app_name">Amptap</string>
</resources>
