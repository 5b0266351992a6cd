<resources>
    <string name="autofill_fill">التعبئة باستخدام Sixfold</string>
    <string name="autofill_use_passkey">استخدام مفتاح مرور من Sixfold</string>
    <string name="code_notification_channel">رمز مباشر</string>
    <string name="code_notification_hide">إخفاء</string>
    <string name="code_notification_next">التالي: ⁦%1$s⁩</string>
    <string name="widget_code_hidden">مخفي</string>
    <string name="widget_description">اضغط لعرض رموز حساباتك المثبّتة.</string>
    <string name="widget_empty">ثبّت حسابًا في Sixfold</string>
    <string name="widget_name">الرموز المثبّتة</string>
    <string name="widget_show_codes">إظهار الرموز</string>
    <string name="widget_unlock_first">افتح قفل هاتفك لعرض رموزك</string>
</resources>
