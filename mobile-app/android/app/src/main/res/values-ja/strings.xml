<resources>
    <string name="autofill_fill">Sixfoldで入力</string>
    <string name="autofill_use_passkey">Sixfoldのパスキーを使用</string>
    <string name="code_notification_channel">ライブコード</string>
    <string name="code_notification_hide">非表示</string>
    <string name="code_notification_next">次：%1$s</string>
    <string name="widget_code_hidden">非表示</string>
    <string name="widget_description">タップすると、固定したアカウントのコードを表示します。</string>
    <string name="widget_empty">Sixfoldでアカウントを固定</string>
    <string name="widget_name">固定したコード</string>
    <string name="widget_show_codes">コードを表示</string>
    <string name="widget_unlock_first">コードを見るには端末のロックを解除してください</string>
</resources>
