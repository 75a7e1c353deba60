<?xml version="1.0" encoding="utf-8"?>
<!-- Lets a debug build reach a development server over HTTP. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <application android:usesCleartextTraffic="true" />
</manifest>
