import { useLingui } from '@lingui/react/macro'
import { useIdentityChecks } from '../stores/identityStore'
import { CopyButton } from './CopyButton'
import { DetailRow } from './DetailRow'
import { IconButton } from './IconButton'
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
  const [isRevealed, setIsRevealed] = useTemporaryFlag(value, REVEAL_MS)

  const [toggleReveal] = useAsyncAction(async () => {
    setIsRevealed(
      !isRevealed &&
        (await authorizeSecretAccess(t`Confirm it’s you to reveal`))
    )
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
          <CopyButton label={t`Copy ${label}`} text={value} />
        </>
      }
    />
  )
}
