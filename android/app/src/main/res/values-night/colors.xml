<resources>
    <color name="background">#000000</color>
    <color name="brand">#30D158</color>
</resources>
