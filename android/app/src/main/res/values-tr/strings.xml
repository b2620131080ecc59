<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="space_widget_name">Boşaltılabilir alan</string>
    <string name="space_widget_description">Ne kadar yer açabileceğinizi görün.</string>
    <string name="search_widget_name">Fotoğraf ara</string>
    <string name="search_widget_description">Bir kelime yazarak fotoğraf bulun.</string>
    <string name="memories_widget_name">Geçmişte bugün</string>
    <string name="memories_widget_description">Geçmiş yıllarda bugün çekilmiş bir fotoğraf.</string>
    <string name="widget_setup_hint">Başlamak için Rollsift’i açın.</string>
</resources>
