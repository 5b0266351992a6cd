import { Trans } from '@lingui/react/macro'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../theme'
import { Icon } from '../Icon'
import { Text } from '../Text'
import { CodeText } from './CodeText'
import type { LiveCode } from './useLiveCode'

/** What stands beside a code: "Copied", or the next code near expiry. */
export function CodeNotice({ liveCode }: { liveCode: LiveCode }) {
  const { isCopied, nextCode } = liveCode
  if (isCopied)
    return (
      <View style={styles.notice}>
        <Icon name="check" size={16} color="primary" />
        <Text variant="captionStrong" color="primary">
          <Trans>Copied</Trans>
        </Text>
      </View>
    )
  if (nextCode === null) return null
  return (
    <View style={styles.notice}>
      <Text variant="caption" color="textMuted">
        <Trans comment="Precedes the code of the next period">next</Trans>
      </Text>
      <CodeText
        code={nextCode}
        length={nextCode.length}
        color="textMuted"
        fontSize={13}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs }
})
