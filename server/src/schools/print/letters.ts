import { setImmediate } from 'node:timers/promises';
import { formatDate, fullName, localDateAt } from '@cafeteria/contract';
import type { Actor } from '../../access/actor';
import type { FileReply } from '../../access/endpoint';
import { present } from '../../platform/errors';
import { ink, renderPdf, sheet, write } from '../../platform/pdf';
import type { Services } from '../../services';
import { issueLinkCodes } from '../guardians';
import { printJob, type PrintRequest } from './printJob';

const en = {
  title: 'Your child’s cafeteria account',
  to: (name: string) => `To the family of ${name}`,
  intro:
    'You can now top up your child’s cafeteria account and see every meal, from your phone or computer.',
  steps: (url: string) => [
    `Open the school’s cafeteria app, or go to ${url}`,
    'Register with your email address.',
    'Choose to link a child, and enter this code:',
  ],
  terms: (date: string) =>
    `The code works once, until ${date}. Keep it private: it opens your child’s account. The school office can give a second guardian another code.`,
};

const fr: typeof en = {
  title: 'Le compte de cantine de votre enfant',
  to: name => `À la famille de ${name}`,
  intro:
    'Vous pouvez désormais recharger le compte de cantine de votre enfant et suivre chaque repas, depuis votre téléphone ou votre ordinateur.',
  steps: url => [
    `Ouvrez l’application de cantine de l’école, ou allez sur ${url}`,
    'Inscrivez-vous avec votre adresse e-mail.',
    'Choisissez de lier un enfant, puis saisissez ce code :',
  ],
  terms: date =>
    `Ce code sert une fois, jusqu’au ${date}. Gardez-le pour vous : il ouvre le compte de votre enfant. Le secrétariat peut en fournir un autre à un second responsable.`,
};

export async function printLetters(
  services: Services,
  admin: Actor,
  request: PrintRequest,
): Promise<FileReply> {
  const { school, students, language } = await printJob(
    services,
    admin,
    request,
  );
  const codes = await issueLinkCodes(
    services,
    students.map(student => student.id),
  );
  const say = { en, fr }[language];
  const { left } = sheet;
  const body = { size: 12, lines: 6 };
  const content = await renderPdf({ title: say.title, language }, async pdf => {
    for (const [index, student] of students.entries()) {
      const { code, expiresAt } = present(codes[index]);
      const who = [fullName(student), student.className]
        .filter(Boolean)
        .join(', ');
      pdf.addPage();
      let y = write(pdf, school.name, left, 72, {
        ...body,
        bold: true,
        colour: ink.blue,
      });
      y = write(pdf, say.title, left, y + 10, { size: 22, bold: true });
      y = write(pdf, say.to(who), left, y + 24, { ...body, bold: true });
      y = write(pdf, say.intro, left, y + 14, body) + 8;
      for (const [step, text] of say.steps(services.site.publicUrl).entries())
        y = write(pdf, `${step + 1}. ${text}`, left, y + 10, body);
      pdf.roundedRect(left, y + 20, sheet.width, 80, 12).fill(ink.panel);
      write(pdf, code, left, y + 41, { size: 32, bold: true, align: 'center' });
      const lastDay = formatDate(
        localDateAt(expiresAt, school.timezone),
        language,
      );
      write(pdf, say.terms(lastDay), left, y + 120, {
        ...body,
        colour: ink.muted,
      });
      await setImmediate();
    }
  });
  return { filename: 'letters.pdf', content };
}
