<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="space_widget_name">Vrij te maken ruimte</string>
    <string name="space_widget_description">Zie hoeveel ruimte je kunt vrijmaken.</string>
    <string name="search_widget_name">Foto’s zoeken</string>
    <string name="search_widget_description">Vind een foto door een woord te typen.</string>
    <string name="memories_widget_name">Op deze dag</string>
    <string name="memories_widget_description">Een foto van deze datum in een eerder jaar.</string>
    <string name="widget_setup_hint">Open Rollsift om te beginnen.</string>
</resources>
