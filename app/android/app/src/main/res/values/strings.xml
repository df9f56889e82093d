<resources>
    <string name="app_name">Sailtrack</string>
</resources>
