<resources>
    <!-- Android 12 and later draw their own splash screen. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
        <item name="android:windowSplashScreenBackground">@color/launch_background</item>
    </style>
</resources>
