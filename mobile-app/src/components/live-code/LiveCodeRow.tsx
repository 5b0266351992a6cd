import { useLingui } from '@lingui/react/macro'
import type { OtpEntry } from '@sixfold/vault-core/vault/items'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../theme'
import { DetailRow } from '../DetailRow'
import { IconButton } from '../IconButton'
import { CodeNotice } from './CodeNotice'
import { CodeText } from './CodeText'
import { CountdownRing } from './CountdownRing'
import { NextCodeButton } from './NextCodeButton'
import { useLiveCode } from './useLiveCode'

/** An entry's current code as a row of a detail card, with its ring and a copy button. */
export function LiveCodeRow({ entry }: { entry: OtpEntry }) {
  const { t } = useLingui()
  const liveCode = useLiveCode(entry)
  const { code, isExpiring, copyCode } = liveCode
  return (
    <DetailRow
      label={t`Two-factor code`}
      actions={
        <>
          {entry.otpType === 'hotp' ? (
            <NextCodeButton entry={entry} />
          ) : (
            <CountdownRing period={entry.period} isExpiring={isExpiring} />
          )}
          <IconButton
            icon="content-copy"
            iconSize={20}
            label={t`Copy code`}
            onPress={copyCode}
          />
        </>
      }
    >
      <View style={styles.code}>
        <CodeText
          code={code}
          length={entry.digits}
          color={isExpiring ? 'warning' : 'primary'}
        />
        <CodeNotice liveCode={liveCode} />
      </View>
    </DetailRow>
  )
}

const styles = StyleSheet.create({
  code: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md
  }
})
