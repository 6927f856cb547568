<resources>
    <string name="app_name">Cueshelf</string>
</resources>
