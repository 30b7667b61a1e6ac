import { lazyPart } from '../lazyPart';

export const Scanner = lazyPart(async () => {
  const [scanner, { prepareZXingModule }] = await Promise.all([
    import('./CameraScanner'),
    import('barcode-detector'),
  ]);
  // Left alone, the decoder would be fetched from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => '/zxing_reader.wasm' } });
  return scanner;
});
