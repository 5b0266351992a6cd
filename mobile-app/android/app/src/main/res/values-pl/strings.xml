<resources>
    <string name="autofill_fill">Uzupełnij z Sixfold</string>
    <string name="autofill_use_passkey">Użyj klucza dostępu z Sixfold</string>
    <string name="code_notification_channel">Kod na żywo</string>
    <string name="code_notification_hide">Ukryj</string>
    <string name="code_notification_next">Następny: %1$s</string>
    <string name="widget_code_hidden">Ukryte</string>
    <string name="widget_description">Stuknij, aby zobaczyć kody przypiętych kont.</string>
    <string name="widget_empty">Przypnij konto w Sixfold</string>
    <string name="widget_name">Przypięte kody</string>
    <string name="widget_show_codes">Pokaż kody</string>
    <string name="widget_unlock_first">Odblokuj telefon, aby zobaczyć kody</string>
</resources>
