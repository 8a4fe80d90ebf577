import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { revokeInvitation } from '../../../api/managedInvitations';
import type { Membership, Schema } from '../../../api/types';
import { useAdapters } from '../../../context/AdaptersContext';
import { getLanguage, LANGUAGE_NAMES, LANGUAGES } from '../../../context/languageStore';
import { useTranslation } from '../../../locales';
import { spacing } from '../../../theme';
import {
  buildInvitationMessage,
  formatExpiry,
  formatInvitationCode,
  formatRemainingUses,
} from '../../../utils/invitationText';
import { Button, ChipField, FieldStack, SheetContent, TextPanel } from '../../ui';
import { ConfirmedAction } from '../ConfirmedAction';

type InvitationDetailsProps = {
  invitation: Schema['Invitation'];
  membership: Membership;
  onRevoked: () => void;
};

/** An active code, with the ways to pass it on. */
export function InvitationDetails({ invitation, membership, onRevoked }: InvitationDetailsProps) {
  const t = useTranslation();
  const { sharing } = useAdapters();
  const [language, setLanguage] = useState(getLanguage);
  const [isCopied, setCopied] = useState(false);
  const code = formatInvitationCode(invitation.code);
  const expiry = t('manage.invitations.until', { date: formatExpiry(invitation, membership.timezone) });
  const message = buildInvitationMessage(invitation, membership, language);

  async function copyCode(): Promise<void> {
    await sharing.copyText(code);
    setCopied(true);
  }

  return (
    <SheetContent
      overline={t(`manage.invitations.codeFor.${invitation.role}`)}
      title={code}
      titleVariant="display"
      description={`${formatRemainingUses(invitation)}. ${expiry}.`}
      footer={
        <Button
          icon="share-variant-outline"
          label={t('manage.invitations.share')}
          onPress={() => void sharing.shareText(message)}
        />
      }
    >
      <FieldStack>
        <View style={styles.actions}>
          <Button
            variant="tonal"
            compact
            icon={isCopied ? 'check' : 'content-copy'}
            label={t(isCopied ? 'manage.invitations.copied' : 'manage.invitations.copy')}
            onPress={() => void copyCode()}
          />
          <ConfirmedAction
            label={t('manage.invitations.revoke')}
            buttonProps={{ compact: true }}
            title={t('manage.invitations.revokeTitle')}
            message={t('manage.invitations.revokeMessage')}
            write={() => revokeInvitation(invitation.id)}
            onSuccess={onRevoked}
          />
        </View>
        <ChipField
          label={t('manage.invitations.language')}
          options={LANGUAGES.map((value) => ({
            value,
            label: value.toUpperCase(),
            accessibilityLabel: LANGUAGE_NAMES[value],
          }))}
          value={language}
          onChange={setLanguage}
        />

        <TextPanel text={message} />
      </FieldStack>
    </SheetContent>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs } });
