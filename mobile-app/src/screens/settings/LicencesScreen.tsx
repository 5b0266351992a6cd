import { useLingui } from '@lingui/react/macro'
import { FlashList } from '@shopify/flash-list'
import { useEffect, useState } from 'react'
import { CardSegment } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { reportError } from '../../components/reportError'
import { Screen } from '../../components/Screen'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { spacing } from '../../theme'

interface LicenceNotice {
  name: string
  licence: string
  text: string
}

export function LicencesScreen() {
  const { t } = useLingui()
  const [notices, setNotices] = useState<LicenceNotice[]>([])
  const [openNotice, setOpenNotice] = useState<LicenceNotice | null>(null)

  useEffect(() => {
    import('./licences.generated').then(
      (module) => setNotices(module.licenceNotices),
      reportError
    )
  }, [])

  return (
    <Screen
      title={t`Open-source licences`}
      isScrollable={false}
      onBack={useVaultNavigation().goBack}
    >
      <FlashList
        data={notices}
        keyExtractor={(notice) => notice.name}
        contentContainerStyle={{ paddingVertical: spacing.sm }}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === notices.length - 1}
          >
            <ListRow
              title={item.name}
              subtitle={item.licence}
              onPress={() => setOpenNotice(item)}
            />
          </CardSegment>
        )}
      />
      <Sheet
        isOpen={openNotice !== null}
        title={openNotice?.name ?? ''}
        onClose={() => setOpenNotice(null)}
      >
        <Text variant="caption" color="textMuted">
          {openNotice?.text}
        </Text>
      </Sheet>
    </Screen>
  )
}
