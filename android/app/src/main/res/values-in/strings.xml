<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="space_widget_name">Ruang yang bisa dikosongkan</string>
    <string name="space_widget_description">Lihat berapa ruang yang bisa dikosongkan.</string>
    <string name="search_widget_name">Cari foto</string>
    <string name="search_widget_description">Temukan foto dengan mengetik satu kata.</string>
    <string name="memories_widget_name">Kenangan hari ini</string>
    <string name="memories_widget_description">Foto dari tanggal ini di tahun-tahun sebelumnya.</string>
    <string name="widget_setup_hint">Buka Rollsift untuk memulai.</string>
</resources>
