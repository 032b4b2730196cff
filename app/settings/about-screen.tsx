import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { expo as appConfig } from '@/app.json';
import { AppMark } from '@/components/brand/app-mark';
import { AppText } from '@/components/ui/app-text';
import { ListGroup } from '@/components/ui/list-group';
import { StaticRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SPACING } from '@/constants/layout';
import licences from '@/data/licences.json';
import { useLanguage, useTranslator } from '@/hooks/use-appearance';
import { getCitedWorks } from '@/lib/content/works';

export function AboutScreen(): ReactElement {
  const t = useTranslator();
  const language = useLanguage();

  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <View style={styles.identity}>
        <AppMark size={88} />
        <AppText variant="headline" align="center">
          {t('common.appName')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('common.appSubtitle')}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('about.version', { version: appConfig.version })}
        </AppText>
      </View>
      <ListGroup>
        <StaticRow icon="shield-lock-outline" title={t('about.privacy.title')}>
          <AppText color="textSecondary">{t('about.privacy.message')}</AppText>
        </StaticRow>
        <StaticRow icon="book-open-variant" title={t('about.review.title')}>
          <AppText color="textSecondary">{t('about.review.message')}</AppText>
        </StaticRow>
      </ListGroup>
      <ListGroup title={t('about.works')}>
        {getCitedWorks().map(({ id, title, credit }) => (
          <StaticRow key={id} title={title[language]} subtitle={credit[language]} />
        ))}
      </ListGroup>
      <ListGroup title={t('about.licences')}>
        {licences.map(({ title, terms }) => (
          <StaticRow key={title.en} title={title[language]} subtitle={terms[language]} />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.sm },
});
