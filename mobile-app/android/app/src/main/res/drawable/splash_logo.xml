<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg in the theme's primary colour. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.4"
        android:scaleY="0.4"
        android:translateX="34"
        android:translateY="34">
        <path
            android:pathData="M55.33,9.08L82.77,24.92M88.11,34.16L88.11,65.84M82.77,75.08L55.33,90.92M44.67,90.92L17.23,75.08M11.89,65.84L11.89,34.16"
            android:strokeColor="@color/primary"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
        <path
            android:pathData="M17.23,24.92L44.67,9.08"
            android:strokeColor="@color/primary"
            android:strokeLineCap="round"
            android:strokeWidth="8"
            android:strokeAlpha="0.3" />
        <path
            android:pathData="M40,44a10,10 0,1 0,20 0a10,10 0,1 0,-20 0z"
            android:fillColor="@color/primary" />
        <path
            android:pathData="M46,48h8l3,19H43z"
            android:fillColor="@color/primary"
            android:strokeColor="@color/primary"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
