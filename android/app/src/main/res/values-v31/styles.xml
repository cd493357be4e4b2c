<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- From Android 12 the system draws the launcher icon on a solid color. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/background_middle</item>
    </style>
</resources>
