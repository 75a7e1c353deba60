<?xml version="1.0" encoding="utf-8"?>
<!-- The Lucide icon "x". ISC License, copyright Lucide Icons and Contributors. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M18 6 6 18 M0,0m6 6 12 12"
        android:strokeWidth="2"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
