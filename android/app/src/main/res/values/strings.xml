<resources>
    <string name="app_name">Battle Odds</string>
</resources>
