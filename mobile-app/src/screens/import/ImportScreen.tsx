import { useLingui } from '@lingui/react/macro'
import {
  AUTHENTICATOR_SOURCES,
  PASSWORD_MANAGER_SOURCES,
  type ImportSource
} from '@sixfold/vault-core/importers/sources'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { IconTile } from '../../components/IconTile'
import { ItemIcon } from '../../components/ItemIcon'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { spacing } from '../../theme'
import { EXPORT_INSTRUCTIONS, getSourceName } from './sourceGuides'
import { useChooseFile } from './usePickedFile'

export function ImportScreen() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const [chooseFile, isChoosing] = useChooseFile('import')
  const [guideSource, setGuideSource] = useState<ImportSource | null>(null)
  const openScanner = () => navigation.navigate('ScanTransfer')

  function renderSourceRow(source: ImportSource) {
    const name = getSourceName(source)
    const isFormat = source === 'uriList' || source === 'credentialExchange'
    return (
      <ListRow
        key={source}
        leading={
          isFormat ? (
            <IconTile icon="file-document-outline" />
          ) : (
            <ItemIcon name={name} size={36} />
          )
        }
        title={name}
        onPress={() => setGuideSource(source)}
      />
    )
  }

  function continueFromGuide() {
    setGuideSource(null)
    if (guideSource === 'googleAuthenticator') openScanner()
    else chooseFile()
  }

  return (
    <Screen
      title={t`Import`}
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            icon="file-outline"
            label={t`Choose a file`}
            isLoading={isChoosing}
            onPress={chooseFile}
          />
          <Button
            variant="text"
            icon="qrcode-scan"
            label={t`Scan transfer codes`}
            onPress={openScanner}
          />
        </>
      }
    >
      <Text color="textMuted" style={styles.introduction}>
        {t`Choose an export and Sixfold recognises the app. Not exported yet? Tap your app to see how.`}
      </Text>
      <Section label={t`Authenticators`}>
        {AUTHENTICATOR_SOURCES.map(renderSourceRow)}
      </Section>
      <Section
        label={t`Password managers and browsers`}
        footnote={t`The file is read on this phone and is never uploaded.`}
      >
        {PASSWORD_MANAGER_SOURCES.map(renderSourceRow)}
      </Section>
      {guideSource && (
        <Sheet
          isOpen
          title={getSourceName(guideSource)}
          message={t(EXPORT_INSTRUCTIONS[guideSource])}
          onClose={() => setGuideSource(null)}
        >
          <Button
            label={
              guideSource === 'googleAuthenticator'
                ? t`Scan the codes`
                : t`Choose the file`
            }
            onPress={continueFromGuide}
          />
        </Sheet>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs }
})
