<resources>
    <string name="watch_title">코드</string>
    <string name="watch_empty">Sixfold에서 계정을 고정하세요</string>
    <string name="watch_code_description">%1$s, %2$s. %3$d초 남음</string>
</resources>
