const CSS = `[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}`;

/**
 * Keeps a covered screen laid out, as a native stack does. The web stack sets `display: none`, so
 * a covered FlashList would measure its rows as 0 high and mount all of them.
 */
export function CoveredScreenStyle() {
  return <style>{CSS}</style>;
}
