<resources>
    <string name="app_name">Treadle</string>
</resources>
