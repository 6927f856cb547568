import type {
  AccessibilitySettings,
  Clipboard,
  Connectivity,
  Unsubscribe,
} from '../../src/types/device';

function subscribeToEvents(
  target: EventTarget,
  eventNames: string[],
  listener: () => void,
): Unsubscribe {
  const controller = new AbortController();
  for (const eventName of eventNames) {
    target.addEventListener(eventName, listener, {signal: controller.signal});
  }
  return () => controller.abort();
}

/** Holds initialText until the user pastes into the page. */
export function createPreviewClipboard(initialText: string): Clipboard {
  let text = initialText;
  document.addEventListener('paste', event => {
    text = event.clipboardData?.getData('text') ?? '';
  });
  return {
    hasUrl: () => Promise.resolve(URL.canParse(text.trim())),
    readText: () => Promise.resolve(text),
  };
}

export function createPreviewConnectivity(): Connectivity {
  return {
    isConnected: () => navigator.onLine,
    onChange: listener =>
      subscribeToEvents(window, ['online', 'offline'], () =>
        listener(navigator.onLine),
      ),
  };
}

export function createPreviewAccessibility(): AccessibilitySettings {
  const motionQuery = matchMedia('(prefers-reduced-motion: reduce)');
  return {
    reducedMotion: {
      isEnabled: () => motionQuery.matches,
      onChange: listener =>
        subscribeToEvents(motionQuery, ['change'], listener),
    },
    // Browsers do not reveal whether a screen reader is running.
    screenReader: {isEnabled: () => false, onChange: () => () => undefined},
  };
}
