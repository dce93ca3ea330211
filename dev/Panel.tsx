import { useSyncExternalStore, type ReactElement } from 'react';
import type { Storage } from '../src/storage/storage';
import { SAMPLE_STUDENTS } from './sampleStudents';
import { seed, type Seed } from './seed';
import { browserFile } from './standIns/browserFile';
import type { Phone } from './standIns/phone';

interface Props {
  phone: Phone;
  storage: Storage;
}

/** Plays the part of the phone around the app. */
export function Panel({ phone, storage }: Props): ReactElement {
  const {
    online,
    allowsNotifications,
    pending,
    opened,
    sharedTexts,
    sharedFiles,
  } = useSyncExternalStore(phone.subscribe, phone.state);

  async function startAgainWith(data: Seed): Promise<void> {
    await storage.destroy();
    await seed(await storage.open(), data);
    location.reload();
  }

  function damageDatabase(): void {
    browserFile.write(
      new TextEncoder().encode('This is not a database.'.repeat(100)),
    );
    location.reload();
  }

  return (
    <>
      <h2>Load a sample student</h2>
      {Object.entries(SAMPLE_STUDENTS).map(([name, student]) => (
        <button key={name} onClick={() => startAgainWith(student(new Date()))}>
          {name}
        </button>
      ))}
      <h2>Phone</h2>
      <button onClick={() => startAgainWith({})}>Fresh install</button>
      <button onClick={damageDatabase}>Damage the database</button>
      <label>
        <input
          type="checkbox"
          checked={!online}
          onChange={() => phone.setOnline(!online)}
        />{' '}
        Go offline
      </label>
      <label>
        <input
          type="checkbox"
          checked={!allowsNotifications}
          onChange={() => phone.allowNotifications(!allowsNotifications)}
        />{' '}
        Deny notifications
      </label>
      <h2>Scheduled</h2>
      <ul aria-label="Scheduled">
        {pending.map(({ id, fireAt, title, body, target }) => (
          <li key={id}>
            {new Date(fireAt).toLocaleString('en-GB')}: {title}. {body}{' '}
            <button onClick={() => phone.tapNotification(target)}>Tap</button>
          </li>
        ))}
      </ul>
      <h2>Opened and shared</h2>
      <ul aria-label="Opened and shared">
        {[...opened, ...sharedTexts, ...sharedFiles.map(file => file.name)].map(
          (entry, index) => (
            <li key={index}>{entry}</li>
          ),
        )}
      </ul>
    </>
  );
}
