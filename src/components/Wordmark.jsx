import Svg, {Circle, Path} from 'react-native-svg';
import {colors} from '../theme';
import {Row} from './Layout';
import Text from './Text';

export default function Wordmark({large}) {
  const size = large ? 44 : 32;
  return (
    <Row>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
        <Path
          d="M8 41V17l16 17 16-17v24"
          fill="none"
          stroke={colors.white}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={24} cy={11} r={6} fill={colors.accent} />
      </Svg>
      <Text variant={large ? 'display' : 'title'} color={colors.white} allowFontScaling={false}>
        Muster
      </Text>
    </Row>
  );
}
