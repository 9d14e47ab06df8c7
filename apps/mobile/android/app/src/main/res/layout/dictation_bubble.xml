<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="wrap_content"
    android:layout_height="wrap_content">

    <ImageButton
        android:id="@+id/bubble_button"
        android:layout_width="56dp"
        android:layout_height="56dp"
        android:layout_margin="8dp"
        android:background="@drawable/bubble_background"
        android:contentDescription="@string/dictation_idle"
        android:elevation="4dp"
        android:src="@drawable/ic_microphone" />

    <ProgressBar
        android:id="@+id/bubble_progress"
        android:layout_width="28dp"
        android:layout_height="28dp"
        android:layout_gravity="center"
        android:elevation="5dp"
        android:indeterminateTint="@color/on_brand"
        android:visibility="gone" />
</FrameLayout>
