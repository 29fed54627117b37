import type { TestProject } from 'vitest/node';
import { findPostgres, startCluster } from './postgres-cluster';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl: string | undefined;
  }
}

export default async function startPostgres(project: TestProject) {
  const cluster = await startCluster(findPostgres() ?? '', { fsync: false });
  project.provide('postgresUrl', cluster.url);
  return cluster.remove;
}
