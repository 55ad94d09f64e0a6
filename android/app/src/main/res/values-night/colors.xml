<resources>
    <color name="primary">#8FC1FF</color>
    <color name="launch_background">#0B1424</color>
</resources>
