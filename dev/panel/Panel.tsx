import { useStore } from 'zustand'
import logoUrl from '../../mobile-app/assets/logo.svg?url'
import { previewOptions } from '../preview/previewOptions'
import type { PreviewSession } from '../preview/previewSession'
import type { PanelSection } from './panelSection'

const sections = Object.values(
  import.meta.glob<PanelSection>('./sections/*.tsx', {
    eager: true,
    import: 'section'
  })
).toSorted((first, second) => first.order - second.order)

export function Panel({ session }: { session: PreviewSession }) {
  const { device } = useStore(session.store)
  if (!device) return null

  return (
    <>
      <header>
        <img src={logoUrl} alt="" />
        <div>
          <h1>Sixfold preview</h1>
          <p>
            The real app on the simulated phone “{previewOptions.device}”. This
            panel plays the phone. Use no real secrets here.
          </p>
        </div>
      </header>
      <div className="sections">
        {sections.map(({ title, Content }) => (
          <section key={title} aria-label={title}>
            <h2>{title}</h2>
            <Content device={device} session={session} />
          </section>
        ))}
      </div>
    </>
  )
}
