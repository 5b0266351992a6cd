import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { SAFE_ZONES } from '@sixfold/vault-core/location/safeZones'
import { isTravelModeOn } from '@sixfold/vault-core/travel/travelState'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useVaultNavigation } from '../../navigation/vaultNavigation'
import {
  useDocument,
  useSessionValue,
  useVaultSettings
} from '../../stores/vaultHooks'

export function RiskSection() {
  const { t } = useLingui()
  const navigation = useVaultNavigation()
  const zoneCount = useDocument(SAFE_ZONES).zones.length
  return (
    <Section label={t`When you’re at risk`}>
      <ListRow
        icon="drama-masks"
        title={t`Decoy vault`}
        subtitle={t`A second password opens a separate vault`}
        onPress={() => navigation.navigate('Decoy')}
      />
      <ListRow
        icon="airplane"
        title={t`Travel mode`}
        subtitle={t`Keep only travel-safe items on this phone`}
        value={useSessionValue(isTravelModeOn) ? t`On` : t`Off`}
        onPress={() => navigation.navigate('TravelMode')}
      />
      <ListRow
        icon="map-marker-radius-outline"
        title={t`Location lock`}
        subtitle={t`Unlock only in places you trust`}
        value={
          useVaultSettings().locationLock
            ? plural(zoneCount, { one: '# zone', other: '# zones' })
            : t`Off`
        }
        onPress={() => navigation.navigate('LocationLock')}
      />
    </Section>
  )
}
