import {
  counterAmount,
  errorText,
  field,
  isErrorCode,
  typedAmount,
} from '@cafeteria/contract';
import * as z from 'zod';
import { invite } from '../accounts/invitations';
import type { SchoolRow } from '../db/schema';
import { transact } from '../db/transact';
import {
  officeSettings,
  readSettings,
  storageSettings,
} from '../platform/settings';
import { createSchool, newSchool } from '../schools/schools';
import type { Services } from '../services';
import { hyperswitchSettings } from '../topups/provider/hyperswitch';
import { setProvider } from '../topups/provider/schoolProvider';
import { requireData, withServices } from './services';

function readOptions<T>(shape: z.ZodType<T>, options: object): T {
  const { data, error } = shape.safeParse(options);
  if (!error) return data;
  const problems = error.issues.map(({ path, message }) => {
    const flag = String(path[0]).replace(
      /[A-Z]/g,
      letter => `-${letter.toLowerCase()}`,
    );
    return `--${flag}: ${isErrorCode(message) ? errorText(message, 'en') : message}`;
  });
  throw new Error(problems.join('\n'));
}

function allSchools({ db }: Services): Promise<SchoolRow[]> {
  return db.selectFrom('schools').selectAll().orderBy('name').execute();
}

async function chosenSchool(
  services: Services,
  wanted?: string,
): Promise<SchoolRow> {
  const [school, another] = (await allSchools(services)).filter(
    ({ id, name }) => wanted === undefined || wanted === id || wanted === name,
  );
  if (school && !another) return school;
  throw new Error(
    `${school ? 'Several schools match' : 'No school matches'}. Give --school an id from "cafeteria school list".`,
  );
}

function reportInvitation(email: string, url: string): void {
  console.log(
    `The running service emails ${email} this invitation, valid for 14 days:\n${url}`,
  );
}

export function create(options: object): Promise<void> {
  const { admin, ...fields } = readOptions(
    newSchool.extend({
      admin: field.email,
      mealPrice: typedAmount(counterAmount),
    }),
    options,
  );
  return withServices(readSettings(officeSettings), async services => {
    const { id, url } = await transact(services, async tx => {
      const school = await createSchool(tx, fields);
      return {
        id: school.id,
        url: await invite(tx, school, { email: admin, isAdmin: true }),
      };
    });
    console.log(`Created ${fields.name}, with the id ${id}`);
    reportInvitation(admin, url);
  });
}

export function inviteAdmin(options: { school?: string }): Promise<void> {
  const { admin } = readOptions(z.object({ admin: field.email }), options);
  return withServices(
    requireData(readSettings(officeSettings)),
    async services => {
      const school = await chosenSchool(services, options.school);
      reportInvitation(
        admin,
        await transact(services, tx =>
          invite(tx, school, { email: admin, isAdmin: true }),
        ),
      );
    },
  );
}

export function list(): Promise<void> {
  return withServices(
    requireData(readSettings(storageSettings)),
    async services => {
      for (const {
        id,
        name,
        currency,
        timezone,
        sealedProvider,
      } of await allSchools(services))
        console.log(
          [
            id,
            name,
            currency,
            timezone,
            `online top-up ${sealedProvider ? 'on' : 'off'}`,
          ].join('\t'),
        );
    },
  );
}

/** The keys come from the environment, since other users can read a command line. */
export function payments(options: { school?: string }): Promise<void> {
  const { baseUrl, profileId, apiKey, webhookKey } = hyperswitchSettings.shape;
  const given = readOptions(
    z.object({ url: baseUrl, profile: profileId }),
    options,
  );
  const settings = readSettings(
    officeSettings.extend({
      PROVIDER_API_KEY: apiKey,
      PROVIDER_WEBHOOK_KEY: webhookKey,
    }),
  );
  return withServices(requireData(settings), async services => {
    const school = await chosenSchool(services, options.school);
    await setProvider(services, school.id, {
      baseUrl: given.url,
      profileId: given.profile,
      apiKey: settings.PROVIDER_API_KEY,
      webhookKey: settings.PROVIDER_WEBHOOK_KEY,
    });
    console.log(
      `Online top-up is on for ${school.name}. Set the profile’s webhook address to:`,
    );
    console.log(`${settings.PUBLIC_URL}/webhooks/payments/${school.id}`);
  });
}
