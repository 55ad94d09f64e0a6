<resources>
    <string name="app_name">Treadle</string>
    <string name="health_rationale_title">Treadle and Health Connect</string>
    <string name="health_rationale_message">When you switch on Health Connect in Treadle, it adds each walk with its time, steps, distance and calories. Deleting a workout in Treadle removes it here too.\n\nTreadle never reads your other health data, and never sells your data or uses it for advertising. You can withdraw access at any time.</string>
</resources>
