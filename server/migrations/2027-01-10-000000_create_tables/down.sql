DROP TABLE jobs, rate_limits, sign_in_codes, subscriptions, vaults, accounts;
