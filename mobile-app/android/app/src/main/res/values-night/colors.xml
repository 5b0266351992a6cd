<resources>
    <color name="background">#0E1721</color>
    <color name="primary">#9EF0C4</color>
</resources>
