<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#25C088</color>
    <color name="background">#121212</color>
    <color name="text">#F3EFE0</color>
</resources>
