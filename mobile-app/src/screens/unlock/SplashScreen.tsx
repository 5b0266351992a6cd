import { View } from 'react-native'
import { Logo } from '../../components/Logo'
import { createThemedStyles } from '../../theme'

/** Covers its parent. */
export function SplashScreen() {
  return (
    <View testID="splash" style={useStyles().splash}>
      <Logo size={96} />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  splash: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background
  }
}))
