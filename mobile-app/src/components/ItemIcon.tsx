import { StyleSheet, Text, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { fixedColors, fonts, sizes } from '../theme'
import { getBrandColors, getInitialColor } from './item-icon/tileColors'
import { useBrand } from './item-icon/useBrand'

interface ItemIconProps {
  /** The service's name, or its domain. */
  name: string
  /** A host or URL, tried when the name matches no brand. */
  domain?: string
  size?: number
}

/** A bundled brand glyph, otherwise the initial. It never fetches an icon, which would reveal the user's services. */
export function ItemIcon({ name, domain, size = sizes.tile }: ItemIconProps) {
  const brand = useBrand(name, domain)
  const { background, foreground } = brand
    ? getBrandColors(brand.hex)
    : { background: getInitialColor(name), foreground: fixedColors.white }
  const glyphSize = Math.round(size * 0.55)

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.27,
          backgroundColor: background
        }
      ]}
    >
      {brand ? (
        <Svg width={glyphSize} height={glyphSize} viewBox="0 0 24 24">
          <Path d={brand.path} fill={foreground} />
        </Svg>
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.initial, { fontSize: size * 0.42 }]}
        >
          {getInitial(name)}
        </Text>
      )}
    </View>
  )
}

function getInitial(name: string): string {
  const [firstCharacter = '?'] = name.trim()
  return firstCharacter.toUpperCase()
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: fonts.bold, color: fixedColors.white }
})
