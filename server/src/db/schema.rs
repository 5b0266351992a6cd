diesel::table! {
    accounts (id) {
        id -> Uuid,
        email -> Text,
    }
}

diesel::table! {
    jobs (account_id, kind) {
        account_id -> Uuid,
        kind -> Text,
        run_at -> Timestamptz,
    }
}

diesel::table! {
    rate_limits (key_hmac) {
        key_hmac -> Bytea,
        request_count -> Int4,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    sign_in_codes (email_hmac) {
        email_hmac -> Bytea,
        code_hmac -> Bytea,
        attempt_count -> Int4,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    subscriptions (store, transaction_id) {
        store -> Text,
        transaction_id -> Text,
        account_id -> Uuid,
        is_active -> Bool,
        expires_at -> Nullable<Timestamptz>,
        next_check_at -> Timestamptz,
    }
}

diesel::table! {
    vaults (account_id) {
        account_id -> Uuid,
        etag -> Uuid,
        sync_token_hash -> Bytea,
        blob -> Bytea,
    }
}

diesel::joinable!(jobs -> accounts (account_id));
diesel::joinable!(subscriptions -> accounts (account_id));
diesel::joinable!(vaults -> accounts (account_id));

diesel::allow_tables_to_appear_in_same_query!(accounts, jobs, subscriptions, vaults);
