<resources>
    <string name="app_name" translatable="false">Wishbow</string>
    <string name="share_target_label">Add wish</string>
    <string name="reminder_channel_name">Reminders</string>
    <string name="reminder_channel_description">Before your occasion, and when you can see who reserved what</string>
</resources>
