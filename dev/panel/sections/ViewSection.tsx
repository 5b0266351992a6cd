import { useEffect, useState } from 'react'
import { previewOptions } from '../../preview/previewOptions'
import { Select } from '../controls'
import type { PanelSection } from '../panelSection'

/** Reloads the page. An empty `value` removes the parameter. */
function setPageParameter(name: string, value: string) {
  const url = new URL(window.parent.location.href)
  if (value) url.searchParams.set(name, value)
  else url.searchParams.delete(name)
  window.parent.location.assign(url)
}

function ViewControls() {
  const [scenarioNames, setScenarioNames] = useState<string[]>([])

  useEffect(() => {
    void import('../../scenarios/scenarioRunner').then(({ SCENARIOS }) =>
      setScenarioNames(SCENARIOS.map(({ name }) => name))
    )
  }, [])

  return (
    <>
      <Select
        label="Scenario"
        value={previewOptions.scenario ?? ''}
        options={[
          ['', 'None (saved device)'],
          ...scenarioNames.map((name): [string, string] => [name, name])
        ]}
        onChange={(name) => setPageParameter('scenario', name)}
      />
      <Select
        label="System theme"
        value={previewOptions.theme ?? ''}
        options={[
          ['', 'As this computer'],
          ['dark', 'Dark'],
          ['light', 'Light']
        ]}
        onChange={(theme) => setPageParameter('theme', theme)}
      />
      <Select
        label="Width"
        value={previewOptions.width ?? ''}
        options={[
          ['320', '320'],
          ['', '390'],
          ['430', '430']
        ]}
        onChange={(width) => setPageParameter('width', width)}
      />
      <Select
        label="Text size"
        value={String(previewOptions.fontScale)}
        options={[
          ['1', '100%'],
          ['2', '200%']
        ]}
        onChange={(fontScale) => setPageParameter('fontScale', fontScale)}
      />
    </>
  )
}

export const section: PanelSection = {
  title: 'View',
  order: 80,
  Content: ViewControls
}
