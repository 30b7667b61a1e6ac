import { setImmediate } from 'node:timers/promises';
import {
  formatDate,
  formatMoney,
  formatSignedMoney,
  fullName,
  labels,
  localDateAt,
  localTimeAt,
  transactionTitle,
  type Language,
  type Summary,
  type Transaction,
} from '@cafeteria/contract';
import type { FileReply } from '../access/endpoint';
import { present, Refusal } from '../platform/errors';
import {
  ink,
  renderPdf,
  rule,
  sheet,
  write,
  type Pdf,
  type TextStyle,
} from '../platform/pdf';
import type { Services } from '../services';
import { letterhead } from './letterhead';
import { postedEntries } from './pages';
import type { Selection } from './selection';
import { openingBalance, summaryOf } from './totals';
import { noteOn, words } from './words';

/** Three times a whole school career. */
const ENTRIES_MAX = 10_000;
const TALLEST_ROW = 60;

const columns: (TextStyle & { x: number })[] = [
  { x: 0, width: 84 },
  { x: 86, width: 170, lines: 2 },
  { x: 260, width: 84 },
  { x: 344, width: 76, align: 'right' },
  { x: 423, width: 76, align: 'right' },
];

function drawCells(
  pdf: Pdf,
  cells: string[],
  y: number,
  style: TextStyle = {},
): number {
  return Math.max(
    ...columns.map(({ x, ...column }, index) =>
      write(pdf, cells[index] ?? '', sheet.left + x, y, {
        size: 8.5,
        ...column,
        ...style,
      }),
    ),
  );
}

function drawHeadings(pdf: Pdf, y: number, language: Language): number {
  const say = words[language];
  const cells = [
    say.date,
    say.type,
    say.receiptNumber,
    say.amount,
    say.balanceAfter,
  ];
  const below = drawCells(pdf, cells, y, { bold: true, colour: ink.muted }) + 5;
  rule(pdf, below);
  return below + 5;
}

function drawEntry(
  pdf: Pdf,
  entry: Transaction,
  y: number,
  language: Language,
): number {
  const description = [
    transactionTitle(entry, language),
    entry.method !== 'balance' && labels[language].method[entry.method],
    entry.status === 'reversed' && labels[language].status.reversed,
  ];
  let below = drawCells(
    pdf,
    [
      `${formatDate(entry.listedOn, language, 'dd/MM/yyyy')} ${localTimeAt(entry.listedAt, entry.timezone)}`,
      description.filter(Boolean).join(' · '),
      entry.receiptNumber ?? '',
      formatSignedMoney(entry.amount, entry.currency, language),
      formatMoney(present(entry.balanceAfter), entry.currency, language),
    ],
    y,
  );
  const note = noteOn(entry, language);
  if (note)
    below = write(pdf, note, sheet.left + 86, below + 1, {
      size: 7.5,
      colour: ink.muted,
      lines: 3,
    });
  rule(pdf, below + 4);
  return below + 9;
}

function drawSummary(
  pdf: Pdf,
  summary: Summary,
  currency: string,
  y: number,
  language: Language,
): number {
  const say = words[language];
  const figures: [string, string][] = [
    [say.opening, formatMoney(summary.opening, currency, language)],
    [say.toppedUp, formatSignedMoney(summary.toppedUp, currency, language)],
    [
      `${say.spent} (${summary.meals})`,
      formatSignedMoney(-summary.spent, currency, language),
    ],
    [say.other, formatSignedMoney(summary.other, currency, language)],
    [say.closing, formatMoney(summary.closing, currency, language)],
  ];
  pdf.roundedRect(sheet.left, y, sheet.width, 114, 12).fill(ink.panel);
  figures.forEach(([label, value], index) => {
    const style = {
      bold: index === figures.length - 1,
      width: sheet.width - 32,
    };
    write(pdf, label, sheet.left + 16, y + 14 + index * 18, style);
    write(pdf, value, sheet.left + 16, y + 14 + index * 18, {
      ...style,
      align: 'right',
    });
  });
  return y + 134;
}

function drawFooters(pdf: Pdf, timezone: string, language: Language): void {
  const pages = pdf.bufferedPageRange().count;
  const style = { size: 8, colour: ink.muted };
  for (let page = 0; page < pages; page += 1) {
    pdf.switchToPage(page);
    write(
      pdf,
      words[language].zone(timezone),
      sheet.left,
      sheet.bottom + 16,
      style,
    );
    write(
      pdf,
      words[language].page(page + 1, pages),
      sheet.left,
      sheet.bottom + 16,
      { ...style, align: 'right' },
    );
  }
}

export async function statementPdf(
  services: Services,
  selection: Selection,
  language: Language,
): Promise<FileReply> {
  const student = present(selection.students?.[0]);
  const entries: Transaction[] = [];
  for await (const lines of postedEntries(services, selection)) {
    entries.push(...lines.map(line => line.transaction));
    if (entries.length > ENTRIES_MAX) throw new Refusal('range_too_large');
  }
  // Summed from the printed entries, so a meal served meanwhile cannot unbalance it.
  const summary = summaryOf(await openingBalance(services, selection), entries);
  const today = localDateAt(services.clock.now(), student.timezone);
  const { to = today, from = entries[0]?.listedOn ?? to } = selection.criteria;
  const say = words[language];
  const period = say.period(
    formatDate(from, language),
    formatDate(to, language),
  );

  const content = await renderPdf(
    { title: say.statement, language },
    async pdf => {
      let y = letterhead(pdf, student.schoolName, say.statement, period);
      const who = [fullName(student), student.className]
        .filter(Boolean)
        .join(' · ');
      y = write(pdf, who, sheet.left, y, { size: 13, bold: true, lines: 6 });
      y = drawSummary(pdf, summary, student.currency, y + 12, language);
      if (entries.length === 0) write(pdf, say.noEntries, sheet.left, y);
      else y = drawHeadings(pdf, y, language);
      for (const entry of entries) {
        if (y + TALLEST_ROW > sheet.bottom + 16) {
          await setImmediate();
          y = drawHeadings(pdf.addPage(), sheet.top, language);
        }
        y = drawEntry(pdf, entry, y, language);
      }
      drawFooters(pdf, student.timezone, language);
    },
  );
  return { filename: `statement_${from}_${to}.pdf`, content };
}
