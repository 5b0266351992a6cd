<resources>
    <string name="autofill_fill">Заполнить через Sixfold</string>
    <string name="autofill_use_passkey">Использовать ключ доступа из Sixfold</string>
    <string name="code_notification_channel">Текущий код</string>
    <string name="code_notification_hide">Скрыть</string>
    <string name="code_notification_next">Далее: %1$s</string>
    <string name="widget_code_hidden">Скрыто</string>
    <string name="widget_description">Нажмите, чтобы увидеть коды закреплённых аккаунтов.</string>
    <string name="widget_empty">Закрепите аккаунт в Sixfold</string>
    <string name="widget_name">Закреплённые коды</string>
    <string name="widget_show_codes">Показать коды</string>
    <string name="widget_unlock_first">Разблокируйте телефон, чтобы увидеть коды</string>
</resources>
