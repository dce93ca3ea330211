<resources>
    <color name="accent">#C2410C</color>
    <color name="icon_background">#C2410C</color>
    <color name="page_background">#FFFFFF</color>
</resources>
