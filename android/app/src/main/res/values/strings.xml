<resources>
    <string name="app_name">Homeroam</string>
    <string name="reminders_channel">Reminders</string>
    <string name="important_reminders_channel">Important reminders</string>
</resources>
