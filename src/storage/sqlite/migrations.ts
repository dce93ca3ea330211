/**
 * Migration n takes a database from `user_version` n - 1 to n.
 * Once a migration has been released, add another instead of editing it.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE settings (
      key TEXT PRIMARY KEY,
      value TEXT NOT NULL
    )`,
    `CREATE TABLE profile (
      id TEXT PRIMARY KEY,
      universityId TEXT,
      universityName TEXT NOT NULL,
      year INTEGER NOT NULL,
      level TEXT NOT NULL,
      feeStatus TEXT NOT NULL,
      homeNation TEXT,
      flags TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,
    `CREATE TABLE scans (
      id TEXT PRIMARY KEY,
      createdAt TEXT NOT NULL,
      scannedOn TEXT NOT NULL,
      monthStart TEXT NOT NULL,
      daysInMonth INTEGER NOT NULL,
      lines TEXT NOT NULL,
      rentIncludesBills INTEGER NOT NULL,
      monthsToLast INTEGER NOT NULL,
      totalIncome INTEGER NOT NULL,
      totalOut INTEGER NOT NULL,
      shortfall INTEGER NOT NULL,
      daysUntilEmpty INTEGER,
      totalSaving INTEGER NOT NULL
    )`,
    `CREATE TABLE subscriptions (
      scanId TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
      position INTEGER NOT NULL,
      catalogId TEXT,
      name TEXT NOT NULL,
      pence INTEGER NOT NULL,
      period TEXT NOT NULL,
      studentPlan INTEGER NOT NULL,
      unused INTEGER NOT NULL,
      priceBeforeSwitch TEXT NOT NULL,
      PRIMARY KEY (scanId, position)
    ) WITHOUT ROWID`,
    `CREATE TABLE leaks (
      scanId TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
      position INTEGER NOT NULL,
      kind TEXT NOT NULL,
      description TEXT NOT NULL,
      monthlySaving INTEGER NOT NULL,
      approximate INTEGER NOT NULL,
      PRIMARY KEY (scanId, position)
    ) WITHOUT ROWID`,
    `CREATE TABLE spendingPlan (
      available INTEGER NOT NULL,
      billsDue INTEGER NOT NULL,
      nextPaymentOn TEXT NOT NULL,
      enteredOn TEXT NOT NULL
    )`,
    `CREATE TABLE applications (
      id TEXT PRIMARY KEY,
      bursaryId TEXT,
      name TEXT NOT NULL,
      provider TEXT NOT NULL,
      url TEXT,
      fundType TEXT NOT NULL,
      automatic INTEGER NOT NULL,
      decisionWorkingDays INTEGER,
      status TEXT NOT NULL,
      appliedOn TEXT,
      deadline TEXT,
      remindOn TEXT,
      requested INTEGER,
      awarded INTEGER,
      reference TEXT NOT NULL,
      notes TEXT NOT NULL,
      evidence TEXT NOT NULL,
      history TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,
    `CREATE TABLE savedDiscounts (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL
    )`,
  ],
];
