<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/memories_widget_description"
    android:initialLayout="@layout/widget_setup_hint"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:previewImage="@drawable/memories_widget_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="21600000"
    android:widgetCategory="home_screen" />
