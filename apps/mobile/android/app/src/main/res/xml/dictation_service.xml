<?xml version="1.0" encoding="utf-8"?>
<!--
    No accessibilityEventTypes: the service subscribes to no event and acts only on a tap.
    The flag makes the system track which window has input focus, for findFocus.
-->
<accessibility-service xmlns:android="http://schemas.android.com/apk/res/android"
    android:accessibilityFeedbackType="feedbackGeneric"
    android:accessibilityFlags="flagRetrieveInteractiveWindows"
    android:canRetrieveWindowContent="true"
    android:description="@string/dictation_service_description"
    android:isAccessibilityTool="false" />
