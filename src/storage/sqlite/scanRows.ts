import { groupBy } from '../../domain/group';
import type { Period } from '../../domain/scan/amount';
import type { Leak } from '../../domain/scan/leaks';
import type { Scan } from '../../domain/scan/scan';
import type { Subscription } from '../../domain/scan/subscription';
import {
  deleteWhere,
  insert,
  upsert,
  type SqlDatabase,
  type Statement,
} from './sql';

type ScanRow = Omit<
  Scan,
  'lines' | 'rentIncludesBills' | 'subscriptions' | 'leaks'
> & {
  lines: string;
  rentIncludesBills: number;
};

type SubscriptionRow = {
  catalogId: string | null;
  name: string;
  pence: number;
  period: Period;
  studentPlan: number;
  unused: number;
  priceBeforeSwitch: string;
};

type LeakRow = Omit<Leak, 'approximate'> & { approximate: number };

type OfScan<Row> = Row & { scanId: string };

const NO_LIMIT = -1;
// In the order saved, which stays right when the phone's clock is changed.
const NEWEST_SCANS = 'FROM scans ORDER BY rowid DESC LIMIT ?';

export async function readScans(
  db: SqlDatabase,
  limit: number = NO_LIMIT,
): Promise<Scan[]> {
  const [scans, subscriptions, leaks] = await Promise.all([
    db.query<ScanRow>(`SELECT * ${NEWEST_SCANS}`, [limit]),
    readByScan<SubscriptionRow>(db, 'subscriptions', limit),
    readByScan<LeakRow>(db, 'leaks', limit),
  ]);
  return scans.map(row => ({
    ...row,
    lines: JSON.parse(row.lines),
    rentIncludesBills: Boolean(row.rentIncludesBills),
    subscriptions: (subscriptions.get(row.id) ?? []).map(toSubscription),
    leaks: (leaks.get(row.id) ?? []).map(toLeak),
  }));
}

export function writeScan({
  subscriptions,
  leaks,
  ...scan
}: Scan): Statement[] {
  const scanId = scan.id;
  const row: ScanRow = {
    ...scan,
    lines: JSON.stringify(scan.lines),
    rentIncludesBills: Number(scan.rentIncludesBills),
  };
  return [
    upsert('scans', row),
    deleteWhere('subscriptions', 'scanId', scanId),
    deleteWhere('leaks', 'scanId', scanId),
    ...subscriptions.map((each, position) =>
      insert('subscriptions', { scanId, position, ...toSubscriptionRow(each) }),
    ),
    ...leaks.map((each, position) =>
      insert('leaks', { scanId, position, ...toLeakRow(each) }),
    ),
  ];
}

async function readByScan<Row>(
  db: SqlDatabase,
  table: string,
  limit: number,
): Promise<Map<string, Row[]>> {
  const rows = await db.query<OfScan<Row>>(
    `SELECT * FROM ${table} WHERE scanId IN (SELECT id ${NEWEST_SCANS}) ORDER BY scanId, position`,
    [limit],
  );
  return groupBy(rows, row => row.scanId);
}

function toSubscription(row: SubscriptionRow): Subscription {
  return {
    catalogId: row.catalogId,
    name: row.name,
    price: { pence: row.pence, period: row.period },
    studentPlan: Boolean(row.studentPlan),
    unused: Boolean(row.unused),
    priceBeforeSwitch: JSON.parse(row.priceBeforeSwitch),
  };
}

function toSubscriptionRow(subscription: Subscription): SubscriptionRow {
  return {
    catalogId: subscription.catalogId,
    name: subscription.name,
    ...subscription.price,
    studentPlan: Number(subscription.studentPlan),
    unused: Number(subscription.unused),
    priceBeforeSwitch: JSON.stringify(subscription.priceBeforeSwitch),
  };
}

function toLeak({
  kind,
  description,
  monthlySaving,
  approximate,
}: LeakRow): Leak {
  return {
    kind,
    description,
    monthlySaving,
    approximate: Boolean(approximate),
  };
}

function toLeakRow(leak: Leak): LeakRow {
  return { ...leak, approximate: Number(leak.approximate) };
}
