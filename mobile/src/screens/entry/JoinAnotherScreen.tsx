import { JoinForm } from '../../components/entry/JoinForm';
import { useTranslation } from '../../locales';
import type { RootScreenProps } from '../../navigation/routes';

export function JoinAnotherScreen({ navigation }: RootScreenProps<'JoinAnother'>) {
  const t = useTranslation();
  return (
    <JoinForm
      title={t('entry.join.anotherTitle')}
      onJoined={() => navigation.popTo('Tabs', { screen: 'Schedule' })}
    />
  );
}
