import { useLingui } from '@lingui/react/macro'
import { IconTile } from '../../components/IconTile'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useAccessNavigation } from '../../navigation/accessNavigation'

/** The places that a vault can be restored from, for onboarding and recovery. */
export function RestoreSourceRows({
  label,
  footnote
}: {
  label?: string
  footnote: string
}) {
  const { t } = useLingui()
  const navigation = useAccessNavigation()
  return (
    <Section label={label} footnote={footnote}>
      <ListRow
        leading={<IconTile icon="file-lock-outline" />}
        title={t`Restore a backup`}
        subtitle={t`With the backup file and its passphrase`}
        onPress={() => navigation.navigate('RestoreFirstVault')}
      />
      <ListRow
        leading={<IconTile icon="cloud-sync-outline" />}
        title={t`Restore from sync`}
        subtitle={t`With your email address and sync key`}
        onPress={() => navigation.navigate('RestoreFromSync')}
      />
    </Section>
  )
}
