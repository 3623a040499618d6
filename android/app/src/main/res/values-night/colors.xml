<resources>
    <color name="accent">#9DB2FF</color>
    <color name="launch_background">#1A1F27</color>
</resources>
