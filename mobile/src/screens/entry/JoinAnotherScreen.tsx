import { JoinForm } from '../../components/entry/JoinForm';
import { useTranslation } from '../../locales';
import type { RootScreenProps } from '../../navigation/routes';

export function JoinAnotherScreen({ navigation }: RootScreenProps<'JoinAnother'>) {
  const t = useTranslation();
  return (
    <JoinForm
      title={t('settings.buildings.join')}
      onJoined={() => navigation.popTo('Tabs', { screen: 'Schedule' })}
    />
  );
}
