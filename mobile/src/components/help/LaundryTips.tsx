import { useTranslation } from '../../locales';
import { ListRow, SectionHeading } from '../ui';

const TIPS = [
  { name: 'temperature', icon: 'thermometer-low' },
  { name: 'load', icon: 'hand-back-right-outline' },
  { name: 'spin', icon: 'rotate-right' },
  { name: 'filter', icon: 'tumble-dryer' },
  { name: 'door', icon: 'washing-machine' },
] as const;

export function LaundryTips() {
  const t = useTranslation();
  return (
    <>
      <SectionHeading title={t('help.tipsTitle')} />
      {TIPS.map(({ name, icon }, index) => (
        <ListRow
          key={name}
          icon={icon}
          avatarTone="neutral"
          title={t(`help.tips.${name}.title`)}
          subtitle={t(`help.tips.${name}.text`)}
          divider={index > 0}
        />
      ))}
    </>
  );
}
