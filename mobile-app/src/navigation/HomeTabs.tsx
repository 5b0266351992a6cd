import { useLingui } from '@lingui/react/macro'
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs'
import { Icon, type IconName } from '../components/Icon'
import { useIncomingLink } from '../screens/add/useIncomingLink'
import { CodesTab } from '../screens/codes/CodesTab'
import { TabBar } from '../screens/home/TabBar'
import { useOpenPickedFile } from '../screens/import/usePickedFile'
import { LoginsTab } from '../screens/logins/LoginsTab'
import { NotesTab } from '../screens/notes/NotesTab'
import { PasskeysTab } from '../screens/passkeys/PasskeysTab'

export type HomeTabParams = {
  Codes: undefined
  Logins: undefined
  Passkeys: undefined
  Notes: undefined
}

const Tabs = createBottomTabNavigator<HomeTabParams>()

function createTabOptions(
  title: string,
  icon: IconName
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} color={focused ? 'primary' : 'textMuted'} />
    )
  }
}

export function HomeTabs() {
  const { t } = useLingui()
  useIncomingLink()
  useOpenPickedFile()
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Codes"
        component={CodesTab}
        options={createTabOptions(t`Codes`, 'timer-lock-outline')}
      />
      <Tabs.Screen
        name="Logins"
        component={LoginsTab}
        options={createTabOptions(t`Logins`, 'form-textbox-password')}
      />
      <Tabs.Screen
        name="Passkeys"
        component={PasskeysTab}
        options={createTabOptions(t`Passkeys`, 'account-key-outline')}
      />
      <Tabs.Screen
        name="Notes"
        component={NotesTab}
        options={createTabOptions(t`Notes`, 'note-text-outline')}
      />
    </Tabs.Navigator>
  )
}
