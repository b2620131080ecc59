<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="space_widget_name">Espacio recuperable</string>
    <string name="space_widget_description">Mira cuánto espacio puedes liberar.</string>
    <string name="search_widget_name">Buscar fotos</string>
    <string name="search_widget_description">Encuentra una foto escribiendo una palabra.</string>
    <string name="memories_widget_name">Un día como hoy</string>
    <string name="memories_widget_description">Una foto de esta fecha en años anteriores.</string>
    <string name="widget_setup_hint">Abre Rollsift para empezar.</string>
</resources>
