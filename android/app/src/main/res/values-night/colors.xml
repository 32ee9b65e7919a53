<resources>
    <color name="accent">#FFA968</color>
    <color name="app_background">#151311</color>
</resources>
