import { useLingui } from '@lingui/react/macro'
import {
  getYearlySavingPercent,
  PRODUCT_IDS,
  type ProductId
} from '@sixfold/vault-core/premium/products'
import { Pressable, View } from 'react-native'
import { Badge } from '../../components/Badge'
import { CheckMark } from '../../components/ListRow'
import { Text } from '../../components/Text'
import type { Offer } from '../../services/billing'
import { createThemedStyles, opacities, radii, spacing } from '../../theme'

export const OFFER_ROW_HEIGHT = 58

interface OfferListProps {
  offers: Offer[]
  selectedId: ProductId
  onSelect: (productId: ProductId) => void
}

export function OfferList({ offers, selectedId, onSelect }: OfferListProps) {
  const { t } = useLingui()
  const styles = useStyles()
  const yearly = offers.find((offer) => offer.productId === PRODUCT_IDS.yearly)
  const monthly = offers.find(
    (offer) => offer.productId === PRODUCT_IDS.monthly
  )
  const percent =
    yearly && monthly ? getYearlySavingPercent(monthly.price, yearly.price) : 0

  function renderOffer({ productId, displayPrice }: Offer) {
    const isYearly = productId === PRODUCT_IDS.yearly
    const isSelected = productId === selectedId
    return (
      <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(productId)}
        style={({ pressed }) => [
          styles.row,
          isSelected && styles.selected,
          pressed && styles.pressed
        ]}
      >
        <CheckMark isChecked={isSelected} />
        <View style={styles.content}>
          <Text variant="bodyStrong" style={styles.name}>
            {isYearly ? t`Yearly` : t`Monthly`}
          </Text>
          {isYearly && percent > 0 && (
            <Badge tone="solid" label={t`Save ${percent}%`} />
          )}
          <Text>
            {isYearly ? t`${displayPrice} a year` : t`${displayPrice} a month`}
          </Text>
        </View>
      </Pressable>
    )
  }

  return (
    <View role="radiogroup" aria-label={t`Plan`} style={styles.list}>
      {yearly && renderOffer(yearly)}
      {monthly && renderOffer(monthly)}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  row: {
    minHeight: OFFER_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  // The thicker border takes its pixel from the padding, so that the text does not move.
  selected: {
    paddingHorizontal: 13,
    paddingVertical: spacing.sm - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer
  },
  pressed: { opacity: opacities.pressed },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm
  },
  name: { flexGrow: 1 }
}))
