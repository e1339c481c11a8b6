function dispatchVisibilityChange(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Makes AppState "background", then "active". react-native-web derives it from `document.visibilityState`. */
export function simulateAppSwitch(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  dispatchVisibilityChange();
  Reflect.deleteProperty(document, 'visibilityState');
  dispatchVisibilityChange();
}
