<resources>
    <string name="app_name" translatable="false">Sixfold</string>
    <string name="autofill_fill">Fill with Sixfold</string>
    <string name="autofill_use_passkey">Use a passkey from Sixfold</string>
    <string name="code_notification_channel">Live code</string>
    <string name="code_notification_hide">Hide</string>
    <string name="code_notification_next">Next: %1$s</string>
    <string name="widget_code_hidden">Hidden</string>
    <string name="widget_description">Tap to see the codes of your pinned accounts.</string>
    <string name="widget_empty">Pin an account in Sixfold</string>
    <string name="widget_name">Pinned codes</string>
    <string name="widget_show_codes">Show codes</string>
    <string name="widget_unlock_first">Unlock your phone to see your codes</string>
</resources>
