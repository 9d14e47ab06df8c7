<?xml version="1.0" encoding="utf-8"?>
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="wrap_content"
    android:layout_height="wrap_content"
    android:accessibilityLiveRegion="polite"
    android:background="@drawable/bubble_message_background"
    android:gravity="center"
    android:maxWidth="300dp"
    android:paddingHorizontal="16dp"
    android:paddingVertical="12dp"
    android:textColor="@color/bubble_message_text"
    android:textSize="15sp"
    android:visibility="gone" />
