import Papa from 'papaparse';
import { extractText } from 'unpdf';

export async function pdfPages(
  user,
  path: string,
  method = 'GET',
  body = undefined,
) {
  const reply = await user.send(method, path, body);
  if (reply.status !== 200)
    throw new Error(`${path}: ${reply.status} ${reply.bytes}`);
  return (await extractText(new Uint8Array(reply.bytes))).text;
}

export async function pdfText(user, path: string) {
  return (await pdfPages(user, path)).join('\n');
}

export async function csvRows(user, path: string) {
  return Papa.parse<any>(await user.get(path), {
    header: true,
    skipEmptyLines: true,
  }).data;
}
