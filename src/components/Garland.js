// The toran: swags of marigolds with a mango leaf between them.

import range from 'lodash/range';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { BRAND_COLORS } from '../constants/theme';

const SWAG_WIDTH = 98;
const SWAG_DEPTH = 22;
const FLOWERS_PER_SWAG = 9;
const FLOWER_RADIUS = 6;
const LEAF_PATH = 'M0 8C11 20 9 38 0 56C-9 38 -11 20 0 8Z';

function Swag({ offsetX }) {
  return (
    <G transform={`translate(${offsetX} 0)`}>
      <Path d={LEAF_PATH} fill={BRAND_COLORS.leaf} />
      {range(FLOWERS_PER_SWAG).map((index) => (
        <Circle
          key={index}
          cx={(index * SWAG_WIDTH) / FLOWERS_PER_SWAG}
          cy={FLOWER_RADIUS + SWAG_DEPTH * Math.sin((Math.PI * index) / FLOWERS_PER_SWAG)}
          r={FLOWER_RADIUS}
          fill={index % 2 === 0 ? BRAND_COLORS.marigold : BRAND_COLORS.turmeric}
        />
      ))}
    </G>
  );
}

/** Fills `width`, with a leaf at its centre. */
export default function Garland({ width }) {
  const swagsPerSide = Math.ceil(width / 2 / SWAG_WIDTH);
  return (
    <Svg width={width} height={58} aria-hidden>
      {range(-swagsPerSide, swagsPerSide + 1).map((index) => (
        <Swag key={index} offsetX={width / 2 + index * SWAG_WIDTH} />
      ))}
    </Svg>
  );
}
