<resources>
    <string name="autofill_fill">Rellenar con Sixfold</string>
    <string name="autofill_use_passkey">Usar una llave de acceso de Sixfold</string>
    <string name="code_notification_channel">Código en vivo</string>
    <string name="code_notification_hide">Ocultar</string>
    <string name="code_notification_next">Siguiente: %1$s</string>
    <string name="widget_code_hidden">Oculto</string>
    <string name="widget_description">Toca para ver los códigos de tus cuentas fijadas.</string>
    <string name="widget_empty">Fija una cuenta en Sixfold</string>
    <string name="widget_name">Códigos fijados</string>
    <string name="widget_show_codes">Mostrar códigos</string>
    <string name="widget_unlock_first">Desbloquea el teléfono para ver tus códigos</string>
</resources>
