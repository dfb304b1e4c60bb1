import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

// react-native-web drops the font scaling props, so they are read from the element's React fiber.
function getMaxScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleNewText(textScale: number): void {
  const selector = ':is([dir=auto], [dir=auto] span, input, textarea):not([data-scaled])';
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    const scale = Math.min(textScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Emulates the phone's text size setting with the factor in `localStorage.textScale`. */
export function emulateTextScale(): void {
  const textScale = Number(localStorage.getItem('textScale') ?? 1);
  if (textScale === 1) return;

  const setFontScale = (): void => {
    Dimensions.get('window').fontScale = textScale;
  };
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
  new MutationObserver(() => scaleNewText(textScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
