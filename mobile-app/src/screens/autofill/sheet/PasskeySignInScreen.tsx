import { useLingui } from '@lingui/react/macro'
import { findMatchingLogins } from '@sixfold/vault-core/autofill/matchItems'
import type { AssertionTask } from '@sixfold/vault-core/autofill/sheetTask'
import {
  findAllowedPasskeys,
  signAssertion
} from '@sixfold/vault-core/passkeys/authenticator'
import type { Passkey } from '@sixfold/vault-core/vault/items'
import { useState } from 'react'
import { Button } from '../../../components/Button'
import { Card } from '../../../components/Card'
import { IconTile } from '../../../components/IconTile'
import { ItemIcon } from '../../../components/ItemIcon'
import { ChoiceRow, ListRow } from '../../../components/ListRow'
import { PageIntro } from '../../../components/PageIntro'
import { useAsyncAction } from '../../../components/useAsyncAction'
import { useIdentityChecks } from '../../../stores/identityStore'
import { useServices } from '../../../stores/scopes'
import { useItems } from '../../../stores/vaultHooks'
import { formatCreationDate } from '../../passkeys/formatCreationDate'
import { FillLoginScreen } from './FillLoginScreen'
import { NoticeScreen } from './NoticeScreen'
import { useSendReply } from './replyContext'
import { SheetScreen } from './SheetScreen'
import { useTappedSuggestion } from './useTappedSuggestion'

export function PasskeySignInScreen({ task }: { task: AssertionTask }) {
  const { t } = useLingui()
  const { rpId: siteName, passwordTask } = task
  const { crypto } = useServices()
  const sendReply = useSendReply()
  const { authorizeSecretAccess } = useIdentityChecks()
  const logins = useItems('login')
  const passkeys = findAllowedPasskeys(useItems('passkey'), task)
  const [selectedId, setSelectedId] = useState(task.itemId)
  const selectedPasskey =
    passkeys.find(({ id }) => id === selectedId) ?? passkeys[0]
  // A page that offers both sends a passkey request, also to a user who has only a password.
  const [isUsingPassword, setIsUsingPassword] = useState(
    () =>
      passkeys.length === 0 &&
      passwordTask !== null &&
      findMatchingLogins(logins, passwordTask.requester).length > 0
  )

  const [signIn, isSigning] = useAsyncAction(async (passkey: Passkey) => {
    if (!(await authorizeSecretAccess(t`Confirm it’s you to sign in`))) return
    sendReply({
      kind: 'assertion',
      credential: signAssertion(crypto, passkey, task)
    })
  })
  useTappedSuggestion(task.itemId, passkeys, signIn)

  if (isUsingPassword && passwordTask) {
    return (
      <FillLoginScreen
        task={passwordTask}
        onBack={selectedPasskey && (() => setIsUsingPassword(false))}
      />
    )
  }

  const passwordButton = passwordTask && (
    <Button
      variant={selectedPasskey ? 'text' : 'primary'}
      label={t`Use a password instead`}
      onPress={() => setIsUsingPassword(true)}
    />
  )
  if (!selectedPasskey) {
    return (
      <NoticeScreen
        icon="account-key-outline"
        tone="neutral"
        title={t`No passkey for this sign-in`}
        message={t`Sign in to ${siteName} another way, then add a passkey in its security settings.`}
        reply={{ kind: 'cancel', reason: 'notFound' }}
        action={passwordButton}
      />
    )
  }
  return (
    <SheetScreen
      footer={
        <>
          <Button
            label={t`Sign in`}
            isLoading={isSigning}
            onPress={() => signIn(selectedPasskey)}
          />
          {passwordButton}
        </>
      }
    >
      <PageIntro
        picture={<IconTile icon="account-key-outline" size={56} />}
        title={t`Sign in with a passkey`}
        message={t`${siteName} is asking who you are.`}
      />
      <Card>
        {passkeys.map((passkey) => {
          const content = {
            leading: <ItemIcon name={siteName} domain={siteName} />,
            title: passkey.userName || siteName,
            subtitle: formatCreationDate(passkey)
          }
          return passkeys.length === 1 ? (
            <ListRow key={passkey.id} {...content} />
          ) : (
            <ChoiceRow
              key={passkey.id}
              {...content}
              isSelected={passkey === selectedPasskey}
              onPress={() => setSelectedId(passkey.id)}
            />
          )
        })}
      </Card>
    </SheetScreen>
  )
}
