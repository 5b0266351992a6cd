import { useLingui } from '@lingui/react/macro'
import { planLoginSave } from '@sixfold/vault-core/autofill/saveLogin'
import type { SaveTask } from '@sixfold/vault-core/autofill/sheetTask'
import { editItem } from '@sixfold/vault-core/vault/itemOperations'
import type { Login } from '@sixfold/vault-core/vault/items'
import { useState } from 'react'
import { Button } from '../../../components/Button'
import { Card } from '../../../components/Card'
import { PageIntro } from '../../../components/PageIntro'
import { SecretRow } from '../../../components/SecretRow'
import { useAsyncAction } from '../../../components/useAsyncAction'
import { useIsPremium } from '../../../stores/premiumStore'
import { useSession } from '../../../stores/scopes'
import { ItemRow } from '../../items/ItemRow'
import { NewLoginScreen } from './NewLoginScreen'
import { NoticeScreen } from './NoticeScreen'
import { PremiumNotice } from './PremiumNotice'
import { useSendReply } from './replyContext'
import { RequesterCard } from './RequesterCard'
import { SheetScreen } from './SheetScreen'

export function SaveLoginScreen({ task }: { task: SaveTask }) {
  const { t } = useLingui()
  const { requester, credentials } = task
  const session = useSession()
  const sendReply = useSendReply()
  const isPremium = useIsPremium()
  const [plan] = useState(() =>
    planLoginSave(session.items.listItems('login'), requester, credentials)
  )
  const [isSavingAsNew, setIsSavingAsNew] = useState(false)

  if (plan.action === 'none') {
    const { title } = plan.login
    return (
      <NoticeScreen
        icon="check"
        title={t`Already saved`}
        message={t`${title} in your vault has this password.`}
        reply={{ kind: 'saved' }}
      />
    )
  }
  if (plan.action === 'update' && !isSavingAsNew) {
    return (
      <UpdatePasswordScreen
        task={task}
        login={plan.login}
        onSaveAsNew={isPremium ? () => setIsSavingAsNew(true) : undefined}
      />
    )
  }
  if (!isPremium) return <PremiumNotice />
  return (
    <NewLoginScreen
      requester={requester}
      submitted={credentials}
      submitLabel={t`Save`}
      onSaved={() => sendReply({ kind: 'saved' })}
      onBack={isSavingAsNew ? () => setIsSavingAsNew(false) : undefined}
    />
  )
}

interface UpdatePasswordScreenProps {
  task: SaveTask
  login: Login
  onSaveAsNew?: () => void
}

function UpdatePasswordScreen({
  task,
  login,
  onSaveAsNew
}: UpdatePasswordScreenProps) {
  const { t } = useLingui()
  const session = useSession()
  const sendReply = useSendReply()
  const { password } = task.credentials

  const [updatePassword, isSaving] = useAsyncAction(async () => {
    await editItem(session, login, { password })
    sendReply({ kind: 'saved' })
  })

  return (
    <SheetScreen
      footer={
        <>
          <Button
            label={t`Update password`}
            isLoading={isSaving}
            onPress={updatePassword}
          />
          {onSaveAsNew && (
            <Button
              variant="text"
              label={t`Save as a new login`}
              onPress={onSaveAsNew}
            />
          )}
        </>
      }
    >
      <PageIntro
        title={t`Update this password?`}
        message={t`The one that it replaces stays under Earlier passwords.`}
      />
      <RequesterCard requester={task.requester} />
      <Card>
        <ItemRow item={login} />
        <SecretRow label={t`New password`} value={password} />
      </Card>
    </SheetScreen>
  )
}
