<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="space_widget_name">مساحة يمكن تحريرها</string>
    <string name="space_widget_description">اعرف مقدار المساحة التي يمكنك تحريرها.</string>
    <string name="search_widget_name">البحث في الصور</string>
    <string name="search_widget_description">اعثر على صورة بكتابة كلمة.</string>
    <string name="memories_widget_name">في مثل هذا اليوم</string>
    <string name="memories_widget_description">صورة من مثل هذا اليوم في سنة سابقة.</string>
    <string name="widget_setup_hint">افتح Rollsift للبدء.</string>
</resources>
