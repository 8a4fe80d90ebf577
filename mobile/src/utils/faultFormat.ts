import type { Schema } from '../api/types';
import { translate } from '../locales';
import { formatDate } from './format';

/** Names what a report is about, such as 'Dryer, door'. */
export function formatFaultTitle({ applianceName, category }: Schema['FaultReport']): string {
  return `${applianceName ?? translate('problems.room')}, ${formatFaultCategory(category)}`;
}

/** Names a category for use inside a sentence. */
export function formatFaultCategory(category: Schema['FaultCategory']): string {
  return translate(`problems.inlineCategories.${category}`);
}

/** Says where and when a report was made, such as 'Laundry A, 4 January'. */
export function formatFaultOrigin({ roomName, date }: Schema['FaultReport']): string {
  return `${roomName}, ${formatDate(date, 'dayMonth')}`;
}
