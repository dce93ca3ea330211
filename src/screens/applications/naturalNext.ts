import type {
  Application,
  Status,
} from '../../domain/applications/application';

interface Move {
  status: Status;
  label: string;
}

const MOVES: Partial<Record<Status, Move>> = {
  planned: { status: 'applied', label: 'Mark as applied' },
  applied: { status: 'awaiting', label: 'Mark as awaiting' },
  rejected: { status: 'awaiting', label: 'I have appealed' },
  withdrawn: { status: 'planned', label: 'Reopen' },
};

/** The one-tap move, where there is an obvious one. An automatic award is never applied for. */
export function naturalNext({
  status,
  automatic,
}: Application): Move | undefined {
  return automatic && status === 'planned' ? undefined : MOVES[status];
}
