/**
 * The browser runtime logs these for props that libraries pass and that are
 * valid on a phone.
 */
const BROWSER_ONLY_NOTICES = [
  /^Animated: `useNativeDriver` is not supported/,
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /non-boolean attribute .* collapsable/s,
];

for (const level of ['warn', 'error'] as const) {
  const log = console[level];
  console[level] = (...parts: unknown[]) => {
    const text = parts.join(' ');
    if (!BROWSER_ONLY_NOTICES.some(notice => notice.test(text))) {
      log(...parts);
    }
  };
}
