<resources>
    <string name="watch_title">Kody</string>
    <string name="watch_empty">Przypnij konto w Sixfold</string>
    <string name="watch_code_description">%1$s, %2$s. Pozostałe sekundy: %3$d</string>
</resources>
