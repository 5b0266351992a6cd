import { useLingui } from '@lingui/react/macro'
import type { Passkey } from '@sixfold/vault-core/vault/items'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../components/Card'
import { DetailRow } from '../../components/DetailRow'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import {
  useRouteParams,
  useVaultNavigation
} from '../../navigation/vaultNavigation'
import { useItemOfType } from '../../stores/vaultHooks'
import { spacing } from '../../theme'
import { DeleteItemRow } from '../items/DeleteItemRow'
import { HistoryRow } from '../items/HistoryRow'
import { ItemHeader } from '../items/ItemHeader'
import { MissingItemScreen } from '../items/MissingItemScreen'
import { TravelSafeRow } from '../travel/TravelSafeRow'

export function PasskeyDetailScreen() {
  const passkey = useItemOfType('passkey', useRouteParams<'PasskeyDetail'>().id)
  return passkey ? <PasskeyDetail passkey={passkey} /> : <MissingItemScreen />
}

function PasskeyDetail({ passkey }: { passkey: Passkey }) {
  const { t, i18n } = useLingui()
  const navigation = useVaultNavigation()
  const { rpId: siteName, userName, createdAt } = passkey

  return (
    <Screen onBack={navigation.goBack}>
      <ItemHeader item={passkey} subtitle={t`Passkey`} />
      <View style={styles.cards}>
        <Card>
          {userName !== '' && (
            <DetailRow label={t`Username`} value={userName} />
          )}
          <DetailRow label={t`Website`} value={siteName} />
          <DetailRow
            label={t`Created`}
            value={i18n.date(new Date(createdAt), { dateStyle: 'long' })}
          />
        </Card>
        <Card>
          <TravelSafeRow item={passkey} />
          <HistoryRow item={passkey} />
          <DeleteItemRow
            item={passkey}
            warning={t`Make sure that you have another way to sign in, and remove the passkey on ${siteName} too.`}
          />
        </Card>
      </View>
      <Text variant="caption" color="textMuted" isCentered>
        {t`To use it, choose Sixfold when ${siteName} asks for a passkey.`}
      </Text>
    </Screen>
  )
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } })
