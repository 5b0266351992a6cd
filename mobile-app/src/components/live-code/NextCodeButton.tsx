import { Trans, useLingui } from '@lingui/react/macro'
import { getItemTitle, type OtpEntry } from '@sixfold/vault-core/vault/items'
import { incrementCounter } from '@sixfold/vault-core/vault/otpOperations'
import { Pressable, View, useWindowDimensions } from 'react-native'
import { useServices, useSession } from '../../stores/scopes'
import { createThemedStyles, opacities, radii, sizes } from '../../theme'
import { Icon } from '../Icon'
import { reportError } from '../reportError'
import { Text } from '../Text'

/** Below this width, in points at the default text size, the word would crowd the code. */
const MIN_WIDTH_FOR_LABEL = 360

/** Advances an HOTP entry. The new code appears once its counter is saved. */
export function NextCodeButton({ entry }: { entry: OtpEntry }) {
  const { t } = useLingui()
  const styles = useStyles()
  const session = useSession()
  const { haptics } = useServices()
  const { width, fontScale } = useWindowDimensions()
  const title = getItemTitle(entry)

  function showNextCode() {
    incrementCounter(session, entry.id).then(
      () => haptics.play('tick'),
      reportError
    )
  }

  return (
    <Pressable
      role="button"
      aria-label={t`Next code for ${title}`}
      onPress={showNextCode}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={styles.pill}>
        <Icon name="refresh" size={18} color="primary" />
        {width / fontScale >= MIN_WIDTH_FOR_LABEL && (
          <Text variant="captionStrong" color="primary">
            <Trans comment="Button that shows the next code">Next</Trans>
          </Text>
        )}
      </View>
    </Pressable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: opacities.pressed },
  pill: {
    minHeight: sizes.ring,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 11,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer
  }
}))
