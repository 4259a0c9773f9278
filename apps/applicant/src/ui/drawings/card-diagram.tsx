import type { CardSide } from '@voter/rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
import { fontFamilies } from '../../device/typography';
import { useColors } from '../theme';

export const diagramFields = ['voterKey', 'populationCode', 'validityYear', 'cic', 'ocr'] as const;
export type DiagramField = (typeof diagramFields)[number];

interface PrintedText {
  x: number;
  y: number;
  lines: string[];
  field?: DiagramField;
}

interface SideLayout {
  fontSize: number;
  artwork: string;
  texts: PrintedText[];
}

/** Cards are printed in Spanish, so their labels are never translated. The values are invented. */
const layouts: Record<CardSide, SideLayout> = {
  front: {
    fontSize: 11,
    artwork:
      'M2 34h316M14 48h68v92H14zM48 66a16 16 0 1 0 0 32a16 16 0 1 0 0-32M22 140c0-44 52-44 52 0M20 178c10-8 14-24 9-24s-3 28 4 22s8-12 11-8s2 8 8 5s10-5 24-3',
    texts: [
      { x: 14, y: 22, lines: ['CREDENCIAL PARA VOTAR'] },
      { x: 96, y: 55, lines: ['NOMBRE', 'PRUEBA EJEMPLO', 'INÉS'] },
      { x: 264, y: 55, lines: ['SEXO M'] },
      { x: 96, y: 106, lines: ['CLAVE DE ELECTOR', 'PREJIN55031714M700'], field: 'voterKey' },
      { x: 96, y: 143, lines: ['CURP PUEI550317MJCRJN01'], field: 'populationCode' },
      { x: 96, y: 168, lines: ['FECHA DE NACIMIENTO', '17/03/1955'] },
      { x: 244, y: 168, lines: ['VIGENCIA', '2024-2034'], field: 'validityYear' },
    ],
  },
  back: {
    fontSize: 16,
    artwork:
      'M2 116h316M18 22h72v72H18zM28 32h16v16H28zM64 32h16v16H64zM28 68h16v16H28zM64 68h8v8h8v8M106 22h72v72h-72zM116 32h16v16h-16zM152 32h16v16h-16zM116 68h16v16h-16zM152 84v-8h8v-8h8M200 28h100M200 44h100M200 60h60',
    texts: [
      { x: 16, y: 141, lines: ['IDMEX'] },
      { x: 64, y: 141, lines: ['123456789'], field: 'cic' },
      { x: 150.4, y: 141, lines: ['7<<'] },
      { x: 179.2, y: 141, lines: ['0123456789012'], field: 'ocr' },
      {
        x: 16,
        y: 164,
        lines: ['5503177M3412318MEX<01<<12345<6', 'PRUEBA<EJEMPLO<<INES<<<<<<<<<<'],
      },
    ],
  },
};

const CHARACTER_WIDTH_EM = 0.6;
const LINE_HEIGHT_EM = 1.25;

/** Draws the side of the card that holds `field`, with that field highlighted. */
export function CardDiagram({ field }: { field: DiagramField }): ReactNode {
  const colors = useColors();
  const isOnBack = layouts.back.texts.some((text) => text.field === field);
  const { fontSize, artwork, texts } = isOnBack ? layouts.back : layouts.front;
  return (
    <View aria-hidden style={styles.card}>
      <Svg width="100%" height="100%" viewBox="0 0 320 202">
        <Rect
          transform="translate(1 1)"
          width={318}
          height={200}
          rx={10}
          fill={colors.surface}
          stroke={colors.text}
          strokeWidth={2}
        />
        <Path d={artwork} fill="none" stroke={colors.divider} strokeWidth={2} />
        {texts.map((text) => (
          <PrintedLines
            key={text.lines[0]}
            {...text}
            fontSize={fontSize}
            isHighlighted={text.field === field}
          />
        ))}
      </Svg>
    </View>
  );
}

interface PrintedLinesProps extends PrintedText {
  fontSize: number;
  isHighlighted: boolean;
}

function PrintedLines({ x, y, lines, fontSize, isHighlighted }: PrintedLinesProps): ReactNode {
  const colors = useColors();
  const lineHeight = fontSize * LINE_HEIGHT_EM;
  const columnCount = Math.max(...lines.map((line) => line.length));
  // The codes on the back have no space between them, so their highlight must fit tightly.
  const padding = fontSize === layouts.back.fontSize ? 1 : 5;
  return (
    <>
      {isHighlighted && (
        <Rect
          transform={`translate(${x - padding} ${y - fontSize - 3})`}
          width={columnCount * fontSize * CHARACTER_WIDTH_EM + 2 * padding}
          height={lines.length * lineHeight + 7}
          fill={colors.accentSurface}
          stroke={colors.accent}
          strokeWidth={2}
        />
      )}
      {lines.map((line, index) => (
        <SvgText
          key={line}
          transform={`translate(${x} ${y + index * lineHeight})`}
          fill={isHighlighted ? colors.accent : colors.mutedText}
          fontFamily={fontFamilies.monospace}
          fontSize={fontSize}
          fontWeight={isHighlighted ? 'bold' : 'normal'}
        >
          {line}
        </SvgText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 420, aspectRatio: 320 / 202 },
});
