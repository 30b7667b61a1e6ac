import {
  formatDate,
  formatMoney,
  formatSignedMoney,
  labels,
  localTimeAt,
  transactionTitle,
  type Language,
  type TransactionDetail,
} from '@cafeteria/contract';
import type { FileReply } from '../access/endpoint';
import { Refusal } from '../platform/errors';
import { ink, renderPdf, rule, sheet, write } from '../platform/pdf';
import { letterhead } from './letterhead';
import { noteOn, words } from './words';

const VALUE_X = sheet.left + 160;

export async function receiptPdf(
  { transaction, schoolName, className, paidBy }: TransactionDetail,
  language: Language,
): Promise<FileReply> {
  const { receiptNumber, balanceAfter, currency, timezone } = transaction;
  if (receiptNumber === null || balanceAfter === null)
    throw new Refusal('not_found');
  const say = words[language];
  const facts: [string, string | null][] = [
    [say.student, transaction.studentName],
    [say.className, className],
    [say.date, formatDate(transaction.listedOn, language)],
    [say.time, localTimeAt(transaction.listedAt, timezone)],
    [say.method, labels[language].method[transaction.method]],
    [say.status, labels[language].status[transaction.status]],
    [say.paidBy, paidBy],
    [say.reference, transaction.pspReference],
    [say.note, noteOn(transaction, language)],
    [say.balanceAfter, formatMoney(balanceAfter, currency, language)],
  ];

  const title = `${say.receipt} ${receiptNumber}`;
  const content = await renderPdf({ title, language }, pdf => {
    let y = letterhead(
      pdf,
      schoolName,
      say.receipt,
      `${say.receiptNumber} ${receiptNumber}`,
    );
    pdf.roundedRect(sheet.left, y, sheet.width, 84, 12).fill(ink.blue);
    const onBlue = { bold: true, colour: ink.white };
    write(
      pdf,
      transactionTitle(transaction, language),
      sheet.left + 18,
      y + 16,
      { ...onBlue, size: 12 },
    );
    write(
      pdf,
      formatSignedMoney(transaction.amount, currency, language),
      sheet.left + 18,
      y + 36,
      { ...onBlue, size: 28 },
    );
    y += 104;
    for (const [label, value] of facts) {
      if (value) {
        write(pdf, label, sheet.left, y, { size: 11, colour: ink.muted });
        y =
          write(pdf, value, VALUE_X, y, {
            size: 11,
            lines: 6,
            align: 'right',
          }) + 9;
        rule(pdf, y);
        y += 10;
      }
    }
    write(pdf, say.zone(timezone), sheet.left, y + 8, {
      size: 8,
      colour: ink.muted,
    });
  });
  return { filename: `receipt_${receiptNumber}.pdf`, content };
}
