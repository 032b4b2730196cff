import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './app-text';
import { CheckIndicator } from './check-indicator';
import { Icon, type IconName } from './icon';
import { PressableScale, type PressableScaleProps } from './pressable-scale';
import { ToggleIndicator } from './toggle';

type RowText = { title: string; subtitle?: string; icon?: IconName; isDestructive?: boolean };

function RowLabel({ title, subtitle, icon, isDestructive = false }: RowText): ReactElement {
  return (
    <View style={styles.label}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.texts}>
        <AppText weight="medium" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

type ListRowProps = RowText & Omit<PressableScaleProps, 'children' | 'style'> & { accessory?: ReactNode };

/** A pressable row. Its accessory is a chevron unless another is given. */
export function ListRow({
  title,
  subtitle,
  icon,
  isDestructive,
  accessory = <Icon name="chevron-right" color="textSecondary" />,
  ...pressableProps
}: ListRowProps): ReactElement {
  return (
    <PressableScale
      aria-label={subtitle ? `${title}. ${subtitle}` : title}
      {...pressableProps}
      style={styles.row}
    >
      <RowLabel title={title} subtitle={subtitle} icon={icon} isDestructive={isDestructive} />
      {accessory}
    </PressableScale>
  );
}

type SwitchRowProps = RowText & { value: boolean; onChange(value: boolean): void; disabled?: boolean };

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={<ToggleIndicator value={value} />}
    />
  );
}

type RadioRowProps = RowText & { isSelected: boolean; onSelect(): void };

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      accessory={<CheckIndicator isChecked={isSelected} />}
    />
  );
}

/** A row that is not pressable: a label, with an optional control or text under it. */
export function StaticRow({ children, ...rowText }: RowText & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.staticRow}>
      <RowLabel {...rowText} />
      {children}
    </View>
  );
}

const rowPadding = {
  minHeight: 56,
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingVertical: SPACING.md,
};

const styles = StyleSheet.create({
  row: { ...rowPadding, flexDirection: 'row', alignItems: 'center' },
  staticRow: { ...rowPadding, justifyContent: 'center' },
  label: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
