import { lazy } from 'react';

// Skia's modules need CanvasKit in place before they are even imported.
export const BarCanvas = lazy(async () => {
  const { LoadSkiaWeb } =
    await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file: string) => `/${file}` });
  return import('./SkiaBars');
});

let hasWebGl: boolean | undefined;

export function canDraw(): boolean {
  hasWebGl ??= document.createElement('canvas').getContext('webgl2') !== null;
  return hasWebGl;
}
