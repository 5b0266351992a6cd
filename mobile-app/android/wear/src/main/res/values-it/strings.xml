<resources>
    <string name="watch_title">Codici</string>
    <string name="watch_empty">Fissa un account in Sixfold</string>
    <string name="watch_code_description">%1$s, %2$s. Secondi rimasti: %3$d</string>
</resources>
