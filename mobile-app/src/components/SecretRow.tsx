import { useLingui } from '@lingui/react/macro'
import { useIdentityChecks } from '../stores/identityStore'
import { useCopySecret } from '../stores/useCopySecret'
import { DetailRow } from './DetailRow'
import { IconButton } from './IconButton'
import { showToast } from './Toast'
import { useAsyncAction } from './useAsyncAction'
import { useTemporaryFlag } from './useTemporaryFlag'

const REVEAL_MS = 120_000

interface SecretRowProps {
  label: string
  value: string
  /** What is shown once revealed, if not `value` itself. */
  displayValue?: string
}

/** A masked detail row whose reveal and copy both pass the reveal guard. */
export function SecretRow({ label, value, displayValue }: SecretRowProps) {
  const { t } = useLingui()
  const { authorizeSecretAccess } = useIdentityChecks()
  const copySecret = useCopySecret()
  const [isRevealed, setIsRevealed] = useTemporaryFlag(value, REVEAL_MS)

  const [toggleReveal] = useAsyncAction(async () => {
    setIsRevealed(
      !isRevealed &&
        (await authorizeSecretAccess(t`Confirm it’s you to reveal`))
    )
  })
  const [copyValue] = useAsyncAction(async () => {
    if (await copySecret(() => value)) showToast(t`Copied`)
  })

  return (
    <DetailRow
      label={label}
      value={displayValue ?? value}
      isMonospace
      isMasked={!isRevealed}
      actions={
        <>
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? t`Hide ${label}` : t`Show ${label}`}
            onPress={toggleReveal}
          />
          <IconButton
            icon="content-copy"
            iconSize={20}
            label={t`Copy ${label}`}
            onPress={copyValue}
          />
        </>
      }
    />
  )
}
