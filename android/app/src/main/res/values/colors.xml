<resources>
    <color name="primary">#133E87</color>
    <color name="launch_background">#EAF8FF</color>
    <color name="icon_background">#133E87</color>
</resources>
