<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="space_widget_name">空けられる容量</string>
    <string name="space_widget_description">空けられる容量を確認できます。</string>
    <string name="search_widget_name">写真を検索</string>
    <string name="search_widget_description">言葉を入力して写真を探せます。</string>
    <string name="memories_widget_name">あの日の思い出</string>
    <string name="memories_widget_description">過去の同じ日に撮った写真を表示します。</string>
    <string name="widget_setup_hint">Rollsiftを開いてはじめましょう。</string>
</resources>
