<resources>
    <color name="background">#F3F6F8</color>
    <color name="primary">#0F6E48</color>
    <color name="ic_launcher_background">#0E1721</color>
    <color name="widget_surface">#FFFFFF</color>
    <color name="widget_text">#0E1721</color>
    <color name="widget_text_muted">#526273</color>
</resources>
