<resources>
    <bool name="has_credential_manager">false</bool>
</resources>
