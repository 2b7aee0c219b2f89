import { createContext, createElement, use, type ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const DEFAULT_FONT_SIZE_PX = 16;

/** In react-native-web, `Text` and `TextInput` are `forwardRef` objects. */
type WebComponent = { render(props: TextProps, ref: unknown): ReactNode };

const ParentScaleContext = createContext<number | undefined>(undefined);

/**
 * Applies the browser's font size setting as a phone applies its text size, which
 * react-native-web ignores. Does nothing at the default size.
 */
export function applyBrowserFontScale(): void {
  const rootFontSizePx = parseFloat(getComputedStyle(document.documentElement).fontSize);
  const fontScale = rootFontSizePx / DEFAULT_FONT_SIZE_PX;
  if (fontScale === 1) return;

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
  scaleComponent(Text as unknown as WebComponent, fontScale);
  scaleComponent(TextInput as unknown as WebComponent, fontScale);

  new MutationObserver(shrinkOverflowingText).observe(document.body, {
    childList: true,
    characterData: true,
    subtree: true,
  });
}

function scaleComponent(component: WebComponent, fontScale: number): void {
  const { render } = component;

  component.render = function ScaledText(props, ref) {
    const { allowFontScaling = true, maxFontSizeMultiplier, adjustsFontSizeToFit } = props;
    const parentScale = use(ParentScaleContext) ?? fontScale;
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? parentScale) : 1;
    const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    const dataSet = adjustsFontSizeToFit && { minimumScale: props.minimumFontScale ?? 0.1 };
    const scaledProps = {
      ...props,
      style: [props.style, scaledStyle],
      ...(dataSet && { dataSet }),
    };

    return createElement(ParentScaleContext, { value: scale }, render(scaledProps, ref));
  };
}

/** Emulates `adjustsFontSizeToFit`. */
function shrinkOverflowingText(): void {
  for (const text of Array.from(document.querySelectorAll<HTMLElement>('[data-minimum-scale]'))) {
    if (text.scrollWidth <= text.clientWidth) continue;
    const zoom = (text.currentCSSZoom * text.clientWidth) / (text.scrollWidth + 1);
    text.style.zoom = String(Math.max(zoom, Number(text.dataset.minimumScale)));
  }
}
