<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12 the system draws the launch screen with the app icon. -->
<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/screen_background</item>
    </style>
</resources>
