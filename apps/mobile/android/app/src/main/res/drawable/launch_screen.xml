<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item android:width="112dp" android:height="112dp" android:gravity="center">
        <shape android:shape="oval">
            <solid android:color="@color/brand" />
        </shape>
    </item>
    <item
        android:width="144dp"
        android:height="144dp"
        android:drawable="@drawable/ic_launcher_foreground"
        android:gravity="center" />
</layer-list>
