import type { Application } from '../../domain/applications/application';
import { upsert, type SqlDatabase, type Statement } from './sql';

type ApplicationRow = Omit<Application, 'evidence' | 'history'> & {
  evidence: string;
  history: string;
};

export async function readApplications(
  db: SqlDatabase,
): Promise<Application[]> {
  const rows = await db.query<ApplicationRow>(
    'SELECT * FROM applications ORDER BY rowid',
  );
  return rows.map(row => ({
    ...row,
    evidence: JSON.parse(row.evidence),
    history: JSON.parse(row.history),
  }));
}

export function writeApplication(application: Application): Statement[] {
  const row: ApplicationRow = {
    ...application,
    evidence: JSON.stringify(application.evidence),
    history: JSON.stringify(application.history),
  };
  return [upsert('applications', row)];
}
