import { seed } from '../dev/seed';
import { createPhone } from '../dev/standIns/phone';
import { bundledCatalogue } from '../src/services/bundledCatalogue';
import { sqlStorage } from './sqlStorage';

/**
 * Services for a test: real SQL, a stand-in phone and a clock that can be set.
 * `data` is stored first, for a student who has finished onboarding.
 */
export async function standInServices({
  now = '2027-01-08T12:00',
  data,
  catalogue,
  ...given
} = {}) {
  const storage = given.storage ?? (await sqlStorage());
  const phone = given.phone ?? createPhone();
  const clock = { time: now, now: () => new Date(clock.time) };
  if (data) {
    await seed(await storage.open(), {
      ...data,
      settings: { onboarded: true, ...data.settings },
    });
  }
  return {
    storage,
    phone,
    clock,
    stored: async () => (await storage.open()).read(),
    services: {
      ...phone.services,
      storage,
      clock,
      catalogue: { ...bundledCatalogue, ...catalogue },
    },
  };
}
