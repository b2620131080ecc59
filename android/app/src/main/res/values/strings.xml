<resources>
    <string name="app_name">Rollsift</string>
</resources>
