import { useLingui } from '@lingui/react/macro'
import { createLoginReply } from '@sixfold/vault-core/autofill/formValues'
import {
  findLinkedCode,
  findMatchingLogins
} from '@sixfold/vault-core/autofill/matchItems'
import { linkLoginToApp } from '@sixfold/vault-core/autofill/saveLogin'
import type { FillTask } from '@sixfold/vault-core/autofill/sheetTask'
import type { Login, OtpEntry } from '@sixfold/vault-core/vault/items'
import { useMemo, useState } from 'react'
import { Button } from '../../../components/Button'
import { EmptyState } from '../../../components/EmptyState'
import { StackIllustration } from '../../../components/StackIllustration'
import { useAsyncAction } from '../../../components/useAsyncAction'
import { useIdentityChecks } from '../../../stores/identityStore'
import { useIsPremium } from '../../../stores/premiumStore'
import { useSession } from '../../../stores/scopes'
import { useItems } from '../../../stores/vaultHooks'
import { ItemPicker } from './ItemPicker'
import { LinkedCodeScreen } from './LinkedCodeScreen'
import { MismatchSheet } from './MismatchSheet'
import { NewLoginScreen } from './NewLoginScreen'
import { useSendReply } from './replyContext'
import { SheetScreen } from './SheetScreen'
import { useTappedSuggestion } from './useTappedSuggestion'

interface Choice {
  login: Login
  shouldLink: boolean
}

type Step =
  | { name: 'list' | 'newLogin' }
  | { name: 'mismatch'; login: Login }
  | { name: 'linkedCode'; choice: Choice; entry: OtpEntry }

interface FillLoginScreenProps {
  task: FillTask
  onBack?: () => void
}

export function FillLoginScreen({ task, onBack }: FillLoginScreenProps) {
  const { t } = useLingui()
  const { requester, form } = task
  const session = useSession()
  const sendReply = useSendReply()
  const isPremium = useIsPremium()
  const { authorizeSecretAccess } = useIdentityChecks()
  const logins = useItems('login')
  const matches = useMemo(
    () => findMatchingLogins(logins, requester),
    [logins, requester]
  )
  const [step, setStep] = useState<Step>({ name: 'list' })
  const showList = () => setStep({ name: 'list' })

  /** The caller has passed the reveal guard. */
  async function fillLogin({ login, shouldLink }: Choice) {
    if (shouldLink && requester.kind === 'app')
      await linkLoginToApp(session, login.id, requester.app)
    sendReply(createLoginReply(form, login, { isNew: false }))
  }

  const [authorizeAndFill] = useAsyncAction(async (choice: Choice) => {
    if (await authorizeSecretAccess(t`Confirm it’s you to fill`))
      await fillLogin(choice)
  })

  function chooseLogin(login: Login, shouldLink = false) {
    const choice = { login, shouldLink }
    const entry = findLinkedCode(session.items, login)
    setStep(entry ? { name: 'linkedCode', choice, entry } : { name: 'list' })
    if (!entry) authorizeAndFill(choice)
  }
  useTappedSuggestion(task.itemId, matches, chooseLogin)

  if (step.name === 'newLogin') {
    return (
      <NewLoginScreen
        requester={requester}
        submitLabel={t`Save and fill`}
        onSaved={(credentials) =>
          sendReply(createLoginReply(form, credentials, { isNew: true }))
        }
        onBack={showList}
      />
    )
  }
  if (step.name === 'linkedCode') {
    return (
      <LinkedCodeScreen
        requester={requester}
        login={step.choice.login}
        entry={step.entry}
        onCopied={() => fillLogin(step.choice)}
        onSkip={() => authorizeAndFill(step.choice)}
        onBack={showList}
      />
    )
  }
  return (
    <SheetScreen
      title={t`Choose a login`}
      isScrollable={false}
      onBack={onBack}
      footer={
        isPremium && (
          <Button
            variant={matches.length > 0 ? 'secondary' : 'primary'}
            icon="plus"
            label={t`New login`}
            onPress={() => setStep({ name: 'newLogin' })}
          />
        )
      }
    >
      <ItemPicker
        type="login"
        items={logins}
        requester={requester}
        matches={matches}
        searchLabel={t`Search your logins`}
        othersLabel={t`Other logins`}
        emptyState={
          <EmptyState
            illustration={<StackIllustration icon="form-textbox-password" />}
            title={t`No logins yet`}
            message={t`The logins that you save in Sixfold appear here, ready to fill.`}
          />
        }
        onChoose={(login, isMatch) =>
          isMatch ? chooseLogin(login) : setStep({ name: 'mismatch', login })
        }
      />
      {step.name === 'mismatch' && (
        <MismatchSheet
          item={step.login}
          requester={requester}
          onConfirm={(shouldLink) => chooseLogin(step.login, shouldLink)}
          onClose={showList}
        />
      )}
    </SheetScreen>
  )
}
