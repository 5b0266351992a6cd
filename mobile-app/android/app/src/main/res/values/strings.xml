<resources>
    <string name="app_name">Sixfold</string>
    <string name="autofill_fill">Fill with Sixfold</string>
    <string name="autofill_use_passkey">Use a passkey from Sixfold</string>
</resources>
