import { useEffect, useState } from 'react'
import { reportError } from '../../components/reportError'
import type {
  CredentialProvider,
  ProviderRole,
  ProviderStatus
} from '../../services/credentialProvider'
import { useServices } from '../../stores/scopes'
import { useLifecycleState } from '../../stores/useLifecycleState'

export type ProviderStatuses = Record<ProviderRole, ProviderStatus>

async function readStatuses(
  provider: CredentialProvider
): Promise<ProviderStatuses> {
  return {
    passwords: await provider.getStatus('passwords'),
    passkeys: await provider.getStatus('passkeys')
  }
}

/** `statuses` is null until the system has answered. It is read again when the user returns from the system's settings. */
export function useProviderStatuses() {
  const { credentialProvider } = useServices()
  const isActive = useLifecycleState() === 'active'
  const [statuses, setStatuses] = useState<ProviderStatuses | null>(null)

  useEffect(() => {
    if (isActive)
      readStatuses(credentialProvider).then(setStatuses, reportError)
  }, [credentialProvider, isActive])

  async function openSettings(role: ProviderRole) {
    await credentialProvider.openSettings(role)
    setStatuses(await readStatuses(credentialProvider))
  }

  return { statuses, openSettings }
}
