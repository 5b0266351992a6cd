import {
  NavigationContainer,
  type InitialState,
  type NavigationContainerRef,
  type ParamListBase
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo, type ComponentType, type Ref } from 'react'
import { useLayoutDirection } from '../locales/useLayoutDirection'
import { useTheme } from '../theme'
import { createNavigationTheme } from '../theme/navigationTheme'

const Stack = createNativeStackNavigator()

interface RouteStackProps {
  routes: Record<string, ComponentType>
  initialRouteName: string
  initialState?: InitialState
  ref?: Ref<NavigationContainerRef<ParamListBase>>
}

/** A native stack whose screens draw their own headers. */
export function RouteStack({
  routes,
  initialRouteName,
  initialState,
  ref
}: RouteStackProps) {
  const theme = useTheme()
  const direction = useLayoutDirection()
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme])
  return (
    <NavigationContainer
      ref={ref}
      direction={direction}
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{ headerShown: false }}
      >
        {Object.entries(routes).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
