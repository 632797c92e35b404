<resources>
    <color name="canvas">#f1f4f3</color>
    <color name="accent">#087355</color>
    <color name="icon_background">#0b3d31</color>
</resources>
