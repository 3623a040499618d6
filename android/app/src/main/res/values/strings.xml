<resources>
    <string name="app_name">Homeroam</string>
</resources>
