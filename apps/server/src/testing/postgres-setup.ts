import { startPostgres } from '../../../../scripts/postgres.ts';

export default async function setup(project) {
  const postgres = await startPostgres({ fsync: 'off', max_connections: '300' });
  project.provide('postgresUrl', postgres.url);
  return postgres.stop;
}
