<resources>
    <string name="watch_title">Коды</string>
    <string name="watch_empty">Закрепите аккаунт в Sixfold</string>
    <string name="watch_code_description">%1$s, %2$s. Осталось секунд: %3$d</string>
</resources>
