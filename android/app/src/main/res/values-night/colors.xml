<resources>
    <color name="app_accent">#FB7185</color>
    <color name="app_background">#0C111D</color>
</resources>
