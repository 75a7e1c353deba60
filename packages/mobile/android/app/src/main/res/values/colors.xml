<?xml version="1.0" encoding="utf-8"?>
<!-- Colour tokens in light mode. -->
<resources>
    <color name="accent">#3B4BE0</color>
    <color name="screen_background">#F4F5F9</color>
</resources>
