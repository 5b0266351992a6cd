import { AppState } from 'react-native'

/** In an iOS extension React Native computes a font multiplier of 0, which would make all text invisible. */
export const ALLOW_FONT_SCALING = AppState.currentState !== 'extension'
