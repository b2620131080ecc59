<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="app_name" translatable="false">Rollsift</string>
    <string name="space_widget_name">Reclaimable space</string>
    <string name="space_widget_description">See how much space you can free.</string>
    <string name="search_widget_name">Search photos</string>
    <string name="search_widget_description">Find a photo by typing a word.</string>
    <string name="memories_widget_name">On this day</string>
    <string name="memories_widget_description">A photo from this date in a past year.</string>
    <string name="widget_setup_hint">Open Rollsift to get started.</string>
</resources>
