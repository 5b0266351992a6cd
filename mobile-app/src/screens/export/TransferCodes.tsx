import { useLingui } from '@lingui/react/macro'
import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { ButtonRow } from '../../components/ButtonRow'
import { QrCode } from '../../components/QrCode'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import { useAndroidBack } from '../../components/useAndroidBack'
import { spacing } from '../../theme'

const MAX_QR_SIZE = 320
/** The screen margins and the code's quiet zone. */
const HORIZONTAL_INSET = 80

export function TransferCodes({
  uris,
  onClose
}: {
  uris: string[]
  onClose: () => void
}) {
  const { t } = useLingui()
  const { width } = useWindowDimensions()
  const [index, setIndex] = useState(0)
  useAndroidBack(onClose)
  const codeNumber = index + 1
  const codeCount = uris.length
  const position = t`Code ${codeNumber} of ${codeCount}`

  return (
    <Screen
      title={t`Transfer QR codes`}
      onClose={onClose}
      contentStyle={styles.content}
      footer={
        <ButtonRow>
          {index > 0 && (
            <Button
              variant="secondary"
              label={t`Previous`}
              onPress={() => setIndex(index - 1)}
            />
          )}
          {codeNumber < codeCount ? (
            <Button label={t`Next`} onPress={() => setIndex(index + 1)} />
          ) : (
            <Button label={t`Done`} onPress={onClose} />
          )}
        </ButtonRow>
      }
    >
      <QrCode
        value={uris[index]!}
        label={position}
        size={Math.min(width - HORIZONTAL_INSET, MAX_QR_SIZE)}
      />
      <View style={styles.caption}>
        <Text variant="header" isCentered>
          {position}
        </Text>
        <Text
          color="textMuted"
          isCentered
        >{t`In Google Authenticator, tap Transfer accounts, then Import accounts.`}</Text>
      </View>
      <Banner
        tone="warning"
        message={t`Anyone who scans or photographs this can generate your codes.`}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
  caption: { gap: spacing.sm }
})
