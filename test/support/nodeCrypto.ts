import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  pbkdf2,
  randomBytes,
  scrypt
} from 'node:crypto'
import { argon2id } from 'hash-wasm'
import { createCryptoAdapter } from '../../mobile-app/src/adapters/cryptoAdapter'

/** The adapter that ships, over node:crypto. Node 20 has no Argon2, so hash-wasm supplies it. */
export const nodeCrypto = createCryptoAdapter({
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  pbkdf2,
  randomBytes,
  scrypt,
  argon2(_algorithm, parameters, callback) {
    argon2id({
      password: parameters.message,
      salt: parameters.nonce,
      memorySize: parameters.memory,
      iterations: parameters.passes,
      parallelism: parameters.parallelism,
      hashLength: parameters.tagLength,
      outputType: 'binary'
    }).then(
      (key) => callback(null, key),
      (error: Error) => callback(error)
    )
  }
})
