<resources>
    <string name="app_name">Termpenny</string>
</resources>
