/** The ports of `npm run dev`. */
export const DEV_PORTS = {
  api: 8080,
  smtp: 2525,
  mailbox: 8025,
  stores: 8026
}

export type BackendPorts = typeof DEV_PORTS
