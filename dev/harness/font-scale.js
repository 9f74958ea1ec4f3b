/** Runs in the page, and scales text as a phone does for its font size setting. */

/** react-native-web drops these props, so they are read from the components that own `element`. */
function getMaxFontScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]?.return; fiber && !fiber.stateNode; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

window.applyFontScale = (fontScale) => {
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir=auto], input, textarea')) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      element.style.textSizeAdjust = `${scale * 100}%`;
    }
  }).observe(document, { childList: true, subtree: true });
};
