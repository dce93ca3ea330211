import type { Application } from './application';

// A label appears once in a checklist, so it identifies its item.

export function addEvidence(
  application: Application,
  typed: string,
): Application {
  const label = typed.trim();
  const listed = application.evidence.some(
    item => item.label.toLowerCase() === label.toLowerCase(),
  );
  if (label === '' || listed) {
    return application;
  }
  return {
    ...application,
    evidence: [
      ...application.evidence,
      { label, ready: false, suggested: false },
    ],
  };
}

export function tickEvidence(
  application: Application,
  label: string,
  ready: boolean,
): Application {
  return {
    ...application,
    evidence: application.evidence.map(item =>
      item.label === label ? { ...item, ready } : item,
    ),
  };
}

export function removeEvidence(
  application: Application,
  label: string,
): Application {
  return {
    ...application,
    evidence: application.evidence.filter(item => item.label !== label),
  };
}
