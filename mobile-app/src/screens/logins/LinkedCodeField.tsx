import { useLingui } from '@lingui/react/macro'
import { useRoute } from '@react-navigation/native'
import { suggestOtpEntries } from '@sixfold/vault-core/notes/suggestOtpEntries'
import { getItemSubtitle, getItemTitle } from '@sixfold/vault-core/vault/items'
import { useController, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { Chip } from '../../components/Chip'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useItemOfType, useItems } from '../../stores/vaultHooks'
import { spacing } from '../../theme'
import { OtpEntryPicker } from '../items/OtpEntryPicker'
import type { LoginFormControl } from './useLoginForm'

/** Links an existing 2FA entry, the suggested one, or a newly scanned one. */
export function LinkedCodeField({ control }: { control: LoginFormControl }) {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const callerRouteKey = useRoute().key
  const entries = useItems('otp')
  const { field } = useController({ control, name: 'otpEntryId' })
  const [title, username, urls] = useWatch({
    control,
    name: ['title', 'username', 'urls']
  })
  const hasCode = useItemOfType('otp', field.value)?.trashedAt === null
  const hints = [title, ...urls.map((url) => url.value)]
  const [suggestion] = hasCode
    ? []
    : suggestOtpEntries(entries, hints, username)
  const accountName =
    suggestion &&
    [getItemTitle(suggestion), getItemSubtitle(suggestion)]
      .filter(Boolean)
      .join(' · ')

  return (
    <View>
      <OtpEntryPicker
        value={hasCode ? field.value : null}
        onChange={field.onChange}
        hints={hints}
        username={username}
      />
      {!hasCode && (
        <View style={styles.actions}>
          {suggestion && (
            <Chip
              icon="link-variant"
              label={t`Link ${accountName}`}
              onPress={() => field.onChange(suggestion.id)}
            />
          )}
          <Chip
            icon="qrcode-scan"
            label={t`Scan a new code`}
            onPress={() => navigation.navigate('ScanCode', { callerRouteKey })}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: 2,
    marginBottom: -6
  }
})
