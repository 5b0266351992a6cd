<resources>
    <color name="ic_launcher_background">#0E1721</color>
</resources>
