import { useLingui } from '@lingui/react/macro'
import { signOut } from '@sixfold/vault-core/sync/syncAccount'
import { SYNC_STATE } from '@sixfold/vault-core/sync/syncState'
import { useState } from 'react'
import { Banner } from '../../components/Banner'
import { ConfirmSheet } from '../../components/ConfirmSheet'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useSession } from '../../stores/scopes'
import { useIsSyncUpToDate } from '../../stores/syncStore'
import { useDocument } from '../../stores/vaultHooks'
import { DeleteAccountSheet } from './DeleteAccountSheet'

export function AccountActions() {
  const { t } = useLingui()
  const session = useSession()
  const hasSyncKey = useDocument(SYNC_STATE).syncKey !== null
  const isUpToDate = useIsSyncUpToDate()
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null)
  const closeSheet = () => setOpenSheet(null)
  const [confirmSignOut, isSigningOut] = useAsyncAction(async () => {
    await signOut(session)
    showToast(t`Signed out`)
  })

  return (
    <>
      <Section>
        <ListRow
          isDanger
          title={t`Sign out`}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          isDanger
          title={t`Delete account`}
          onPress={() => setOpenSheet('delete')}
        />
      </Section>
      <ConfirmSheet
        isDanger
        isOpen={openSheet === 'signOut'}
        title={t`Sign out?`}
        message={
          hasSyncKey
            ? t`Your vault stays on this phone and stops syncing. This phone forgets your sync key, so make sure you have a copy.`
            : t`Your vault stays on this phone.`
        }
        confirmLabel={t`Sign out`}
        isLoading={isSigningOut}
        onConfirm={confirmSignOut}
        onClose={closeSheet}
      >
        {hasSyncKey && !isUpToDate && (
          <Banner
            tone="warning"
            message={t`Your latest changes may not have reached your other devices.`}
          />
        )}
      </ConfirmSheet>
      <DeleteAccountSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
      />
    </>
  )
}
