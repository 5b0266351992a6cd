import type { Services } from './services'

/** The AutoFill sheet's bundle leaves out the libraries behind the omitted services. */
export type SheetServices = Omit<
  Services,
  'billing' | 'files' | 'links' | 'qrScanner'
>

/** Lets the sheet share the app's stores and components. Reading an omitted service throws. */
export function widenSheetServices(services: SheetServices): Services {
  return {
    ...services,
    get billing() {
      return throwUnavailable('billing')
    },
    get files() {
      return throwUnavailable('files')
    },
    get links() {
      return throwUnavailable('links')
    },
    get qrScanner() {
      return throwUnavailable('qrScanner')
    }
  }
}

function throwUnavailable(name: keyof Services): never {
  throw new Error(`services.${name} is not available in the AutoFill sheet`)
}
