import type { Status } from '../../domain/applications/application';

/** The one-tap move from each status that has an obvious one. */
export const NATURAL_NEXT: Partial<
  Record<Status, { status: Status; label: string }>
> = {
  planned: { status: 'applied', label: 'Mark as applied' },
  applied: { status: 'awaiting', label: 'Mark as awaiting' },
  rejected: { status: 'awaiting', label: 'I have appealed' },
  withdrawn: { status: 'planned', label: 'Reopen' },
};
