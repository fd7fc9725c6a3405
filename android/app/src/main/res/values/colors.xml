<resources>
    <color name="app_accent">#D91A45</color>
    <color name="app_background">#F8FAFC</color>
    <color name="ic_launcher_background">#E11D48</color>
</resources>
