import { createAppLifecycleStandIn } from '../../../dev/stand-ins/appLifecycleStandIn'
import { excludeSheetForeground } from './excludeSheetForeground'

it.each([
  { isSheetCurrent: true, expectedState: 'background' },
  { isSheetCurrent: false, expectedState: 'active' }
])(
  'reports a resume as $expectedState when isSheetCurrent is $isSheetCurrent',
  ({ isSheetCurrent, expectedState }) => {
    const host = createAppLifecycleStandIn()
    host.moveToBackground()
    const listener = jest.fn()
    excludeSheetForeground(host.service, () => isSheetCurrent).subscribe(
      listener
    )

    host.moveToForeground()

    expect(listener.mock.calls).toEqual([[expectedState]])
  }
)
