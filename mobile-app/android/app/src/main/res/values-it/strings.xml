<resources>
    <string name="autofill_fill">Compila con Sixfold</string>
    <string name="autofill_use_passkey">Usa una passkey di Sixfold</string>
    <string name="code_notification_channel">Codice in tempo reale</string>
    <string name="code_notification_hide">Nascondi</string>
    <string name="code_notification_next">Prossimo: %1$s</string>
    <string name="widget_code_hidden">Nascosto</string>
    <string name="widget_description">Tocca per vedere i codici dei tuoi account fissati.</string>
    <string name="widget_empty">Fissa un account in Sixfold</string>
    <string name="widget_name">Codici fissati</string>
    <string name="widget_show_codes">Mostra codici</string>
    <string name="widget_unlock_first">Sblocca il telefono per vedere i codici</string>
</resources>
