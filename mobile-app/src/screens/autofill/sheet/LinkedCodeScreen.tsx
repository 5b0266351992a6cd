import { useLingui } from '@lingui/react/macro'
import { issueCode } from '@sixfold/vault-core/autofill/issueCode'
import type { Requester } from '@sixfold/vault-core/autofill/requester'
import type { Login, OtpEntry } from '@sixfold/vault-core/vault/items'
import { Button } from '../../../components/Button'
import { Card } from '../../../components/Card'
import { LiveCodeRow } from '../../../components/live-code/LiveCodeRow'
import { PageIntro } from '../../../components/PageIntro'
import { useAsyncAction } from '../../../components/useAsyncAction'
import { useSession } from '../../../stores/scopes'
import { useCopySecret } from '../../../stores/useCopySecret'
import { useItemOfType } from '../../../stores/vaultHooks'
import { ItemRow } from '../../items/ItemRow'
import { RequesterCard } from './RequesterCard'
import { SheetScreen } from './SheetScreen'

interface LinkedCodeScreenProps {
  requester: Requester
  login: Login
  entry: OtpEntry
  /** The copy has passed the reveal guard. */
  onCopied: () => Promise<void>
  onSkip: () => void
  onBack: () => void
}

/** A fill closes the sheet, so the login's code is offered as part of it. */
export function LinkedCodeScreen(props: LinkedCodeScreenProps) {
  const { t } = useLingui()
  const session = useSession()
  const copySecret = useCopySecret()
  // The row's "next" button changes an HOTP entry.
  const entry = useItemOfType('otp', props.entry.id) ?? props.entry

  const [copyAndFill, isPending] = useAsyncAction(async () => {
    if (await copySecret(() => issueCode(session, entry)))
      await props.onCopied()
  })

  return (
    <SheetScreen
      onBack={props.onBack}
      footer={
        <>
          <Button
            icon="content-copy"
            label={t`Fill and copy the code`}
            isLoading={isPending}
            onPress={copyAndFill}
          />
          <Button variant="text" label={t`Just fill`} onPress={props.onSkip} />
        </>
      }
    >
      <PageIntro
        title={t`Take your code along`}
        message={t`This login has a two-factor code. Copy it now, and paste it when you’re asked.`}
      />
      <RequesterCard requester={props.requester} />
      <Card>
        <ItemRow item={props.login} />
        <LiveCodeRow entry={entry} />
      </Card>
    </SheetScreen>
  )
}
