<resources>
    <string name="watch_title">الرموز</string>
    <string name="watch_empty">ثبّت حسابًا في Sixfold</string>
    <string name="watch_code_description">‏%1$s، %2$s. الثواني المتبقية: %3$d</string>
</resources>
