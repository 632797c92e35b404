<resources>
    <string name="app_name">Inkfern</string>
</resources>
