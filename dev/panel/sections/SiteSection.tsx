import type { SheetReply } from '@sixfold/vault-core/autofill/sheetReply'
import type { SheetRequestInput } from '@sixfold/vault-core/autofill/sheetRequest'
import { parseSite } from '@sixfold/vault-core/autofill/site'
import { useState } from 'react'
import { useStore } from 'zustand'
import {
  BROWSER,
  buildAssertionRequest,
  buildFormRequest,
  buildRegistrationRequest,
  LINKED_APP,
  UNLINKED_APP
} from '../../stand-ins/sampleSite'
import { Select } from '../controls'
import type { PanelSection, SectionProps } from '../panelSection'

const APPS = {
  ios: undefined,
  browser: BROWSER,
  linkedApp: LINKED_APP,
  unlinkedApp: UNLINKED_APP
}

function describeReply(reply: SheetReply): string {
  switch (reply.kind) {
    case 'password':
      return `${reply.username} and ${reply.password}`
    case 'code':
      return `the code ${reply.code}`
    case 'form':
      return reply.values.map(({ value }) => value).join(' and ')
    case 'saved':
      return 'nothing: the login is saved'
    case 'registration':
      return `the new passkey ${reply.credential.id}`
    case 'assertion':
      return `a signature by the passkey ${reply.credential.id}`
    case 'cancel':
      return `the error ${reply.reason}`
  }
}

function SiteControls({ device }: SectionProps) {
  const [url, setUrl] = useState('https://github.com')
  const [username, setUsername] = useState('ann-codes')
  const [password, setPassword] = useState('a new password 42')
  const [caller, setCaller] = useState<keyof typeof APPS>('ios')
  const { reply, identities } = useStore(device.credentialProvider.store)
  const app = APPS[caller]
  const rpId = parseSite(url)?.host ?? ''

  const requests: Record<string, SheetRequestInput> = {
    'Fill a login': app
      ? buildFormRequest({ app, url })
      : { kind: 'password', sites: [url] },
    'Fill a code': { kind: 'code', sites: [url] },
    'Save this login': buildFormRequest({
      app,
      url,
      submitted: { username, password }
    }),
    'Create a passkey': buildRegistrationRequest({
      app,
      rpId,
      userName: username
    }),
    'Sign in with a passkey': buildAssertionRequest({ app, rpId })
  }

  function sendRequest(request: SheetRequestInput) {
    device.appLifecycle.moveToBackground()
    device.credentialProvider.sendRequest(request)
  }

  return (
    <>
      <Select
        label="Shown in"
        value={caller}
        options={[
          ['ios', 'Safari'],
          ['browser', 'Chrome on Android'],
          ['linkedApp', 'The site’s own app'],
          ['unlinkedApp', 'Another app']
        ]}
        onChange={setCaller}
      />
      <TextInput label="Site address" value={url} onChange={setUrl} />
      <TextInput label="Site account" value={username} onChange={setUsername} />
      <TextInput label="Site secret" value={password} onChange={setPassword} />
      <div className="row">
        {Object.entries(requests).map(([label, request]) => (
          <button key={label} onClick={() => sendRequest(request)}>
            {label}
          </button>
        ))}
      </div>
      {reply && <p>The site received {describeReply(reply)}</p>}
      <p>System suggestions: {Object.values(identities).flat().length}</p>
    </>
  )
}

interface TextInputProps {
  label: string
  value: string
  onChange: (value: string) => void
}

function TextInput({ label, value, onChange }: TextInputProps) {
  return (
    <input
      type="text"
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
    />
  )
}

export const section: PanelSection = {
  title: 'A website’s sign-in',
  order: 62,
  Content: SiteControls
}
