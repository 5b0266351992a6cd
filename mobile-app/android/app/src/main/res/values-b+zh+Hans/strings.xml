<resources>
    <string name="autofill_fill">使用 Sixfold 填充</string>
    <string name="autofill_use_passkey">使用 Sixfold 中的通行密钥</string>
    <string name="code_notification_channel">实时验证码</string>
    <string name="code_notification_hide">隐藏</string>
    <string name="code_notification_next">下个：%1$s</string>
    <string name="widget_code_hidden">已隐藏</string>
    <string name="widget_description">轻点查看置顶账户的验证码。</string>
    <string name="widget_empty">在 Sixfold 中置顶账户</string>
    <string name="widget_name">置顶验证码</string>
    <string name="widget_show_codes">显示验证码</string>
    <string name="widget_unlock_first">解锁手机以查看验证码</string>
</resources>
