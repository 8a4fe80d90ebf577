import type { Language, Membership, Schema } from '../api/types';
import { translate } from '../locales';
import { createTranslator } from '../locales/catalog';
import { getLocalDate } from './calendar';
import { INVITATION_CODE, parseCode } from './codes';
import { formatDate } from './format';

export function formatInvitationCode(code: string): string {
  return parseCode(code, INVITATION_CODE).masked;
}

export function formatExpiry(
  invitation: Schema['Invitation'],
  timezone: string,
  language?: Language,
): string {
  return formatDate(getLocalDate(invitation.expiresAt, timezone), 'dayMonthYear', language);
}

/** Builds the message to share in the recipient's `language`, which may differ from the app's. */
export function buildInvitationMessage(
  invitation: Schema['Invitation'],
  { buildingName, managerOrg, timezone }: Membership,
  language: Language,
): string {
  const t = createTranslator(language);
  const url = invitation.appDownloadUrl;
  return [
    t(`manage.invitations.message.${invitation.role}`, { buildingName }),
    t('manage.invitations.message.instructions', {
      code: formatInvitationCode(invitation.code),
      date: formatExpiry(invitation, timezone, language),
    }),
    ...(url ? [t('manage.invitations.message.download', { url })] : []),
    managerOrg,
  ].join('\n\n');
}

export function formatRemainingUses({ maxUses, usedCount }: Schema['Invitation']): string {
  return translate('manage.invitations.remainingUses', {
    remainingCount: maxUses - usedCount,
    count: maxUses,
  });
}
