/**
 * react-native-web logs these for props that Paper and React Navigation pass and
 * that are valid on a phone.
 */
const BROWSER_ONLY_NOTICES = [
  'Animated: `useNativeDriver` is not supported',
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
];

const logWarning = console.warn;

console.warn = (message: unknown, ...details: unknown[]) => {
  if (
    !BROWSER_ONLY_NOTICES.some(notice => String(message).startsWith(notice))
  ) {
    logWarning(message, ...details);
  }
};
