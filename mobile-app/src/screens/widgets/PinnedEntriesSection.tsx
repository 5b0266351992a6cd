import { useLingui } from '@lingui/react/macro'
import {
  getItemSubtitle,
  getItemTitle,
  type OtpEntry
} from '@sixfold/vault-core/vault/items'
import { MAX_WIDGET_ENTRY_COUNT } from '@sixfold/vault-core/widgets/widgetSettings'
import { useState } from 'react'
import { ItemIcon } from '../../components/ItemIcon'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { PinSheet } from './PinSheet'

export function PinnedEntriesSection({ entries }: { entries: OtpEntry[] }) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const maxCount = MAX_WIDGET_ENTRY_COUNT

  return (
    <>
      <Section
        label={t`Pinned accounts`}
        footnote={
          entries.length === maxCount
            ? t`Only the first ${maxCount} pinned accounts are shown.`
            : undefined
        }
      >
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            leading={<ItemIcon name={getItemTitle(entry)} size={36} />}
            title={getItemTitle(entry)}
            subtitle={getItemSubtitle(entry)}
            isSingleLine
            onPress={() => navigation.navigate('CodeDetail', { id: entry.id })}
          />
        ))}
        <ListRow
          icon="pin-outline"
          title={t`Choose accounts`}
          onPress={() => setIsSheetOpen(true)}
        />
      </Section>
      {isSheetOpen && <PinSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
