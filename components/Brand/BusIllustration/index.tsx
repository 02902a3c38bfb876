import Svg, { Circle, G, Rect } from 'react-native-svg';

import { BUS_SHAPES, BUS_SIZE } from '@/components/Brand/busShapes';
import { useTheme } from '@/context/ThemeContext';

const STREET = { width: 264, height: 92 };
const BUS_TOP = STREET.height - BUS_SIZE.height - 2;

export interface BusIllustrationProps {
  width: number;
  /** Adds the road, a bus stop and a tree. */
  withStreet?: boolean;
}

export function BusIllustration({ width, withStreet }: BusIllustrationProps) {
  const { colors } = useTheme();
  const box = withStreet ? STREET : BUS_SIZE;
  const busOffset = withStreet ? `${(STREET.width - BUS_SIZE.width) / 2} ${BUS_TOP}` : '0 0';

  return (
    <Svg
      viewBox={`0 0 ${box.width} ${box.height}`}
      width={width}
      height={(width * box.height) / box.width}
      aria-hidden
    >
      {withStreet && (
        <>
          <Circle cx={226} cy={46} r={21} fill={colors.primarySurface} />
          <Circle cx={242} cy={58} r={14} fill={colors.primarySurface} />
          <Rect x={228} y={56} width={3} height={35} rx={1.5} fill={colors.border} />
          <Rect x={34} y={34} width={3} height={57} rx={1.5} fill={colors.borderStrong} />
          <Rect x={25.5} y={28} width={20} height={20} rx={5} fill={colors.displayText} />
          <Circle cx={35.5} cy={38} r={4.5} fill="none" stroke={colors.display} strokeWidth={2} />
          <Rect x={0} y={90} width={STREET.width} height={2} rx={1} fill={colors.border} />
        </>
      )}
      <G transform={`translate(${busOffset})`}>
        {BUS_SHAPES.map((shape, index) => (
          <Rect key={index} {...shape} />
        ))}
      </G>
    </Svg>
  );
}
