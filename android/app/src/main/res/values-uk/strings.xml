<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="space_widget_name">Можна звільнити</string>
    <string name="space_widget_description">Дізнайтеся, скільки місця можна звільнити.</string>
    <string name="search_widget_name">Пошук фото</string>
    <string name="search_widget_description">Знайдіть фото за одним словом.</string>
    <string name="memories_widget_name">Цього дня</string>
    <string name="memories_widget_description">Фото, зняте цього дня в минулі роки.</string>
    <string name="widget_setup_hint">Відкрийте Rollsift, щоб почати.</string>
</resources>
