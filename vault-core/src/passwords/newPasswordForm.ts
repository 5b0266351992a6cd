import { z } from 'zod'
import { MIN_MASTER_PASSWORD_BITS } from './strength'

export interface NewPasswordValues {
  password: string
  confirmation: string
}

/** The estimator is a parameter so that its dictionaries load only when a password is checked. */
export function createNewPasswordSchema(
  estimateEntropy: (password: string) => Promise<number>
) {
  return z
    .object({
      password: z
        .string()
        .refine(
          async (password) =>
            (await estimateEntropy(password)) >= MIN_MASTER_PASSWORD_BITS,
          'weak_password'
        ),
      confirmation: z.string()
    })
    .refine((values) => values.password === values.confirmation, {
      path: ['confirmation'],
      message: 'password_mismatch'
    })
}
