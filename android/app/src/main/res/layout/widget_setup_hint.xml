<?xml version="1.0" encoding="utf-8"?>
<!-- Shown until the app publishes its first widget snapshot. -->
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:gravity="center"
    android:padding="12dp"
    android:text="@string/widget_setup_hint"
    android:textColor="@color/text"
    android:textSize="14sp" />
