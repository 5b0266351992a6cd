CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE
);

CREATE TABLE vaults (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  etag uuid NOT NULL,
  sync_token_hash bytea NOT NULL,
  blob bytea NOT NULL
);

-- Ciphertext does not compress.
ALTER TABLE vaults ALTER COLUMN blob SET STORAGE EXTERNAL;

CREATE TABLE subscriptions (
  store text NOT NULL CHECK (store IN ('app_store', 'app_store_sandbox', 'google_play')),
  transaction_id text NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  is_active boolean NOT NULL,
  expires_at timestamptz,
  next_check_at timestamptz NOT NULL,
  PRIMARY KEY (store, transaction_id)
);

CREATE INDEX subscriptions_account_id_index ON subscriptions (account_id);
CREATE INDEX subscriptions_next_check_at_index ON subscriptions (next_check_at);

CREATE TABLE sign_in_codes (
  email_hmac bytea PRIMARY KEY,
  code_hmac bytea NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limits (
  key_hmac bytea PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE jobs (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('delete_account')),
  run_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, kind)
);
