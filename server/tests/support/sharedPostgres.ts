import type {TestProject} from 'vitest/node';
import {startPostgres} from './postgres';

declare module 'vitest' {
  interface ProvidedContext {
    database: 'sqlite' | 'postgres';
    postgresUrl: string;
  }
}

export default async (project: TestProject) => {
  const postgres = await startPostgres();
  project.provide('postgresUrl', postgres.url);
  return postgres.remove;
};
