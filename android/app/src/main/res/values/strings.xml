<resources>
    <string name="app_name">Siteroll</string>
</resources>
