<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="space_widget_name">Miejsce do zwolnienia</string>
    <string name="space_widget_description">Zobacz, ile miejsca możesz zwolnić.</string>
    <string name="search_widget_name">Szukaj zdjęć</string>
    <string name="search_widget_description">Znajdź zdjęcie, wpisując słowo.</string>
    <string name="memories_widget_name">Tego dnia</string>
    <string name="memories_widget_description">Zdjęcie z tego dnia sprzed lat.</string>
    <string name="widget_setup_hint">Otwórz Rollsift, aby zacząć.</string>
</resources>
