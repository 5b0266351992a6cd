<resources>
    <color name="background">#0E1721</color>
    <color name="primary">#9EF0C4</color>
    <color name="widget_surface">#17232F</color>
    <color name="widget_text">#F2F6F9</color>
    <color name="widget_text_muted">#96A6B7</color>
</resources>
