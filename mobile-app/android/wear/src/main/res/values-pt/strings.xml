<resources>
    <string name="watch_title">Códigos</string>
    <string name="watch_empty">Fixe uma conta no Sixfold</string>
    <string name="watch_code_description">%1$s, %2$s. Segundos restantes: %3$d</string>
</resources>
