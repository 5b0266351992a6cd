import SystemClipboard from '@react-native-clipboard/clipboard'
import NativeSensitiveClipboard from '../../specs/NativeSensitiveClipboard'
import type { Clipboard } from '../services/clipboard'

export const clipboardAdapter: Clipboard = {
  writeSensitiveText: (text, clearAfterSeconds) =>
    NativeSensitiveClipboard.writeText(text, clearAfterSeconds),
  readText: () => SystemClipboard.getString()
}
