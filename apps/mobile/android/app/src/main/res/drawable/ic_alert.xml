<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide "circle-alert" (ISC licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M2,12a10,10 0 0 1 20,0a10,10 0 0 1 -20,0zM12,8v4M12,16h0.01"
        android:strokeColor="@color/on_brand"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
