<resources>
    <string name="watch_title">验证码</string>
    <string name="watch_empty">在 Sixfold 中置顶账户</string>
    <string name="watch_code_description">%1$s，%2$s。剩余 %3$d 秒</string>
</resources>
