import { startPostgres } from '../../../bench/rig/postgres';

export default async function setup(project) {
  const postgres = await startPostgres({ fsync: 'off' });
  project.provide('postgresUrl', postgres.url);
  return () => postgres.stop();
}
