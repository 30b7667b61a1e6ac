import { ink, sheet, write, type Pdf } from '../platform/pdf';

/** Starts a document's first page, and returns the y at which its content begins. */
export function letterhead(
  pdf: Pdf,
  schoolName: string,
  title: string,
  subtitle: string,
): number {
  pdf.addPage();
  let y = write(pdf, schoolName, sheet.left, sheet.top, {
    size: 12,
    bold: true,
    colour: ink.blue,
    lines: 2,
  });
  y = write(pdf, title, sheet.left, y + 8, { size: 26, bold: true });
  return (
    write(pdf, subtitle, sheet.left, y + 4, { size: 11, colour: ink.muted }) +
    18
  );
}
