<resources>
    <string name="autofill_fill">Preencher com o Sixfold</string>
    <string name="autofill_use_passkey">Usar uma chave de acesso do Sixfold</string>
    <string name="code_notification_channel">Código ao vivo</string>
    <string name="code_notification_hide">Ocultar</string>
    <string name="code_notification_next">Próximo: %1$s</string>
    <string name="widget_code_hidden">Oculto</string>
    <string name="widget_description">Toque para ver os códigos das suas contas fixadas.</string>
    <string name="widget_empty">Fixe uma conta no Sixfold</string>
    <string name="widget_name">Códigos fixados</string>
    <string name="widget_show_codes">Mostrar códigos</string>
    <string name="widget_unlock_first">Desbloqueie o celular para ver seus códigos</string>
</resources>
