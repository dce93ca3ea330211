import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import initSqlJs from 'sql.js';
import { App } from '../App';
import { bundledCatalogue } from '../src/services/bundledCatalogue';
import { Panel } from './Panel';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserFile } from './standIns/browserFile';
import { createPhone } from './standIns/phone';
import { createSqlJsStorage } from './standIns/sqlJsStorage';

// On by default on a phone, where it takes the tabs that are not showing out of reach.
enableScreens();

async function start(): Promise<void> {
  const sqlJs = await initSqlJs({
    locateFile: name => `/node_modules/sql.js/dist/${name}`,
  });
  const storage = createSqlJsStorage(sqlJs, browserFile);
  const phone = createPhone();

  const followBrowser = (): void => phone.setOnline(navigator.onLine);
  followBrowser();
  window.addEventListener('online', followBrowser);
  window.addEventListener('offline', followBrowser);

  const services = {
    ...phone.services,
    storage,
    catalogue: bundledCatalogue,
    DatePicker: BrowserDatePicker,
    clock: { now: () => new Date() },
  };
  createRoot(document.getElementById('phone')!).render(
    <App services={services} />,
  );
  createRoot(document.getElementById('panel')!).render(
    <Panel phone={phone} storage={storage} />,
  );
}

start();
