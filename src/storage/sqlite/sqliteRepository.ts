import type { SavedDiscount } from '../../domain/discounts';
import type { SpendingPlan } from '../../domain/spendingPlan';
import type { Repository } from '../repository';
import { readApplications, writeApplication } from './applicationRows';
import { readProfile, writeProfile } from './profileRows';
import { readScans, writeScan } from './scanRows';
import { readSettings, writeSettings } from './settingsRows';
import {
  deleteAll,
  deleteWhere,
  insert,
  upsert,
  type SqlDatabase,
} from './sql';

export function createSqliteRepository(db: SqlDatabase): Repository {
  return {
    async read(scanLimit) {
      const [settings, profile, scans, plans, applications, savedDiscounts] =
        await Promise.all([
          readSettings(db),
          readProfile(db),
          readScans(db, scanLimit),
          db.query<SpendingPlan>('SELECT * FROM spendingPlan'),
          readApplications(db),
          db.query<SavedDiscount>(
            'SELECT * FROM savedDiscounts ORDER BY rowid',
          ),
        ]);
      const spendingPlan = plans.at(0) ?? null;
      return {
        settings,
        profile,
        scans,
        spendingPlan,
        applications,
        savedDiscounts,
      };
    },
    saveSettings: changes => db.transaction(writeSettings(changes)),
    saveProfile: profile => db.transaction(writeProfile(profile)),
    saveScan: scan => db.transaction(writeScan(scan)),
    deleteScan: id => db.transaction([deleteWhere('scans', 'id', id)]),
    saveSpendingPlan: plan =>
      db.transaction([
        deleteAll('spendingPlan'),
        insert('spendingPlan', { ...plan }),
      ]),
    deleteSpendingPlan: () => db.transaction([deleteAll('spendingPlan')]),
    saveApplication: application =>
      db.transaction(writeApplication(application)),
    deleteApplication: id =>
      db.transaction([deleteWhere('applications', 'id', id)]),
    saveDiscount: ({ id, title }) =>
      db.transaction([upsert('savedDiscounts', { id, title })]),
    deleteDiscount: id =>
      db.transaction([deleteWhere('savedDiscounts', 'id', id)]),
  };
}
