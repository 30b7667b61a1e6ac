import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import anyAscii from 'any-ascii';
import type { Language } from '@cafeteria/contract';

export type Pdf = PDFKit.PDFDocument;

export const ink = {
  text: '#212121',
  muted: '#616161',
  rule: '#E0E0E0',
  panel: '#F5F5F5',
  blue: '#1A73E8',
  white: '#FFFFFF',
};

/** A4, in points. */
export const sheet = { left: 48, top: 48, width: 499, bottom: 780 };

export interface TextStyle {
  size?: number;
  bold?: boolean;
  colour?: string;
  width?: number;
  align?: 'left' | 'right' | 'center';
  /** Past this many lines the text ends in an ellipsis. */
  lines?: number;
}

const readFont = (file: string): Buffer =>
  readFileSync(
    createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${file}.ttf`),
  );
const regular = readFont('DejaVuSansCondensed');
const bold = readFont('DejaVuSansCondensed-Bold');

/** The font has Latin, Greek and Cyrillic. Other scripts are spelled out in Latin. */
function printable(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[^\n -\u052f\u1e00-\u22ff]+/gu, anyAscii);
}

/** Writes at a position, never onto another page, and returns the y below it. */
export function write(
  pdf: Pdf,
  text: string,
  x: number,
  y: number,
  style: TextStyle = {},
): number {
  const { size = 10, colour = ink.text, lines = 1, align } = style;
  pdf
    .font(style.bold ? 'bold' : 'regular')
    .fontSize(size)
    .fillColor(colour);
  const lineHeight = pdf.currentLineHeight(true);
  pdf.text(printable(text), x, y, {
    width: style.width ?? sheet.left + sheet.width - x,
    height: lineHeight * (lines + 0.5),
    ellipsis: true,
    align,
  });
  return Math.max(pdf.y, y + lineHeight);
}

export function rule(pdf: Pdf, y: number): void {
  pdf.rect(sheet.left, y, sheet.width, 0.5).fill(ink.rule);
}

/** `draw` adds the pages. */
export async function renderPdf(
  { title, language }: { title: string; language: Language },
  draw: (pdf: Pdf) => void | Promise<void>,
): Promise<Buffer> {
  // Loaded at first use: it is large, and most processes never print.
  const { default: PdfDocument } = await import('pdfkit');
  const pdf = new PdfDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    bufferPages: true,
    lang: language,
    info: { Title: title },
  });
  pdf.registerFont('regular', regular).registerFont('bold', bold);
  await draw(pdf);
  pdf.end();
  return buffer(pdf);
}
