import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../i18n';
import { radius, space, useColors } from '../theme';
import { Icon } from './icon';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

export type Option<Value> = {
  value: Value;
  label: string;
  spokenLabel?: string;
  icon?: LucideIcon;
  disabled?: boolean;
};

type ChipProps = {
  option: Option<unknown>;
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
};

function Chip({ option, role, checked, onPress }: ChipProps): ReactElement {
  const colors = useColors();
  const icon = checked ? Check : option.icon;
  const ink = checked ? 'onAccentTint' : 'text';
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      aria-label={option.spokenLabel ?? option.label}
      disabled={option.disabled}
      onPress={onPress}
      style={[
        styles.chip,
        { borderColor: checked ? colors.accent : colors.outline },
        checked && { backgroundColor: colors.accentTint },
      ]}
    >
      {icon && <Icon icon={icon} color={colors[ink]} size={18} />}
      <Text color={ink}>{option.label}</Text>
    </Tappable>
  );
}

type Props<Value, Chosen> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Chosen | undefined;
  onChange: (value: Chosen) => void;
};

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value, Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          option={option}
          role="radio"
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** The chosen values are kept in the order they were tapped. */
export function MultiChoiceChips<Value>({
  label,
  options,
  value = [],
  onChange,
}: Props<Value, Value[]>): ReactElement {
  function toggle(tapped: Value): void {
    onChange(
      value.includes(tapped)
        ? value.filter((other) => other !== tapped)
        : [...value, tapped],
    );
  }

  return (
    <Row wrap role="group" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          option={option}
          role="checkbox"
          checked={value.includes(option.value)}
          onPress={() => toggle(option.value)}
        />
      ))}
    </Row>
  );
}

export function WeekdayChips({
  onChange,
  ...props
}: Omit<Props<number, number[]>, 'options'>): ReactElement {
  const format = useFormat();
  const options = [1, 2, 3, 4, 5, 6, 7].map((value) => ({
    value,
    label: format.weekday(value, 'short'),
    spokenLabel: format.weekday(value),
  }));
  return (
    <MultiChoiceChips
      {...props}
      options={options}
      onChange={(days) => onChange(days.sort())}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    maxWidth: '100%',
    paddingHorizontal: space.inset,
    paddingVertical: space.tight + 2,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
