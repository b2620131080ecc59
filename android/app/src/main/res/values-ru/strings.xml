<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="space_widget_name">Можно освободить</string>
    <string name="space_widget_description">Узнайте, сколько места можно освободить.</string>
    <string name="search_widget_name">Поиск фото</string>
    <string name="search_widget_description">Найдите фото по одному слову.</string>
    <string name="memories_widget_name">В этот день</string>
    <string name="memories_widget_description">Фото, снятое в этот день в прошлые годы.</string>
    <string name="widget_setup_hint">Откройте Rollsift, чтобы начать.</string>
</resources>
