<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#0F3F8C</color>
    <color name="launch_background">#0F3F8C</color>
    <color name="ic_launcher_background">#0F3F8C</color>
</resources>
