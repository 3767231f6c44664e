const COVERED_SCREEN_RULE = `[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}`;

/**
 * On a phone, a screen keeps its layout while another covers it. In a browser the navigator sets
 * `display: none`, so a FlashList would measure its rows as 0 px high and mount all of them.
 */
export function preserveCoveredScreenLayout(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(COVERED_SCREEN_RULE);
  document.adoptedStyleSheets = [styleSheet];
}
