<?xml version="1.0" encoding="utf-8"?>
<!-- The window themes during and after launch. -->
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/screen_background</item>
        <item name="colorAccent">@color/accent</item>
        <!-- Text fields draw their own border, and the default drawable can crash React Native. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
