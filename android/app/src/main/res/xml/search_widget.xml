<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/search_widget_description"
    android:initialLayout="@layout/widget_setup_hint"
    android:minWidth="180dp"
    android:minHeight="40dp"
    android:previewImage="@drawable/search_widget_preview"
    android:resizeMode="horizontal"
    android:targetCellWidth="4"
    android:targetCellHeight="1"
    android:updatePeriodMillis="0"
    android:widgetCategory="home_screen" />
