import { Trans, useLingui } from '@lingui/react/macro'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../theme'
import { Icon } from '../Icon'
import { Text } from '../Text'
import { CodeText } from './CodeText'
import type { LiveCode } from './useLiveCode'

/** A longer translation would wrap the line and move the code, so an arrow replaces it. */
const MAX_NEXT_LABEL_LENGTH = 4

/** What stands beside a code: "Copied", or the next code near expiry. */
export function CodeNotice({ liveCode }: { liveCode: LiveCode }) {
  const { t } = useLingui()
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
  const nextLabel = t({
    message: 'next',
    comment: 'Precedes the code of the next period'
  })
  return (
    <View style={styles.notice}>
      {nextLabel.length <= MAX_NEXT_LABEL_LENGTH ? (
        <Text variant="caption" color="textMuted">
          {nextLabel}
        </Text>
      ) : (
        <View role="img" aria-label={nextLabel}>
          <Icon name="chevron-right" size={16} />
        </View>
      )}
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
