// Linux has no CryptoKit, so main.swift computes its HMAC with OpenSSL.
#include <openssl/evp.h>
#include <openssl/hmac.h>
