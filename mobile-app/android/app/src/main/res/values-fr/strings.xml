<resources>
    <string name="autofill_fill">Remplir avec Sixfold</string>
    <string name="autofill_use_passkey">Utiliser une clé d’accès de Sixfold</string>
    <string name="code_notification_channel">Code en direct</string>
    <string name="code_notification_hide">Masquer</string>
    <string name="code_notification_next">Suivant : %1$s</string>
    <string name="widget_code_hidden">Masqué</string>
    <string name="widget_description">Touchez pour voir les codes de vos comptes épinglés.</string>
    <string name="widget_empty">Épinglez un compte dans Sixfold</string>
    <string name="widget_name">Codes épinglés</string>
    <string name="widget_show_codes">Afficher les codes</string>
    <string name="widget_unlock_first">Déverrouillez votre téléphone pour voir vos codes</string>
</resources>
