import type { DeviceSnapshot } from '../stand-ins/simulatedDevice'

const STORE_NAME = 'devices'

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.addEventListener('success', () => resolve(request.result))
    request.addEventListener('error', () => reject(request.error))
  })
}

/** Keeps one device's snapshot in IndexedDB. */
export async function openSnapshotStorage(deviceName: string) {
  const openRequest = indexedDB.open('sixfold-preview')
  openRequest.addEventListener('upgradeneeded', () =>
    openRequest.result.createObjectStore(STORE_NAME)
  )
  const database = await waitForRequest(openRequest)
  const openStore = () =>
    database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME)

  return {
    load: () =>
      waitForRequest<DeviceSnapshot | undefined>(openStore().get(deviceName)),
    save: (snapshot: DeviceSnapshot) =>
      waitForRequest(openStore().put(snapshot, deviceName))
  }
}
