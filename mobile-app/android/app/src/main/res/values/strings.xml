<resources>
    <string name="app_name">Sixfold</string>
</resources>
