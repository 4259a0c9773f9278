import { lightPalette } from '@voter/palette';
import { useRef, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Point } from '../../device/render-signature';
import { Text } from '../../ui/text';
import { sizes, spacing } from '../../ui/theme';
import { padSize, toSvgPath, type Stroke } from './signature-strokes';

interface SignaturePadProps {
  strokes: Stroke[];
  setStrokes: Dispatch<SetStateAction<Stroke[]>>;
  onDrawingChange: (isDrawing: boolean) => void;
}

/** The pad is dark ink on white paper in both themes, like the image that it produces. */
export function SignaturePad({
  strokes,
  setStrokes,
  onDrawingChange,
}: SignaturePadProps): ReactNode {
  const { t } = useTranslation('documents');
  const layoutWidth = useRef(padSize.width);
  const pageOrigin = useRef<Point>({ x: 0, y: 0 });

  // Page coordinates stay right when the finger leaves the pad; `locationX` does not on Android.
  const toPoint = ({ nativeEvent }: GestureResponderEvent): Point => {
    const scale = padSize.width / layoutWidth.current;
    return {
      x: Math.round((nativeEvent.pageX - pageOrigin.current.x) * scale),
      y: Math.round((nativeEvent.pageY - pageOrigin.current.y) * scale),
    };
  };

  const startStroke = (event: GestureResponderEvent): boolean => {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    pageOrigin.current = { x: pageX - locationX, y: pageY - locationY };
    const point = toPoint(event);
    setStrokes((previous) => [...previous, [point]]);
    onDrawingChange(true);
    // On Android, true keeps the scroll view from taking the gesture over.
    return true;
  };

  const extendStroke = (event: GestureResponderEvent): void => {
    const point = toPoint(event);
    setStrokes((previous) => [...previous.slice(0, -1), [...(previous.at(-1) ?? []), point]]);
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('pad.area')}
      style={styles.pad}
      onLayout={({ nativeEvent }) => {
        layoutWidth.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={extendStroke}
      onResponderRelease={() => onDrawingChange(false)}
      onResponderTerminate={() => onDrawingChange(false)}
    >
      <View style={styles.baseline}>
        <Text variant="hint" isCentered selectable={false} style={styles.prompt}>
          {t('pad.prompt')}
        </Text>
      </View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${padSize.width} ${padSize.height}`}>
          <Path
            d={toSvgPath(strokes)}
            fill="none"
            stroke={lightPalette.text}
            strokeWidth={6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    justifyContent: 'flex-end',
    width: '100%',
    aspectRatio: padSize.width / padSize.height,
    overflow: 'hidden',
    backgroundColor: lightPalette.background,
    borderColor: lightPalette.inputBorder,
    borderWidth: sizes.border,
    borderRadius: sizes.radius,
    pointerEvents: 'box-only',
    touchAction: 'none',
  },
  baseline: {
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: lightPalette.inputBorder,
  },
  prompt: { color: lightPalette.mutedText },
});
