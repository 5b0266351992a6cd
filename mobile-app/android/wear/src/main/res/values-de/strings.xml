<resources>
    <string name="watch_title">Codes</string>
    <string name="watch_empty">Pinne ein Konto in Sixfold an</string>
    <string name="watch_code_description">%1$s, %2$s. Verbleibende Sekunden: %3$d</string>
</resources>
