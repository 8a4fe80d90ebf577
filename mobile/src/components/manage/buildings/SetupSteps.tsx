import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../../api/types';
import { useTranslation } from '../../../locales';
import { spacing } from '../../../theme';
import { getNextSetupStep, isStepDone, SETUP_STEPS, type SetupStep } from '../../../utils/buildingSetup';
import { joinLabels } from '../../../utils/format';
import { AppText, Button, CountdownDial, ListRow, type IconName } from '../../ui';

const STEP_ICONS: Record<SetupStep, IconName> = {
  room: 'door',
  appliances: 'washing-machine',
  invitation: 'email-outline',
};

type SetupProgressProps = { building: Schema['Building']; onContinue?: () => void };

/** The dial shows the number of the current step, and fills with each one. */
export function SetupProgress({ building, onContinue }: SetupProgressProps) {
  const t = useTranslation();
  const doneCount = SETUP_STEPS.filter((step) => isStepDone(building, step)).length;
  return (
    <View style={styles.progress}>
      <CountdownDial size={148} level={(doneCount + 1) / (SETUP_STEPS.length + 1)}>
        <AppText variant="countdown" aria-hidden>
          {doneCount + 1}/{SETUP_STEPS.length}
        </AppText>
      </CountdownDial>
      <AppText variant="heading" role="heading" centered style={styles.title}>
        {t('manage.setup.title', { count: SETUP_STEPS.length - doneCount })}
      </AppText>
      <AppText variant="value" color="onSurfaceVariant" centered>
        {t('manage.setup.message')}
      </AppText>
      {onContinue && <Button label={t('manage.setup.continue')} onPress={onContinue} style={styles.button} />}
    </View>
  );
}

type SetupStepsProps = { building: Schema['Building']; onSelect: (step: SetupStep) => void };

export function SetupSteps({ building, onSelect }: SetupStepsProps) {
  const t = useTranslation();
  const nextStep = getNextSetupStep(building);
  return SETUP_STEPS.map((step, index) => {
    const isDone = isStepDone(building, step);
    const needsRoom = step !== 'room' && building.roomCount === 0;
    const title = t(`manage.setup.${step}.title`);
    const subtitle = isDone ? t('manage.setup.done') : t(`manage.setup.${step}.hint`);
    return (
      <ListRow
        key={step}
        title={title}
        subtitle={subtitle}
        accessibilityLabel={joinLabels(String(index + 1), title, subtitle)}
        icon={isDone ? 'check' : STEP_ICONS[step]}
        avatarTone={isDone || step === nextStep ? 'primary' : 'neutral'}
        divider={index > 0}
        chevron={!isDone && !needsRoom}
        onPress={isDone || needsRoom ? undefined : () => onSelect(step)}
      />
    );
  });
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.md },
  title: { marginTop: spacing.sm },
  button: { alignSelf: 'stretch', marginTop: spacing.md },
});
