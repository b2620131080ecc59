<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run sync:native` from src/languages. -->
<resources>
    <string name="space_widget_name">Dung lượng có thể giải phóng</string>
    <string name="space_widget_description">Xem bạn có thể giải phóng bao nhiêu dung lượng.</string>
    <string name="search_widget_name">Tìm ảnh</string>
    <string name="search_widget_description">Nhập một từ để tìm ảnh.</string>
    <string name="memories_widget_name">Ngày này năm xưa</string>
    <string name="memories_widget_description">Một bức ảnh chụp vào ngày này những năm trước.</string>
    <string name="widget_setup_hint">Mở Rollsift để bắt đầu.</string>
</resources>
