import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_CONTROL_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/use-appearance';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import type { LabeledAction } from './labeled-action';
import { type Tone, TONE_COLORS } from './tone';

type NoticeProps = {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
  actions?: readonly LabeledAction[];
};

/** An inline message that blocks nothing. */
export function Notice({
  message,
  title,
  icon = 'information-outline',
  tone = 'neutral',
  actions = [],
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { content, surface } = TONE_COLORS[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[surface], borderColor: colors.border }]}>
      <View style={styles.row}>
        <Icon name={icon} size={22} color={content} />
        <View style={styles.texts}>
          {title && (
            <AppText weight="medium" maxScale={MAX_CONTROL_TEXT_SCALE}>
              {title}
            </AppText>
          )}
          <AppText variant="caption" maxScale={MAX_CONTROL_TEXT_SCALE}>
            {message}
          </AppText>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="secondary" isCompact style={styles.action} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.button },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
