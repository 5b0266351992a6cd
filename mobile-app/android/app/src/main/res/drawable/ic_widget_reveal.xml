<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M2,12Q6,5.5 12,5.5T22,12Q18,18.5 12,18.5T2,12zM9.5,12a2.5,2.5 0,1 0,5 0a2.5,2.5 0,1 0,-5 0z"
        android:strokeColor="@color/widget_text_muted"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
