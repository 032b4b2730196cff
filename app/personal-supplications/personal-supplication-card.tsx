import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/layout';
import { useDirection, useTranslator } from '@/hooks/use-appearance';
import { detectTextDirection } from '@/lib/personal-supplications/detect-text-direction';
import type { PersonalSupplication } from '@/lib/personal-supplications/personal-supplication';

const TEXT_STYLES = {
  rtl: { variant: 'hadith', fontSize: 27 },
  ltr: { variant: 'title', weight: 'regular' },
} as const;

type PersonalSupplicationCardProps = { supplication: PersonalSupplication; onEdit(): void };

/** Delete is in the editor, so that a stray touch while reading in a crowd cannot remove anything. */
export function PersonalSupplicationCard({
  supplication: { text, personName },
  onEdit,
}: PersonalSupplicationCardProps): ReactElement {
  const t = useTranslator();
  const layoutDirection = useDirection();
  const textDirection = detectTextDirection(text, layoutDirection);
  const title = personName || t('personalSupplications.untitled');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={personName ? 'account-heart-outline' : 'hand-heart-outline'} size={36} />
        <AppText role="heading" variant="label" color="accent" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="pencil-outline"
          label={t('personalSupplications.editLabel', { title })}
          color="textSecondary"
          isPlain
          onPress={onEdit}
          style={styles.editButton}
        />
      </View>
      <AppText
        {...TEXT_STYLES[textDirection]}
        writingDirection={textDirection}
        align={textDirection === layoutDirection ? 'start' : 'end'}
      >
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm, marginBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  editButton: { marginEnd: -SPACING.sm },
});
