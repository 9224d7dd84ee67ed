/** A multiline input grows with its text on a phone; a `textarea` has to be told to. */
export function enableGrowingInputs(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}

/**
 * react-native-web wraps a `Modal` in a dialog element, which needs a name and has no native
 * counterpart. The actions sheet passes no props to its `Modal`, so its heading supplies the name.
 */
export function enableModalLabels(): void {
  new MutationObserver(() => {
    for (const modal of document.querySelectorAll('[aria-modal]:not([aria-label])')) {
      modal.ariaLabel = modal.querySelector('[role=heading]')?.textContent ?? null;
    }
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['role'] });
}
