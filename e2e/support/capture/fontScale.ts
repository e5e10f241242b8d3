interface TextFiber {
  return: TextFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page. Returns a style sheet that scales all rendered text as a phone's font size
 * setting would.
 */
export function createFontScaleCss(fontScale: number): string {
  /** react-native-web drops the props that limit scaling, so only React's tree still has them. */
  function getMaxScale(element: Element): number {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber: TextFiber | null = entry?.[1]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  // react-native-web gives every Text and TextInput a dir attribute, except a nested Text.
  const elements = document.body.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span');
  const rules = Array.from(elements, (element, index) => {
    const scale = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  return rules.join('\n');
}
