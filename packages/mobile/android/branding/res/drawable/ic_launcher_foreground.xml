<?xml version="1.0" encoding="utf-8"?>
<!-- The logo's tiles, inside the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M19.5,17h10a4.5,4.5 0,0 1,4.5 4.5v10a4.5,4.5 0,0 1,-4.5 4.5h-10a4.5,4.5 0,0 1,-4.5 -4.5v-10a4.5,4.5 0,0 1,4.5 -4.5z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M19.5,39h10a4.5,4.5 0,0 1,4.5 4.5v10a4.5,4.5 0,0 1,-4.5 4.5h-10a4.5,4.5 0,0 1,-4.5 -4.5v-10a4.5,4.5 0,0 1,4.5 -4.5z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M41.5,39h10a4.5,4.5 0,0 1,4.5 4.5v10a4.5,4.5 0,0 1,-4.5 4.5h-10a4.5,4.5 0,0 1,-4.5 -4.5v-10a4.5,4.5 0,0 1,4.5 -4.5z" />
        <group
            android:pivotX="48.5"
            android:pivotY="23.5"
            android:rotation="14">
            <path
                android:fillColor="#FF8A1F"
                android:pathData="M43.5,14h10a4.5,4.5 0,0 1,4.5 4.5v10a4.5,4.5 0,0 1,-4.5 4.5h-10a4.5,4.5 0,0 1,-4.5 -4.5v-10a4.5,4.5 0,0 1,4.5 -4.5z" />
        </group>
    </group>
</vector>
