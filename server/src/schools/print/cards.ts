import { setImmediate } from 'node:timers/promises';
import { fullName } from '@cafeteria/contract';
import type { Actor } from '../../access/actor';
import type { FileReply } from '../../access/endpoint';
import { chunks } from '../../platform/lists';
import { ink, renderPdf, write, type Pdf } from '../../platform/pdf';
import type { Services } from '../../services';
import { printJob, type PrintRequest } from './printJob';

/** A bank card's size, in points; two across and five down. */
const card = { width: 243, height: 153, left: 54, top: 38, padding: 14 };
const CARDS_A_PAGE = 10;
const QUIET_MODULES = 10;
const MODULE_MAX = 1.44;

/** `widths` alternates bars and spaces, in modules. */
function drawBars(pdf: Pdf, widths: number[], left: number, top: number): void {
  const modules = widths.reduce((sum, width) => sum + width, 0);
  const unit = Math.min(MODULE_MAX, card.width / (modules + 2 * QUIET_MODULES));
  let x = left + (card.width - modules * unit) / 2;
  widths.forEach((width, index) => {
    if (index % 2 === 0) pdf.rect(x, top, width * unit, 48);
    x += width * unit;
  });
  pdf.fill('#000000');
}

export async function printCards(
  services: Services,
  admin: Actor,
  request: PrintRequest,
): Promise<FileReply> {
  const { school, students, language } = await printJob(
    services,
    admin,
    request,
  );
  const { default: barcodes } = await import('bwip-js/node');
  const content = await renderPdf(
    { title: school.name, language },
    async pdf => {
      for (const page of chunks(students, CARDS_A_PAGE)) {
        pdf.addPage();
        page.forEach((student, index) => {
          const left = card.left + (index % 2) * card.width;
          const top = card.top + Math.floor(index / 2) * card.height;
          const x = left + card.padding;
          const width = card.width - 2 * card.padding;
          pdf
            .rect(left, top, card.width, card.height)
            .lineWidth(0.5)
            .stroke(ink.muted);
          write(pdf, school.name, x, top + 11, {
            width,
            size: 8,
            bold: true,
            colour: ink.blue,
          });
          const below = write(pdf, fullName(student), x, top + 25, {
            width,
            size: 12,
            bold: true,
            lines: 2,
          });
          write(pdf, student.className, x, below + 2, {
            width,
            colour: ink.muted,
          });
          const [symbol] = barcodes.raw('code128', student.cardCode, '') as {
            sbs: number[];
          }[];
          drawBars(pdf, symbol?.sbs ?? [], left, top + 80);
          write(pdf, student.cardCode, x, top + 132, {
            width,
            size: 8,
            align: 'center',
          });
        });
        await setImmediate();
      }
    },
  );
  return { filename: 'cards.pdf', content };
}
