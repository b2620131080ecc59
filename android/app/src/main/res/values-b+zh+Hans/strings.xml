<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="space_widget_name">可释放空间</string>
    <string name="space_widget_description">查看可以释放多少空间。</string>
    <string name="search_widget_name">搜索照片</string>
    <string name="search_widget_description">输入一个词即可找到照片。</string>
    <string name="memories_widget_name">那年今日</string>
    <string name="memories_widget_description">往年今天拍下的一张照片。</string>
    <string name="widget_setup_hint">打开 Rollsift 开始使用。</string>
</resources>
