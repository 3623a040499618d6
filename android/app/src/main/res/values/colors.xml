<resources>
    <color name="brand">#1344FF</color>
    <color name="accent">#1344FF</color>
    <color name="launch_background">#FFFFFF</color>
</resources>
