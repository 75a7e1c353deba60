<?xml version="1.0" encoding="utf-8"?>
<!-- Colour tokens in dark mode. -->
<resources>
    <color name="accent">#8F9BFF</color>
    <color name="screen_background">#0F1118</color>
</resources>
