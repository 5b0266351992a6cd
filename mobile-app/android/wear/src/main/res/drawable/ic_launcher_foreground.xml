<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg, inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.54"
        android:scaleY="0.54"
        android:translateX="27"
        android:translateY="27">
        <path
            android:pathData="M55.33,9.08L82.77,24.92M88.11,34.16L88.11,65.84M82.77,75.08L55.33,90.92M44.67,90.92L17.23,75.08M11.89,65.84L11.89,34.16"
            android:strokeColor="#9EF0C4"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
        <path
            android:pathData="M17.23,24.92L44.67,9.08"
            android:strokeColor="#9EF0C4"
            android:strokeLineCap="round"
            android:strokeWidth="8"
            android:strokeAlpha="0.3" />
        <path
            android:pathData="M40,44a10,10 0,1 0,20 0a10,10 0,1 0,-20 0z"
            android:fillColor="#9EF0C4" />
        <path
            android:pathData="M46,48h8l3,19H43z"
            android:fillColor="#9EF0C4"
            android:strokeColor="#9EF0C4"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
