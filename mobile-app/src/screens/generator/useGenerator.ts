import { generatePassphrase } from '@sixfold/vault-core/passwords/generatePassphrase'
import { generatePassword } from '@sixfold/vault-core/passwords/generatePassword'
import {
  GENERATOR_OPTIONS,
  type GeneratedPassword,
  type GeneratorOptions
} from '@sixfold/vault-core/passwords/generatorOptions'
import type { VaultSession } from '@sixfold/vault-core/vault/VaultSession'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { reportError } from '../../components/reportError'

/** A slider reports every step of a drag. */
const SAVE_DELAY_MS = 300

export interface PasswordGenerator {
  options: GeneratorOptions
  /** Null until the first result. */
  result: GeneratedPassword | null
  changeOptions: (patch: Partial<GeneratorOptions>) => void
  regenerate: () => void
}

/** Generates a password for each change of the options, which the vault remembers. `initialResult` replaces the first. */
export function useGenerator(
  session: VaultSession,
  initialResult: GeneratedPassword | null = null
): PasswordGenerator {
  const [options, setOptions] = useState(() =>
    session.getDocument(GENERATOR_OPTIONS)
  )
  const [result, setResult] = useState(initialResult)
  const [initialResultOptions] = useState(initialResult && options)
  const savedOptions = useRef(options)

  useEffect(() => {
    if (options === initialResultOptions) return undefined
    let isCurrent = true
    generateForMode(session, options).then(
      (generated) => isCurrent && setResult(generated),
      reportError
    )
    return () => {
      isCurrent = false
    }
  }, [session, options, initialResultOptions])

  const saveOptions = useEffectEvent(() => {
    if (options === savedOptions.current) return
    savedOptions.current = options
    session.updateDocument(GENERATOR_OPTIONS, () => options).catch(reportError)
  })
  useEffect(() => {
    const timer = setTimeout(() => saveOptions(), SAVE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [options])
  useEffect(() => () => saveOptions(), [])

  return {
    options,
    result,
    changeOptions: (patch) => setOptions({ ...options, ...patch }),
    // A new object runs the effect again.
    regenerate: () => setOptions({ ...options })
  }
}

async function generateForMode(
  { device }: VaultSession,
  options: GeneratorOptions
): Promise<GeneratedPassword> {
  return options.mode === 'password'
    ? generatePassword(device.crypto, options)
    : generatePassphrase(device.crypto, options)
}
