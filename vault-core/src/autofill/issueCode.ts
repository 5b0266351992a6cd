import { generateCode } from '../otp/generateCode'
import type { OtpEntry } from '../vault/items'
import { incrementCounter } from '../vault/otpOperations'
import type { VaultSession } from '../vault/VaultSession'

/** The code to fill now. An HOTP code is valid once, so its next counter is saved first. */
export async function issueCode(
  session: VaultSession,
  entry: OtpEntry
): Promise<string> {
  if (entry.otpType === 'hotp') await incrementCounter(session, entry.id)
  const { crypto, clock } = session.device
  session.cipher.assertUsable()
  const counter = session.getRecord(entry.id)?.counter ?? entry.counter
  return generateCode(crypto, { ...entry, counter }, clock.getTime())
}
