<resources>
    <color name="accent">#FF8A50</color>
    <color name="page_background">#111111</color>
</resources>
