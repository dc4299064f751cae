import {StyleSheet} from 'react-native';
import {PaletteContext} from '../context/PaletteContext';
import {palettes, radii, spacing, tones} from '../theme';
import Icon from './Icon';
import {Column, Row} from './Layout';
import Text from './Text';

const ICONS_BY_TONE = {
  information: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

export default function Notice({tone = 'information', text, children}) {
  return (
    <PaletteContext value={palettes.light}>
      <Column
        role={tone === 'error' ? 'alert' : undefined}
        style={[styles.notice, {backgroundColor: tones[tone].tint}]}>
        <Row>
          <Icon name={ICONS_BY_TONE[tone]} color={tones[tone].color} />
          <Text>{text}</Text>
        </Row>
        {children}
      </Column>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  notice: {padding: spacing.ms, borderRadius: radii.md},
});
