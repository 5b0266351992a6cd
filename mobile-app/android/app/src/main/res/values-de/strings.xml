<resources>
    <string name="autofill_fill">Mit Sixfold ausfüllen</string>
    <string name="autofill_use_passkey">Passkey aus Sixfold verwenden</string>
    <string name="code_notification_channel">Live-Code</string>
    <string name="code_notification_hide">Verbergen</string>
    <string name="code_notification_next">Danach: %1$s</string>
    <string name="widget_code_hidden">Verborgen</string>
    <string name="widget_description">Tippe, um die Codes deiner angepinnten Konten zu sehen.</string>
    <string name="widget_empty">Pinne ein Konto in Sixfold an</string>
    <string name="widget_name">Angepinnte Codes</string>
    <string name="widget_show_codes">Codes anzeigen</string>
    <string name="widget_unlock_first">Entsperre dein Handy, um deine Codes zu sehen</string>
</resources>
