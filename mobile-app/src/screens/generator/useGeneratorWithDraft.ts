import { useRoute } from '@react-navigation/native'
import type { GeneratedPassword } from '@sixfold/vault-core/passwords/generatorOptions'
import { useDraftSource, useRestoredDraft } from '../../stores/draftStore'
import { useSession } from '../../stores/scopes'
import { useGenerator, type PasswordGenerator } from './useGenerator'

/** Keeps the password across a lock, which can happen while the user enters it on a website. */
export function useGeneratorWithDraft(): PasswordGenerator {
  const draftKey = useRoute().key
  const generator = useGenerator(
    useSession(),
    useRestoredDraft<GeneratedPassword>(draftKey)
  )
  useDraftSource(draftKey, () => generator.result)
  return generator
}
