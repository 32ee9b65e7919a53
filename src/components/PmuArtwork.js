import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from 'react-native-paper';

import {illustrationColors} from '../constants/theme';

const {pmuCase, pmuDetail, pmuLight, phoneCase, phoneDetail} =
  illustrationColors;

/** A phone held against a PMU, scaled to fill its parent. */
export default function PmuArtwork() {
  const {colors} = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 284 284">
      <Rect
        x={86}
        y={76}
        width={91}
        height={115}
        rx={12}
        fill={pmuCase}
        stroke={pmuDetail}
        strokeWidth={2}
      />
      <Circle cx={102} cy={92} r={3.6} fill={pmuLight} />
      <Rect x={111} y={89} width={28} height={6} rx={3} fill={pmuDetail} />
      <Path d="M131 110l-17 26h11l-4 19 19-27h-12z" fill={colors.brand} />
      <Rect x={99} y={168} width={36} height={3} rx={1.5} fill={pmuDetail} />
      <Rect x={99} y={175} width={36} height={3} rx={1.5} fill={pmuDetail} />
      <G transform="rotate(-15 183 179)">
        <Rect
          x={153}
          y={125}
          width={60}
          height={108}
          rx={13}
          fill={phoneCase}
          stroke={phoneDetail}
          strokeWidth={2}
        />
        <Rect
          x={174}
          y={132}
          width={18}
          height={5}
          rx={2.5}
          fill={phoneDetail}
        />
        <Path
          d="M173 169q6 10 0 20M181 163q10 16 0 32M189 157q13 22 0 44"
          fill="none"
          stroke={colors.brand}
          strokeWidth={3.6}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}
