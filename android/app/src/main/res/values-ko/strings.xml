<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="space_widget_name">확보 가능 공간</string>
    <string name="space_widget_description">확보할 수 있는 공간을 확인하세요.</string>
    <string name="search_widget_name">사진 검색</string>
    <string name="search_widget_description">단어를 입력해 사진을 찾으세요.</string>
    <string name="memories_widget_name">그날의 추억</string>
    <string name="memories_widget_description">예전의 오늘 찍은 사진을 보여 줘요.</string>
    <string name="widget_setup_hint">Rollsift를 열어 시작하세요.</string>
</resources>
