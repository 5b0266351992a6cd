import type { NavigatorScreenParams } from '@react-navigation/native'
import { AddCodeScreen } from '../screens/add/AddCodeScreen'
import type { AddFlowParams, CameraProblem } from '../screens/add/addFlow'
import { CodeAddedScreen } from '../screens/add/CodeAddedScreen'
import { ScanCodeScreen } from '../screens/add/ScanCodeScreen'
import { CodeDetailScreen } from '../screens/codes/CodeDetailScreen'
import { EditCodeScreen } from '../screens/codes/EditCodeScreen'
import { ItemHistoryScreen } from '../screens/items/ItemHistoryScreen'
import { RecentlyDeletedScreen } from '../screens/items/RecentlyDeletedScreen'
import { HomeTabs, type HomeTabParams } from './HomeTabs'
import type { RouteComponents } from './routeComponents'

export type CodeRouteParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined
  ScanCode: AddFlowParams | undefined
  AddCode:
    | (AddFlowParams & { cameraProblem?: CameraProblem; isPrefilled?: boolean })
    | undefined
  CodeAdded: { id: string }
  CodeDetail: { id: string }
  EditCode: { id: string }
  ItemHistory: { id: string }
  RecentlyDeleted: undefined
}

export const codeRoutes: RouteComponents<CodeRouteParams> = {
  Home: HomeTabs,
  ScanCode: ScanCodeScreen,
  AddCode: AddCodeScreen,
  CodeAdded: CodeAddedScreen,
  CodeDetail: CodeDetailScreen,
  EditCode: EditCodeScreen,
  ItemHistory: ItemHistoryScreen,
  RecentlyDeleted: RecentlyDeletedScreen
}
