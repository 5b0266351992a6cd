<resources>
    <string name="watch_title">コード</string>
    <string name="watch_empty">Sixfoldでアカウントを固定</string>
    <string name="watch_code_description">%1$s、%2$s。残り%3$d秒</string>
</resources>
