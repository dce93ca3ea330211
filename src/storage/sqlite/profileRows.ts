import type { Profile } from '../../domain/profile';
import { deleteAll, insert, type SqlDatabase, type Statement } from './sql';

type ProfileRow = Omit<Profile, 'flags'> & { flags: string };

export async function readProfile(db: SqlDatabase): Promise<Profile | null> {
  const [row] = await db.query<ProfileRow>('SELECT * FROM profile');
  return row ? { ...row, flags: JSON.parse(row.flags) } : null;
}

export function writeProfile(profile: Profile): Statement[] {
  const row: ProfileRow = { ...profile, flags: JSON.stringify(profile.flags) };
  return [deleteAll('profile'), insert('profile', row)];
}
