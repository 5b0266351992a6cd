<resources>
    <string name="watch_title">Codes</string>
    <string name="watch_empty">Épinglez un compte dans Sixfold</string>
    <string name="watch_code_description">%1$s, %2$s. Secondes restantes : %3$d</string>
</resources>
