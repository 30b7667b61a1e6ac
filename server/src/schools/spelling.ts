import anyAscii from 'any-ascii';

/** Lower-case ASCII words, so that "oneil" finds O’Neil on both engines. */
export function fold(text: string): string {
  return anyAscii(text.normalize('NFC'))
    .toLowerCase()
    .replace(/['`]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** iOS reads a 12-digit UPC-A barcode as EAN-13, with a zero in front. */
export function cardKeyOf(cardCode: string): string {
  return /^\d{12}$/.test(cardCode) ? `0${cardCode}` : cardCode.toUpperCase();
}
