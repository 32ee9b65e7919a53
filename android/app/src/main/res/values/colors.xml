<!-- These colours mirror src/constants/theme.js. -->
<resources>
    <color name="accent">#A8440A</color>
    <color name="app_background">#F6F4F1</color>
    <color name="brand">#F98A3C</color>
</resources>
