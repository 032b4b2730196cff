import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

type DrawingProps = {
  /** The size of the coordinate system, and the largest size at which it is shown. */
  width: number;
  height: number;
  /** Spoken by screen readers. Omit it where a caption says the same. */
  description?: string;
  children: ReactNode;
};

/** An SVG that shrinks to its container. SVG coordinates ignore the layout direction, so it never mirrors. */
export function Drawing({ width, height, description, children }: DrawingProps): ReactElement {
  return (
    <View
      role="img"
      accessible={description !== undefined}
      aria-hidden={description === undefined}
      aria-label={description}
      style={[styles.frame, { maxWidth: width }]}
    >
      <View style={{ aspectRatio: width / height }}>
        <Svg viewBox={`0 0 ${width} ${height}`} width="100%" height="100%">
          {children}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center' },
});
