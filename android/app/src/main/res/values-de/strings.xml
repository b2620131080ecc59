<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="space_widget_name">Platz schaffen</string>
    <string name="space_widget_description">Sieh, wie viel Speicher du freigeben kannst.</string>
    <string name="search_widget_name">Fotos suchen</string>
    <string name="search_widget_description">Finde ein Foto mit einem Wort.</string>
    <string name="memories_widget_name">An diesem Tag</string>
    <string name="memories_widget_description">Ein Foto von diesem Tag in einem früheren Jahr.</string>
    <string name="widget_setup_hint">Öffne Rollsift, um loszulegen.</string>
</resources>
