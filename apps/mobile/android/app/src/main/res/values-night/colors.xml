<resources>
    <color name="canvas">#0e161a</color>
    <color name="accent">#3dd6a0</color>
</resources>
