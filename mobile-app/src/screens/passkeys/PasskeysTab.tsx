import { useLingui } from '@lingui/react/macro'
import type { Passkey } from '@sixfold/vault-core/vault/items'
import { StyleSheet, View } from 'react-native'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { CardSegment } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { StackIllustration } from '../../components/StackIllustration'
import { Text } from '../../components/Text'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import { useIsPremium } from '../../stores/premiumStore'
import { useItems } from '../../stores/vaultHooks'
import { spacing } from '../../theme'
import { useProviderStatuses } from '../autofill/useProviderStatuses'
import { HomeNotices } from '../home/HomeNotices'
import { TabScreen } from '../home/TabScreen'
import { VaultList } from '../home/VaultList'
import { ItemRow } from '../items/ItemRow'
import { useOpenItem } from '../items/useOpenItem'
import { Paywall } from '../premium/Paywall'

export function PasskeysTab() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const isPremium = useIsPremium()
  const passkeys = useItems('passkey')
  const status = useProviderStatuses().statuses?.passkeys
  const isEmpty = passkeys.length === 0
  if (isEmpty && !isPremium) return <Paywall />

  const openSettings = () => navigation.navigate('AutofillSettings')
  const unsupportedText = t`Passkeys need Android 14 or later. You can keep them here, and use them on a newer phone.`

  const hasBanner = status === 'disabled' || status === 'unsupported'

  if (isEmpty) {
    return (
      <TabScreen title={t`Passkeys`} isScrollable>
        <EmptyState
          illustration={<StackIllustration icon="account-key-outline" />}
          title={t`No passkeys yet`}
          message={
            status === 'unsupported'
              ? unsupportedText
              : t`Passkeys sign you in without a password. When a website offers one, choose Sixfold to save it.`
          }
        >
          {status === 'disabled' && (
            <Button label={t`Set up AutoFill`} onPress={openSettings} />
          )}
          <Button
            variant="text"
            label={t`Import from another app`}
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      </TabScreen>
    )
  }
  return (
    <TabScreen title={t`Passkeys`}>
      <VaultList
        data={passkeys}
        keyExtractor={(passkey) => passkey.id}
        ListHeaderComponent={
          <View style={[styles.header, hasBanner && styles.bannerGap]}>
            <HomeNotices />
            {status === 'disabled' && (
              <Banner
                message={t`To sign in with these, choose Sixfold in your phone’s settings.`}
                action={{ label: t`Set up AutoFill`, onPress: openSettings }}
              />
            )}
            {status === 'unsupported' && <Banner message={unsupportedText} />}
          </View>
        }
        renderItem={({ item: passkey, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === passkeys.length - 1}
          >
            <PasskeyRow passkey={passkey} />
          </CardSegment>
        )}
      />
    </TabScreen>
  )
}

function PasskeyRow({ passkey }: { passkey: Passkey }) {
  const { i18n } = useLingui()
  const openItem = useOpenItem()
  return (
    <ItemRow
      item={passkey}
      trailing={
        <Text variant="caption" color="textMuted">
          {i18n.date(new Date(passkey.createdAt), { dateStyle: 'medium' })}
        </Text>
      }
      onPress={() => openItem(passkey)}
    />
  )
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
  bannerGap: { paddingBottom: spacing.sm }
})
