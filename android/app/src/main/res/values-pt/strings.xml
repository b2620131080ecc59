<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="space_widget_name">Espaço recuperável</string>
    <string name="space_widget_description">Veja quanto espaço você pode liberar.</string>
    <string name="search_widget_name">Buscar fotos</string>
    <string name="search_widget_description">Ache uma foto digitando uma palavra.</string>
    <string name="memories_widget_name">Neste dia</string>
    <string name="memories_widget_description">Uma foto desta data em um ano anterior.</string>
    <string name="widget_setup_hint">Abra o Rollsift para começar.</string>
</resources>
