<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#A6C6FF</color>
    <color name="launch_background">#132850</color>
</resources>
