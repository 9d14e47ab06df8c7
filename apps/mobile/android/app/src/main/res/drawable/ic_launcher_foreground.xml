<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide "languages" (ISC licence). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="1.75" android:scaleY="1.75" android:translateX="33" android:translateY="33">
        <path
            android:pathData="M5,8l6,6M4,14l6,-6l2,-3M2,5h12M7,2h1M22,22l-5,-10l-5,10M14,18h6"
            android:strokeColor="@color/on_brand"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
