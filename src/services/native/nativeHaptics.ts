import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../Haptics';

export const nativeHaptics: Haptics = {
  tap: () => trigger('impactLight'),
  cue: () => trigger('notificationWarning', {enableVibrateFallback: true}),
  success: () => trigger('notificationSuccess'),
};
