import { useLingui } from '@lingui/react/macro'
import {
  encodePairingCode,
  formatSyncKey,
  splitSyncKey,
  type SyncKey
} from '@sixfold/vault-core/sync/syncKey'
import { SYNC_STATE } from '@sixfold/vault-core/sync/syncState'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { QrCode } from '../../components/QrCode'
import { Text } from '../../components/Text'
import { showToast } from '../../components/Toast'
import { useAsyncAction } from '../../components/useAsyncAction'
import { useCopySecret } from '../../stores/useCopySecret'
import { useDocument } from '../../stores/vaultHooks'
import { spacing } from '../../theme'

interface SyncKeyCardProps {
  syncKey: SyncKey
  qrCodeSize?: number
}

/** The key as a QR code and as text. */
export function SyncKeyCard({ syncKey, qrCodeSize = 132 }: SyncKeyCardProps) {
  const { t } = useLingui()
  const email = useDocument(SYNC_STATE).email ?? ''
  const copySecret = useCopySecret()
  const [copyKey] = useAsyncAction(async () => {
    if (await copySecret(() => formatSyncKey(syncKey)))
      showToast(t`Sync key copied`)
  })
  const groups = splitSyncKey(syncKey)
  const spelledKey = groups.map((group) => group.split('').join(' ')).join(', ')

  return (
    <Card isPadded style={styles.card}>
      <QrCode
        value={encodePairingCode({ syncKey, email })}
        label={t`QR code of your sync key`}
        size={qrCodeSize}
      />
      <Text
        variant="mono"
        isCentered
        aria-label={t`Sync key: ${spelledKey}`}
        style={styles.key}
      >
        {`${groups.slice(0, 4).join(' ')}\n${groups.slice(4).join(' ')}`}
      </Text>
      <Button
        isCompact
        variant="text"
        icon="content-copy"
        label={t`Copy key`}
        onPress={copyKey}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: 20, paddingBottom: spacing.sm },
  key: {
    paddingTop: spacing.sm,
    fontSize: 20,
    lineHeight: 28,
    writingDirection: 'ltr'
  }
})
