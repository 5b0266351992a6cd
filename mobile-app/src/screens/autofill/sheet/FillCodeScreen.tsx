import { useLingui } from '@lingui/react/macro'
import { createCodeReply } from '@sixfold/vault-core/autofill/formValues'
import { issueCode } from '@sixfold/vault-core/autofill/issueCode'
import { findMatchingCodes } from '@sixfold/vault-core/autofill/matchItems'
import type { FillTask } from '@sixfold/vault-core/autofill/sheetTask'
import type { OtpEntry } from '@sixfold/vault-core/vault/items'
import { useState } from 'react'
import { EmptyState } from '../../../components/EmptyState'
import { StackIllustration } from '../../../components/StackIllustration'
import { useAsyncAction } from '../../../components/useAsyncAction'
import { useIdentityChecks } from '../../../stores/identityStore'
import { useSession } from '../../../stores/scopes'
import { useItems } from '../../../stores/vaultHooks'
import { ItemPicker } from './ItemPicker'
import { MismatchSheet } from './MismatchSheet'
import { useSendReply } from './replyContext'
import { SheetScreen } from './SheetScreen'
import { useTappedSuggestion } from './useTappedSuggestion'

export function FillCodeScreen({ task }: { task: FillTask }) {
  const { t } = useLingui()
  const { requester, form } = task
  const session = useSession()
  const sendReply = useSendReply()
  const { authorizeSecretAccess } = useIdentityChecks()
  const [mismatchedEntry, setMismatchedEntry] = useState<OtpEntry | null>(null)
  const matchedIds = findMatchingCodes(session.items, requester).map(
    ({ id }) => id
  )
  const entries = useItems('otp')
  const matches = entries.filter(({ id }) => matchedIds.includes(id))

  const [fillCode] = useAsyncAction(async (entry: OtpEntry) => {
    setMismatchedEntry(null)
    if (await authorizeSecretAccess(t`Confirm it’s you to fill`))
      sendReply(createCodeReply(form, await issueCode(session, entry)))
  })
  useTappedSuggestion(task.itemId, matches, fillCode)

  return (
    <SheetScreen title={t`Choose a code`} isScrollable={false}>
      <ItemPicker
        type="otp"
        items={entries}
        requester={requester}
        matches={matches}
        searchLabel={t`Search your codes`}
        othersLabel={t`Other codes`}
        emptyState={
          <EmptyState
            illustration={<StackIllustration icon="timer-lock-outline" />}
            title={t`No accounts yet`}
            message={t`Add a two-factor account in the Sixfold app, and its code appears here.`}
          />
        }
        onChoose={(entry, isMatch) =>
          isMatch ? fillCode(entry) : setMismatchedEntry(entry)
        }
      />
      {mismatchedEntry && (
        <MismatchSheet
          item={mismatchedEntry}
          requester={requester}
          onConfirm={() => fillCode(mismatchedEntry)}
          onClose={() => setMismatchedEntry(null)}
        />
      )}
    </SheetScreen>
  )
}
