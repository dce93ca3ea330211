import { anApplication } from '../dev/builders';
import { renderApp } from './renderApp';
import { tap } from './user';

export async function openTracker(applications, options = {}) {
  const app = await renderApp({ data: { applications }, ...options });
  await tap(/My applications/);
  return {
    ...app,
    application: async () => (await app.stored()).applications[0],
  };
}

/** Opens the editor on the one stored application. */
export async function openEditor(details = {}, options = {}) {
  const app = await openTracker([anApplication(details)], options);
  await tap(/^Sample Hardship Fund/);
  return app;
}
