<resources>
    <bool name="has_credential_manager">true</bool>
</resources>
