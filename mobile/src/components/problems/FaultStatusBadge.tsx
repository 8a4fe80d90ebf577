import type { Schema } from '../../api/types';
import { useTranslation } from '../../locales';
import type { Tone } from '../../theme';
import { StatusBadge } from '../ui';

const STATUS_TONES: Record<Schema['FaultStatus'], Tone> = {
  open: 'warning',
  acknowledged: 'neutral',
  resolved: 'primary',
};

export function FaultStatusBadge({ status }: { status: Schema['FaultStatus'] }) {
  const t = useTranslation();
  return <StatusBadge label={t(`problems.status.${status}`)} tone={STATUS_TONES[status]} />;
}
