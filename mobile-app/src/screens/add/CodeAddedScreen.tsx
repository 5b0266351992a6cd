import { useLingui } from '@lingui/react/macro'
import { getItemTitle, type OtpEntry } from '@sixfold/vault-core/vault/items'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { IconTile } from '../../components/IconTile'
import { CodeNotice } from '../../components/live-code/CodeNotice'
import { CodeText } from '../../components/live-code/CodeText'
import { CountdownRing } from '../../components/live-code/CountdownRing'
import { NextCodeButton } from '../../components/live-code/NextCodeButton'
import { useLiveCode } from '../../components/live-code/useLiveCode'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useItemOfType } from '../../stores/vaultHooks'
import { spacing } from '../../theme'
import { useCodeFontSize } from '../codes/useCodeFontSize'
import { ItemRow } from '../items/ItemRow'
import { MissingItemScreen } from '../items/MissingItemScreen'

const RESERVED_WIDTH = 72
const MAX_CODE_FONT_SIZE = 46

/** The website asks for the first code next, so it is shown straight after saving. */
export function CodeAddedScreen() {
  const entry = useItemOfType('otp', useRouteParams<'CodeAdded'>().id)
  return entry ? <FirstCode entry={entry} /> : <MissingItemScreen />
}

function FirstCode({ entry }: { entry: OtpEntry }) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const liveCode = useLiveCode(entry)
  const { code, isExpiring, copyCode } = liveCode
  const fontSize = useCodeFontSize(
    entry.digits,
    RESERVED_WIDTH,
    MAX_CODE_FONT_SIZE
  )
  const title = getItemTitle(entry)

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          <Button icon="content-copy" label={t`Copy code`} onPress={copyCode} />
          <Button variant="text" label={t`Done`} onPress={navigation.goBack} />
        </>
      }
    >
      <View style={styles.heading}>
        <IconTile icon="check-bold" size={64} />
        <Text role="heading" variant="title" isCentered style={styles.title}>
          {t`Account added`}
        </Text>
        <Text color="textMuted" isCentered>
          {t`Enter this code at ${title} to finish turning on two-factor sign-in.`}
        </Text>
      </View>
      <Card>
        <ItemRow
          item={entry}
          trailing={
            entry.otpType === 'hotp' ? (
              <NextCodeButton entry={entry} />
            ) : (
              <CountdownRing period={entry.period} isExpiring={isExpiring} />
            )
          }
        />
        <View style={styles.code}>
          <CodeText
            code={code}
            length={entry.digits}
            fontSize={fontSize}
            color={isExpiring ? 'warning' : 'primary'}
          />
          <View style={styles.notice}>
            <CodeNotice liveCode={liveCode} />
          </View>
        </View>
      </Card>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xxl },
  heading: {
    maxWidth: 310,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm
  },
  title: { marginTop: spacing.md },
  code: { alignItems: 'center', paddingTop: spacing.xxl },
  notice: { minHeight: spacing.xxl }
})
