import { Dimensions, type TextProps } from 'react-native';

// react-native-web gives each outermost Text a `dir` attribute, and renders nested ones as spans.
const TEXT_SELECTOR = '[dir], [dir] span, input, textarea';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web drops the scaling props, so they are read from the element's React parents. */
function getMaxScale(element: HTMLElement): number {
  const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (
    let parent = fiber?.return;
    parent && typeof parent.type !== 'string';
    parent = parent.return
  ) {
    const { allowFontScaling, maxFontSizeMultiplier } = parent.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleText(element: HTMLElement, scale: number) {
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `calc(${fontSize} * ${scale})`;
  if (lineHeight !== 'normal') {
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

/** Imitates the phone's text size setting, which react-native-web ignores. Call it before rendering. */
export function simulateFontScale(fontScale: number) {
  const getDimensions = Dimensions.get.bind(Dimensions);
  // The object is changed in place, because useWindowDimensions compares it by identity.
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    for (const element of document.body.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      const hasOwnText = !element.querySelector('div');
      if (hasOwnText && !scaledElements.has(element)) {
        scaledElements.add(element);
        scaleText(element, Math.min(fontScale, getMaxScale(element)));
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
