<resources>
    <string name="share_target_label">Wunsch hinzufügen</string>
    <string name="reminder_channel_name">Erinnerungen</string>
    <string name="reminder_channel_description">Vor deinem Anlass und sobald du siehst, wer was reserviert hat</string>
</resources>
