<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg as a silhouette, which the system tints. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:pathData="M55.33,9.08L82.77,24.92M88.11,34.16L88.11,65.84M82.77,75.08L55.33,90.92M44.67,90.92L17.23,75.08M11.89,65.84L11.89,34.16"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M40,44a10,10 0,1 1,20 0a10,10 0,1 1,-20 0zM46,48h8l3,19H43z"
        android:fillColor="#FFFFFF" />
</vector>
