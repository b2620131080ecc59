<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="space_widget_name">Spazio recuperabile</string>
    <string name="space_widget_description">Scopri quanto spazio puoi liberare.</string>
    <string name="search_widget_name">Cerca foto</string>
    <string name="search_widget_description">Trova una foto scrivendo una parola.</string>
    <string name="memories_widget_name">Accadde oggi</string>
    <string name="memories_widget_description">Una foto di questo giorno in un anno passato.</string>
    <string name="widget_setup_hint">Apri Rollsift per iniziare.</string>
</resources>
