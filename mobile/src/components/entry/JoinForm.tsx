import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { Membership } from '../../api/types';
import { useJoinForm } from '../../hooks/useJoinForm';
import { useActivateMembership } from '../../hooks/useMembershipChanges';
import { useTranslation } from '../../locales';
import { ScreenDiscardGuard, WriteButton } from '../ui';
import { EntryStep } from './EntryStep';
import { JoinFields } from './JoinFields';
import { SharedLimitSheet } from './SharedLimitSheet';

type JoinFormProps = { title: string; header?: ReactNode; onJoined?: (membership: Membership) => void };

/** The screen that redeems an invitation code and makes its building the active one. */
export function JoinForm({ title, header, onJoined }: JoinFormProps) {
  const t = useTranslation();
  const activateMembership = useActivateMembership();
  const [sharedMembership, setSharedMembership] = useState<Membership | null>(null);

  function finishJoining(membership: Membership): void {
    setSharedMembership(null);
    activateMembership(membership);
    onJoined?.(membership);
  }

  const { form, asksForName, write, submitForm } = useJoinForm((membership) => {
    Keyboard.dismiss();
    // Activating a first membership replaces this screen, so the notice has to come before it.
    if (membership.sharesApartment) setSharedMembership(membership);
    else finishJoining(membership);
  });

  return (
    <EntryStep
      title={title}
      description={t('entry.join.description')}
      header={header}
      footer={<WriteButton label={t('entry.join.submit')} write={write} onPress={submitForm} />}
    >
      <JoinFields form={form} asksForName={asksForName} onSubmit={submitForm} />
      <SharedLimitSheet membership={sharedMembership} onClose={finishJoining} />
      <ScreenDiscardGuard hasUnsavedInput={form.formState.isDirty} />
    </EntryStep>
  );
}
