<resources>
    <color name="background">#F5F5F7</color>
    <color name="brand">#11732F</color>
    <color name="launcher_background">#11732F</color>
</resources>
