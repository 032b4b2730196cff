import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TEXT_VARIANTS } from '@/constants/typography';
import { ROUNDS_PER_RITE } from '@/lib/umrah/round-logs';

const MAX_FONT_SIZE = 360;

/** The count, as large as the height that the notices leave. */
export function FullScreenNumber({ roundCount }: { roundCount: number }): ReactElement {
  const [fontSize, setFontSize] = useState<number>(TEXT_VARIANTS.ring.fontSize);

  return (
    <View
      onLayout={({ nativeEvent }) =>
        setFontSize(Math.min(MAX_FONT_SIZE, nativeEvent.layout.height / TEXT_VARIANTS.ring.lineHeightRatio))
      }
      style={styles.area}
    >
      <AppText
        variant="ring"
        color={roundCount === ROUNDS_PER_RITE ? 'accent' : 'text'}
        align="center"
        fontSize={fontSize}
        maxScale={1}
      >
        {roundCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 64, justifyContent: 'center' },
});
