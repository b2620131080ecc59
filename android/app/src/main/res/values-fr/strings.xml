<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="space_widget_name">Espace récupérable</string>
    <string name="space_widget_description">Voyez combien d’espace vous pouvez libérer.</string>
    <string name="search_widget_name">Chercher des photos</string>
    <string name="search_widget_description">Retrouvez une photo en tapant un mot.</string>
    <string name="memories_widget_name">Ce jour-là</string>
    <string name="memories_widget_description">Une photo prise à la même date, une autre année.</string>
    <string name="widget_setup_hint">Ouvrez Rollsift pour commencer.</string>
</resources>
