import { useLingui } from '@lingui/react/macro'
import type { MigrationScan } from '@sixfold/vault-core/importers/migrationScan'
import { StyleSheet, View } from 'react-native'
import { Badge } from '../../components/Badge'
import { Text } from '../../components/Text'
import { useAnnouncement } from '../../components/useAnnouncement'
import { spacing } from '../../theme'
import { EXPORT_INSTRUCTIONS } from './sourceGuides'

const MAX_BADGE_COUNT = 30

export function ScanProgress({ scan }: { scan: MigrationScan | null }) {
  const { t } = useLingui()
  if (!scan) {
    return (
      <View style={styles.container}>
        <Text variant="header" isCentered>{t`In Google Authenticator`}</Text>
        <Text color="textMuted" isCentered>
          {t(EXPORT_INSTRUCTIONS.googleAuthenticator)}
        </Text>
      </View>
    )
  }

  return <ScannedCodes scan={scan} />
}

function ScannedCodes({ scan }: { scan: MigrationScan }) {
  const { t } = useLingui()
  const totalCount = scan.uris.length
  const scannedCount = scan.uris.filter(Boolean).length
  const nextNumber = scan.uris.indexOf(null) + 1
  const progressText = t`${scannedCount} of ${totalCount} scanned`
  useAnnouncement(progressText)
  return (
    <View style={styles.container}>
      <Text variant="header" isCentered>
        {progressText}
      </Text>
      {totalCount <= MAX_BADGE_COUNT && (
        <View aria-hidden style={styles.badges}>
          {scan.uris.map((uri, index) => (
            <Badge
              key={index}
              label={String(index + 1)}
              tone={uri ? 'solid' : 'neutral'}
            />
          ))}
        </View>
      )}
      <Text
        color="textMuted"
        isCentered
      >{t`Now show code ${nextNumber}. Any order works.`}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 310,
    alignSelf: 'center',
    gap: spacing.sm
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm
  }
})
