<resources>
    <string name="autofill_fill">Sixfold로 입력</string>
    <string name="autofill_use_passkey">Sixfold의 패스키 사용</string>
    <string name="code_notification_channel">실시간 코드</string>
    <string name="code_notification_hide">숨기기</string>
    <string name="code_notification_next">다음: %1$s</string>
    <string name="widget_code_hidden">숨겨짐</string>
    <string name="widget_description">탭하여 고정된 계정의 코드를 확인하세요.</string>
    <string name="widget_empty">Sixfold에서 계정을 고정하세요</string>
    <string name="widget_name">고정된 코드</string>
    <string name="widget_show_codes">코드 보기</string>
    <string name="widget_unlock_first">코드를 보려면 휴대폰을 잠금 해제하세요</string>
</resources>
