<resources>
    <string name="app_name" translatable="false">Sixfold</string>
    <string name="watch_title">Codes</string>
    <string name="watch_empty">Pin an account in Sixfold</string>
    <string name="watch_code_description">%1$s, %2$s. Seconds left: %3$d</string>
</resources>
