<?xml version="1.0" encoding="utf-8"?>
<!-- The Lucide icon "arrow-up". ISC License, copyright Lucide Icons and Contributors. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="m5 12 7-7 7 7 M12 19V5"
        android:strokeWidth="3.5"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
