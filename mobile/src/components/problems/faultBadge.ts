import type { Schema } from '../../api/types';
import { translate } from '../../locales';
import type { Tone } from '../../theme';
import type { StatusBadgeProps } from '../ui';

const STATUS_TONES: Record<Schema['FaultStatus'], Tone> = {
  open: 'warning',
  acknowledged: 'neutral',
  resolved: 'primary',
};

export function getFaultBadge(status: Schema['FaultStatus']): StatusBadgeProps {
  return { label: translate(`problems.status.${status}`), tone: STATUS_TONES[status] };
}
