import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../locales';
import { Button } from '../ui';

export function BackToScheduleButton() {
  const t = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="tonal"
      label={t('session.backToSchedule')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Schedule' }, { pop: true })}
    />
  );
}
