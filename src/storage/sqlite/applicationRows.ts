import type { Application } from '../../domain/applications/application';
import { upsert, type SqlDatabase, type Statement } from './sql';

type ApplicationRow = Omit<
  Application,
  'automatic' | 'evidence' | 'history'
> & { automatic: number; evidence: string; history: string };

export async function readApplications(
  db: SqlDatabase,
): Promise<Application[]> {
  const rows = await db.query<ApplicationRow>(
    'SELECT * FROM applications ORDER BY rowid',
  );
  return rows.map(row => ({
    ...row,
    automatic: Boolean(row.automatic),
    evidence: JSON.parse(row.evidence),
    history: JSON.parse(row.history),
  }));
}

export function writeApplication(application: Application): Statement[] {
  const row: ApplicationRow = {
    ...application,
    automatic: Number(application.automatic),
    evidence: JSON.stringify(application.evidence),
    history: JSON.stringify(application.history),
  };
  return [upsert('applications', row)];
}
