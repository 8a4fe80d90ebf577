import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type ChoiceRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'divider' | 'disabled'> & {
  checked: boolean;
  onChange: (checked: boolean) => void;
};

export function CheckboxRow({ checked, onChange, ...rowProps }: Omit<ChoiceRowProps, 'icon'>) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      leading={
        <Icon
          name={checked ? 'check-circle' : 'circle-outline'}
          size={26}
          color={checked ? 'primary' : 'onSurfaceVariant'}
        />
      }
    />
  );
}

export function SwitchRow({ checked, onChange, ...rowProps }: ChoiceRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch value={checked} />
        </View>
      }
    />
  );
}

/** One option of a single choice, ticked when selected. */
export function RadioRow({ checked, onChange, ...rowProps }: ChoiceRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={checked}
      onPress={() => onChange(true)}
      trailing={checked && <Icon name="check" color="primary" />}
    />
  );
}
