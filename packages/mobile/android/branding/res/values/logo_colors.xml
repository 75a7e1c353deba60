<?xml version="1.0" encoding="utf-8"?>
<!-- The logo has the same colours in light and dark mode. -->
<resources>
    <color name="logo_background">#3B4BE0</color>
</resources>
